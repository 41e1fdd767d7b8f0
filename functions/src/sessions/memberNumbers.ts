import { computeCheckDigit, MEMBER_NUMBER_LENGTH } from '@contract/memberNumber';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { generateDigits } from '../core/random';
import { Refusal } from '../core/refusal';
import { defineCollection } from '../database/firestore';

const MAX_ALLOCATION_ATTEMPTS = 5;

/** Keyed by member number. A document is never deleted, so a number is never given out twice. */
export const memberNumbers = defineCollection('memberNumbers', z.object({ memberId: z.string() }));

/** Reads and then writes, so it must come before the transaction's other writes. */
export async function allocateMemberNumber(
  transaction: Transaction,
  memberId: string,
): Promise<string> {
  for (let attempt = 0; attempt < MAX_ALLOCATION_ATTEMPTS; attempt += 1) {
    const digits = generateDigits(MEMBER_NUMBER_LENGTH - 1);
    const ref = memberNumbers.doc(digits + computeCheckDigit(digits));
    if (!(await transaction.get(ref)).exists) {
      transaction.create(ref, { memberId });
      return ref.id;
    }
  }
  throw new Error(`No free member number after attemptCount=${MAX_ALLOCATION_ATTEMPTS}`);
}

export async function getMemberId(memberNumber: string): Promise<string> {
  const entry = (await memberNumbers.doc(memberNumber).get()).data();
  if (!entry) {
    throw new Refusal('member_not_found', 'No member has this memberNumber', {
      field: 'memberNumber',
    });
  }
  return entry.memberId;
}
