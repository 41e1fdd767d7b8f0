import type { Handler } from '../core/callContext';
import { users } from '../sessions/users';
import { redeemCode } from './redeemCode';
import { verifySmsCaller } from './smsAccess';

export const smsDisable: Handler<'smsDisable'> = async ({ code }, context) => {
  await redeemCode(context, {
    smsCaller: await verifySmsCaller(context.caller, 'disable'),
    code,
    apply: (writer, user) =>
      writer.set(users.doc(user.id), { ...user, smsTwoStep: false, phoneE164: null }),
  });
  return {};
};
