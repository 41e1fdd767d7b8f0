import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { emptySchema, idempotencyKeySchema } from './primitives';

export const sessionCallables = {
  startSession: {
    request: z.object({ idempotencyKey: idempotencyKeySchema }),
    response: z.union([
      z.object({ customToken: z.string() }),
      z.object({ smsRequired: z.literal(true), phoneLastDigits: z.string() }),
    ]),
  },
  endSession: { request: emptySchema, response: emptySchema },
} satisfies CallableDefinitions;

export const sessionRefusals = {
  // A failed token refresh also sends a call without a token, so this reason must not sign out.
  token_missing: {
    code: 'unauthenticated',
    ja: 'ログインを確認できませんでした。もう一度お試しください。',
    en: 'We could not confirm your sign-in. Please try again.',
  },
  session_required: {
    code: 'unauthenticated',
    ja: 'もう一度ログインしてください。',
    en: 'Please sign in again.',
  },
  session_replaced: {
    code: 'unauthenticated',
    ja: '別のスマートフォンでログインされたため、ログアウトしました。',
    en: 'Your account has moved to another phone, so you were signed out here.',
  },
  session_ended: {
    code: 'unauthenticated',
    ja: 'ログアウトされています。もう一度ログインしてください。',
    en: 'You have been signed out. Please sign in again.',
  },
  fresh_sign_in_required: {
    code: 'unauthenticated',
    ja: '安全のため、もう一度パスワードを入力してください。',
    en: 'For your safety, please enter your password again.',
  },
  account_frozen: {
    code: 'permission-denied',
    ja: 'このアカウントは停止中です。まちの窓口にご相談ください。',
    en: 'This account is suspended. Please contact the town office.',
  },
  account_deleted: {
    code: 'permission-denied',
    ja: 'このアカウントは退会済みです。',
    en: 'This account has been deleted.',
  },
  operator_account: {
    code: 'permission-denied',
    ja: '運営用のアカウントではアプリを利用できません。',
    en: 'An operator account cannot be used in the app.',
  },
} satisfies RefusalDefinitions;
