import * as z from 'zod';

/** What the server's stand-ins record and obey. `controlStandIns` reads and changes it. */
export const standInStateSchema = z.object({
  /** While set, the clock stands still at this instant. */
  frozenTime: z.iso.datetime().nullable(),
  clockOffsetMs: z.number(),
  /** The next results of `generateRandomInt`. Once they run out, results are random. */
  nextRandomInts: z.array(z.int()),
  isSmsFailing: z.boolean(),
  isPushFailing: z.boolean(),
  /** The push gateway reports these as no longer valid. */
  invalidPushTokens: z.array(z.string()),
  smsOutbox: z.array(z.object({ phoneE164: z.string(), text: z.string() })),
  pushOutbox: z.array(
    z.object({
      pushToken: z.string(),
      platform: z.enum(['ios', 'android']),
      title: z.string(),
      body: z.string(),
      link: z.string(),
    }),
  ),
});
export type StandInState = z.infer<typeof standInStateSchema>;

export function createInitialState(): StandInState {
  return {
    frozenTime: null,
    clockOffsetMs: 0,
    nextRandomInts: [],
    isSmsFailing: false,
    isPushFailing: false,
    invalidPushTokens: [],
    smsOutbox: [],
    pushOutbox: [],
  };
}
