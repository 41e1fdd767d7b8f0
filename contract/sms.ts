import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { emptySchema, idempotencyKeySchema } from './primitives';
import { createDigitsSchema, normalizeDigits } from './textInput';

export const SMS_CODE_LENGTH = 6;
export const SMS_CODE_LIFETIME_MINUTES = 5;

export const smsCodeSchema = createDigitsSchema(SMS_CODE_LENGTH);

/** Checks only the form. The server decides whether it is a mobile number in an allowed country. */
export const phoneNumberSchema = z
  .string()
  .max(64)
  .overwrite((text) => normalizeDigits(text).replace(/[().]/g, ''))
  .regex(/^\+?\d{7,17}$/);

/** `signIn` needs the token of a password sign-in, and the other purposes need a session. */
export const smsPurposeSchema = z.enum(['signIn', 'enable', 'disable']);
export type SmsPurpose = z.infer<typeof smsPurposeSchema>;

export const smsCallables = {
  smsStart: {
    request: z.object({
      purpose: smsPurposeSchema,
      /** Used only to enable. Every other code goes to the stored number. */
      phoneNumber: phoneNumberSchema.optional(),
    }),
    response: z.object({ phoneLastDigits: z.string(), resendDelaySeconds: z.int() }),
  },
  smsVerify: {
    request: z.object({
      purpose: smsPurposeSchema.exclude(['disable']),
      code: smsCodeSchema,
      idempotencyKey: idempotencyKeySchema,
    }),
    /** Only a sign-in has a `customToken`. */
    response: z.object({ customToken: z.string().optional() }),
  },
  smsDisable: { request: z.object({ code: smsCodeSchema }), response: emptySchema },
} satisfies CallableDefinitions;

export const smsRefusals = {
  phone_number_invalid: {
    code: 'invalid-argument',
    ja: 'SMSを受け取れる携帯電話の番号を入力してください。',
    en: 'Enter a mobile number that can receive SMS.',
  },
  phone_country_unsupported: {
    code: 'invalid-argument',
    ja: 'この国の電話番号には、SMSを送れません。',
    en: 'We cannot send SMS to numbers in this country.',
  },
  sms_limit_reached: {
    code: 'resource-exhausted',
    ja: '確認コードを送れる回数をこえました。%{retryTime} 以降にお試しください。',
    en: 'Too many codes were sent. Please try again after %{retryTime} (Japan time).',
  },
  sms_code_wrong: {
    code: 'invalid-argument',
    ja: '確認コードがちがいます。あと%{remainingTryCount}回入力できます。',
    en: 'The code is not correct. Tries left: %{remainingTryCount}.',
  },
  sms_code_void: {
    code: 'failed-precondition',
    ja: 'この確認コードはもう使えません。新しいコードを送ってください。',
    en: 'This code can no longer be used. Please ask for a new one.',
  },
  two_step_already_on: {
    code: 'failed-precondition',
    ja: 'SMS認証はすでにオンです。',
    en: 'SMS verification is already on.',
  },
  two_step_off: {
    code: 'failed-precondition',
    ja: 'SMS認証はオフになっています。前の画面に戻ってください。',
    en: 'SMS verification is off. Please go back to the previous screen.',
  },
} satisfies RefusalDefinitions;
