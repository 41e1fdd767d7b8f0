import type { Handler } from '../core/callContext';
import { createSessionToken, findRepeatedSession, openSession } from '../sessions/sessions';
import { users } from '../sessions/users';
import { redeemCode } from './redeemCode';
import { verifySmsCaller } from './smsAccess';

export const smsVerify: Handler<'smsVerify'> = async (input, context) => {
  const { purpose, code, idempotencyKey } = input;
  const smsCaller = await verifySmsCaller(context.caller, purpose);

  if (purpose === 'enable') {
    await redeemCode(context, {
      smsCaller,
      code,
      apply: (writer, user, phoneE164) =>
        writer.set(users.doc(user.id), { ...user, smsTwoStep: true, phoneE164 }),
    });
    return {};
  }

  const session = await redeemCode(context, {
    smsCaller,
    code,
    findRepeatedResult: (user) => findRepeatedSession(user, smsCaller, idempotencyKey),
    apply: (writer, user) => openSession(writer, user, smsCaller, idempotencyKey),
  });
  return { customToken: await createSessionToken(smsCaller.uid, session) };
};
