import { historyRowSchema, walletSchema } from '@contract/ledger';
import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineCollection, type Writer } from '../database/firestore';

const storedWalletSchema = walletSchema.extend({
  rowCount: z.int().min(0),
  /** A copy of the latest payment row, so that Home needs no query. A refund of it clears it. */
  lastPayment: historyRowSchema.nullable(),
  updatedAt: instantSchema,
});
export type StoredWallet = z.infer<typeof storedWalletSchema>;

/** Keyed by the member's uid. Only the ledger directory writes it. */
export const wallets = defineCollection('wallets', storedWalletSchema);

export function createWallet(writer: Writer, memberId: string, now: Date): void {
  writer.create(wallets.doc(memberId), {
    points: 0,
    keys: 0,
    rowCount: 0,
    lastPayment: null,
    updatedAt: now.toISOString(),
  });
}

/** A wallet is created in the same commit as its user, so a missing one is a fault. */
export function requireWallet(wallet: StoredWallet | undefined): StoredWallet {
  if (!wallet) throw new Error('The user document exists without its wallet');
  return wallet;
}
