import * as z from 'zod';

import type { RefusalDefinitions } from './definitions';
import { exchangeRefusals } from './exchange';
import { ledgerRefusals } from './ledger';
import { lotteryRefusals } from './lottery';
import { noticeRefusals } from './notices';
import { paymentRefusals } from './payments';
import type { Locale } from './primitives';
import { questRefusals } from './quests';
import { sessionRefusals } from './sessions';
import { smsRefusals } from './sms';
import { surveyRefusals } from './surveys';

/** Every reason for which a callable refuses a request. */
export const refusals = {
  invalid_input: {
    code: 'invalid-argument',
    ja: '入力内容が正しくありません。確認してもう一度お試しください。',
    en: 'Something in this request is not valid. Please check it and try again.',
  },
  ...exchangeRefusals,
  ...ledgerRefusals,
  ...lotteryRefusals,
  ...noticeRefusals,
  ...paymentRefusals,
  ...questRefusals,
  ...sessionRefusals,
  ...smsRefusals,
  ...surveyRefusals,
} satisfies RefusalDefinitions;

export type RefusalReason = keyof typeof refusals;

export type RefusalValues = Record<string, string | number>;

/** The `details` of a refusal. `reason` is any string, because the server may be newer than the app. */
export const refusalDetailsSchema = z.object({
  reason: z.string(),
  message: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).default({}),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

export function fillPlaceholders(text: string, values: RefusalValues): string {
  return text.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
}

export function getRefusalMessage(
  reason: RefusalReason,
  locale: Locale,
  values: RefusalValues = {},
): string {
  return fillPlaceholders(refusals[reason][locale], values);
}
