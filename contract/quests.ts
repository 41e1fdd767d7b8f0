import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import {
  coordinatesSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from './primitives';

/** The most keys that each of the video and health quests grants on one day. */
export const DAILY_ADVERT_LIMIT = 3;

/** Each unlocks one advert of the health quest. */
export const STEP_THRESHOLDS = [3_000, 6_000, 9_000];

export function countMetThresholds(steps: number): number {
  return STEP_THRESHOLDS.filter((threshold) => steps >= threshold).length;
}

export const enabledQuestsSchema = z.object({
  video: z.boolean(),
  health: z.boolean(),
  town: z.boolean(),
});
export type EnabledQuests = z.infer<typeof enabledQuestsSchema>;

export const advertQuestSchema = z.enum(['video', 'health']);
export type AdvertQuest = z.infer<typeof advertQuestSchema>;

export const advertSchema = z.object({
  sponsorName: z.string(),
  videoUrl: z.string(),
  durationSeconds: z.int(),
});
export type Advert = z.infer<typeof advertSchema>;

export const spotSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  radiusM: z.int(),
});
export type Spot = z.infer<typeof spotSchema>;

/** What one member has done on one day, Japan time. */
export const questProgressSchema = z.object({
  /** The highest count reported. */
  steps: z.int(),
  advertKeyCounts: z.record(advertQuestSchema, z.int()),
  checkedInSpotIds: z.array(z.string()),
});

export const questCallables = {
  getQuests: {
    request: emptySchema,
    response: questProgressSchema.extend({
      enabledQuests: enabledQuestsSchema,
      hasAdverts: z.boolean(),
      spots: z.array(spotSchema),
      wallet: walletSchema,
      serverTime: instantSchema,
    }),
  },
  reportSteps: {
    request: z.object({ localDate: localDateSchema, steps: z.int().min(0) }),
    response: questProgressSchema.pick({ steps: true }),
  },
  startAdvertPlayback: {
    request: z.object({ quest: advertQuestSchema }),
    response: z.object({ advertPlaybackId: z.string(), advert: advertSchema }),
  },
  /** `advertPlaybackId` is also the idempotency key, so the call can be repeated safely. */
  claimAdvertKey: {
    request: z.object({ advertPlaybackId: idSchema }),
    response: z.object({ wallet: walletSchema }),
  },
  createCheckIn: {
    request: coordinatesSchema.extend({
      spotId: idSchema,
      accuracyM: z.number().min(0),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: z.object({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const questRefusals = {
  quest_disabled: {
    code: 'failed-precondition',
    ja: 'このクエストは、ただいまお休み中です。',
    en: 'This quest is paused for now.',
  },
  daily_limit_reached: {
    code: 'failed-precondition',
    ja: '今日の上限に達しました。',
    en: 'Daily limit reached.',
  },
  step_threshold_not_met: {
    code: 'failed-precondition',
    ja: '歩数がまだ足りません。もう少し歩いてみましょう。',
    en: 'Not enough steps yet. Walk a little further.',
  },
  steps_impossible: {
    code: 'invalid-argument',
    ja: '歩数が多すぎるため、記録できませんでした。',
    en: 'This step count is too high to be recorded.',
  },
  steps_date_mismatch: {
    code: 'failed-precondition',
    ja: '記録できるのは、今日の歩数だけです。',
    en: "Only today's steps can be recorded.",
  },
  no_adverts: {
    code: 'failed-precondition',
    ja: 'いま見られる動画はありません。',
    en: 'There are no adverts right now.',
  },
  playback_expired: {
    code: 'failed-precondition',
    ja: '受け取りの期限が切れました。もう一度動画をご覧ください。',
    en: 'This viewing has expired. Please watch an advert again.',
  },
  playback_incomplete: {
    code: 'failed-precondition',
    ja: '最後まで見たことを、まだ確認できません。',
    en: 'The advert has not finished yet.',
  },
  spot_not_found: {
    code: 'not-found',
    ja: 'このスポットは終了しました。',
    en: 'This spot is no longer available.',
  },
  already_checked_in: {
    code: 'already-exists',
    ja: '今日はチェックイン済みです。',
    en: 'Already checked in today.',
  },
  accuracy_too_low: {
    code: 'failed-precondition',
    ja: '現在地を正確に測れません。空の見える場所に出て、「正確な位置情報」がオンか確かめてください。',
    en: 'Your position is not accurate enough. Move under open sky and check that precise location is on.',
  },
  spot_too_far: {
    code: 'failed-precondition',
    ja: 'スポットまで %{distance} あります。%{radius} 以内に近づいてください。',
    en: 'You are %{distance} away. Come within %{radius} to check in.',
  },
} satisfies RefusalDefinitions;
