import { randomUUID } from 'node:crypto';

import { currencySchema } from '@contract/ledger';
import { emptySchema } from '@contract/primitives';

import type { CallContext, Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import { assertRecentSignIn } from '../sessions/passwordSignIn';
import { closeSession } from '../sessions/sessions';
import { eraseMemberData } from './eraseMemberData';

/** Empties the wallet and turns the user into a tombstone, in one commit. */
async function closeAccount({ caller, now }: CallContext): Promise<void> {
  await runLedgerOperation({
    name: 'deleteAccount',
    input: {},
    // The tombstone is what stops a repeat.
    idempotencyKey: randomUUID(),
    actor: { caller },
    now,
    refs: {},
    resultSchema: emptySchema,
    apply({ user, wallet, transaction, appendRow }) {
      assertRecentSignIn(user.session?.authTimeSeconds ?? 0);
      for (const currency of currencySchema.options) {
        const amount = -wallet[currency];
        if (amount < 0)
          appendRow({ currency, type: 'adjustment', amount, reason: 'account_deleted' });
      }
      closeSession(transaction, {
        ...user,
        status: 'deleted',
        email: '',
        phoneE164: null,
        smsTwoStep: false,
      });
      return {};
    },
  });
}

/** A repeat finds the tombstone and finishes whatever an interrupted call left undone. */
export const deleteAccount: Handler<'deleteAccount'> = async (_input, context) => {
  try {
    await closeAccount(context);
  } catch (error) {
    const isAlreadyClosed = error instanceof Refusal && error.reason === 'account_deleted';
    if (!isAlreadyClosed) throw error;
  }
  await eraseMemberData(context.caller.uid);
  return {};
};
