import type { Wallet } from '@contract/ledger';
import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';

import type { Caller } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readDocuments, type DocumentRefs, type Documents } from '../database/readDocuments';
import { assertNotDeleted, assertSession } from '../sessions/memberAccess';
import { users, type User } from '../sessions/users';
import { applyEntry, type Entry } from './applyEntry';
import {
  getFirstResult,
  getIdempotencyRef,
  hashRequest,
  type IdempotencyRecord,
} from './idempotencyRecords';
import { ledgerRows, type LedgerRow } from './rows';
import { requireWallet, wallets } from './wallets';

/** A member acts on their own wallet; an operator names the member. */
type Actor = { caller: Caller } | { operatorId: string; memberId: string };

type LedgerDocuments = { user?: User; record?: IdempotencyRecord };

export type LedgerScope<Refs extends DocumentRefs> = {
  documents: Documents<Refs>;
  user: User;
  /** The balances before the operation. */
  wallet: Wallet;
  /** For the operation's other writes, which commit with the rows. */
  transaction: Transaction;
  appendRow(entry: Entry): LedgerRow;
};

type LedgerOperation<Refs extends DocumentRefs, Result> = {
  /** With `input`, tells a repeat of the request from another use of its key. */
  name: string;
  input: unknown;
  idempotencyKey: string;
  actor: Actor;
  now: Date;
  /** The documents that `apply` needs. The keys `user`, `wallet` and `record` are taken. */
  refs: Refs;
  /** The result is stored for ever, so it must hold no personal data. */
  resultSchema: z.ZodType<Result>;
  /** Checks the operation's rules and appends its rows. Firestore may run it more than once. */
  apply(scope: LedgerScope<Refs>): Result | Promise<Result>;
};

function identifyActor(actor: Actor): Pick<LedgerRow, 'memberId' | 'actorType' | 'actorId'> {
  return 'caller' in actor
    ? { memberId: actor.caller.uid, actorType: 'member', actorId: actor.caller.uid }
    : { memberId: actor.memberId, actorType: 'operator', actorId: actor.operatorId };
}

/**
 * The only way to change a balance: one transaction with one read and one commit.
 * A repeated request returns its first result with the current wallet.
 */
export function runLedgerOperation<
  Refs extends DocumentRefs,
  Result extends Record<string, unknown>,
>(operation: LedgerOperation<Refs, Result>): Promise<Result & { wallet: Wallet }> {
  const { actor, now, resultSchema } = operation;
  const identity = identifyActor(actor);
  const walletRef = wallets.doc(identity.memberId);
  const recordRef = getIdempotencyRef(identity.actorId, operation.idempotencyKey);
  const requestHash = hashRequest(operation.name, operation.input);

  return firestore.runTransaction(async (transaction) => {
    const ledgerRefs = { user: users.doc(identity.memberId), wallet: walletRef, record: recordRef };
    const documents = await readDocuments(transaction, ledgerRefs, operation.refs);
    const { user, record }: LedgerDocuments = documents;
    if ('caller' in actor) assertSession(user, actor.caller);
    if (!user) throw new Refusal('member_not_found', `No member has uid=${identity.memberId}`);
    let wallet = requireWallet(documents.wallet);

    if (record) return { ...resultSchema.parse(getFirstResult(record, requestHash)), wallet };
    assertNotDeleted(user);

    const origin = { ...identity, memberNumber: user.memberNumber };
    const appendRow = (entry: Entry): LedgerRow => {
      const applied = applyEntry(wallet, entry, origin, now);
      wallet = applied.wallet;
      // A colliding transaction number fails the whole commit; it never overwrites a row.
      transaction.create(ledgerRows.doc(applied.row.transactionNumber), applied.row);
      return applied.row;
    };
    const scope = { documents, user, wallet, transaction, appendRow };
    const result = resultSchema.parse(await operation.apply(scope));

    transaction.set(walletRef, wallet);
    const createdAt = now.toISOString();
    transaction.create(recordRef, { status: 'committed', requestHash, result, createdAt });
    return { ...result, wallet };
  });
}
