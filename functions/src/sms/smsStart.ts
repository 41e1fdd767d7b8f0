import type { SmsPurpose } from '@contract/sms';

import type { CallContext, Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { DEFAULT_SETTINGS, settingsRef, type Settings } from '../town/settings';
import { assertAllowedCountry, getLastDigits, parseMobileNumber } from './phoneNumbers';
import { assertTwoStepState, readSmsDocuments, verifySmsCaller } from './smsAccess';
import { generateCode, getChallengeRef, saveChallenge, type SmsChallenge } from './smsChallenges';
import { reserveMessage } from './smsQuotas';
import { formatSmsText } from './smsText';

const RESEND_DELAY_SECONDS = 60;

function parseNewNumber(text: string, settings: Settings): string {
  const phoneNumber = parseMobileNumber(text);
  assertAllowedCountry(phoneNumber, settings.smsCountries);
  return phoneNumber.number;
}

function getRemainingDelaySeconds(challenge: SmsChallenge, now: Date): number {
  const elapsedSeconds = Math.floor((now.getTime() - Date.parse(challenge.sentAt)) / 1000);
  return RESEND_DELAY_SECONDS - elapsedSeconds;
}

async function sendCode(
  context: CallContext,
  purpose: SmsPurpose,
  phoneE164: string,
): Promise<void> {
  const code = generateCode();
  const text = formatSmsText(code, purpose, context.locale);
  const reservation = await reserveMessage(context, purpose, phoneE164);
  try {
    await context.smsGateway.send({ phoneE164, text });
  } catch (error) {
    await reservation.release();
    throw error;
  }
  // Saved last: a failed message is not counted, so its code must never be open to guesses.
  await saveChallenge(context, purpose, phoneE164, code);
}

/** A repeat within the resend delay sends nothing, and leaves the first code valid. */
export const smsStart: Handler<'smsStart'> = async ({ purpose, phoneNumber = '' }, context) => {
  const smsCaller = await verifySmsCaller(context.caller, purpose);
  const { user, challenge, settings } = await readSmsDocuments(firestore, smsCaller, {
    challenge: getChallengeRef(smsCaller.uid, purpose),
    settings: settingsRef,
  });
  assertTwoStepState(user, purpose);

  // A number is stored exactly while two-step is on.
  const phoneE164 = user.phoneE164 ?? parseNewNumber(phoneNumber, settings ?? DEFAULT_SETTINGS);
  const phoneLastDigits = getLastDigits(phoneE164);

  if (challenge?.phoneE164 === phoneE164) {
    const resendDelaySeconds = getRemainingDelaySeconds(challenge, context.now);
    if (resendDelaySeconds > 0) return { phoneLastDigits, resendDelaySeconds };
  }
  await sendCode(context, purpose, phoneE164);
  return { phoneLastDigits, resendDelaySeconds: RESEND_DELAY_SECONDS };
};
