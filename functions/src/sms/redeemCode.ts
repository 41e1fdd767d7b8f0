import type { DocumentReference } from 'firebase-admin/firestore';

import type { CallContext } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore, type Writer } from '../database/firestore';
import type { User } from '../sessions/users';
import { assertTwoStepState, readSmsDocuments, type SmsCaller } from './smsAccess';
import { getChallengeRef, isCodeCorrect, type SmsChallenge } from './smsChallenges';

const MAX_WRONG_TRIES = 5;

function isUsable(challenge: SmsChallenge, user: User, now: Date): boolean {
  const isForEarlierNumber = user.smsTwoStep && challenge.phoneE164 !== user.phoneE164;
  return !isForEarlierNumber && now < challenge.expiresAt.toDate();
}

function recordWrongTry(
  writer: Writer,
  ref: DocumentReference<SmsChallenge, SmsChallenge>,
  challenge: SmsChallenge,
): Refusal {
  const wrongTryCount = challenge.wrongTryCount + 1;
  const remainingTryCount = MAX_WRONG_TRIES - wrongTryCount;
  const message = `code does not match: wrongTryCount=${wrongTryCount}`;
  if (remainingTryCount === 0) {
    writer.delete(ref);
    return new Refusal('sms_code_void', message);
  }
  writer.set(ref, { ...challenge, wrongTryCount });
  return new Refusal('sms_code_wrong', message, { remainingTryCount });
}

type CodeRedemption<Result> = {
  smsCaller: SmsCaller;
  code: string;
  /** The result of an earlier call that this one repeats, which has already used up the code. */
  findRepeatedResult?(user: User): Result | null;
  /** Makes the writes that the code authorises. `phoneE164` is the number that received it. */
  apply(writer: Writer, user: User, phoneE164: string): Result;
};

/** Checks the code, counts a wrong one and uses up a correct one, all in one transaction. */
export async function redeemCode<Result>(
  context: CallContext,
  { smsCaller, code, findRepeatedResult, apply }: CodeRedemption<Result>,
): Promise<Result> {
  const { purpose } = smsCaller;
  const ref = getChallengeRef(smsCaller.uid, purpose);

  const outcome = await firestore.runTransaction(async (transaction) => {
    const { user, challenge } = await readSmsDocuments(transaction, smsCaller, { challenge: ref });
    const repeatedResult = findRepeatedResult?.(user);
    if (repeatedResult) return repeatedResult;

    assertTwoStepState(user, purpose);
    if (!challenge || !isUsable(challenge, user, context.now)) {
      throw new Refusal('sms_code_void', `No usable code exists for purpose=${purpose}`);
    }
    if (!isCodeCorrect(context, purpose, challenge, code)) {
      // Returned, because throwing would discard the count.
      return recordWrongTry(transaction, ref, challenge);
    }
    transaction.delete(ref);
    return apply(transaction, user, challenge.phoneE164);
  });

  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
