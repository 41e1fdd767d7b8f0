import type { Locale } from '@contract/primitives';
import { fillPlaceholders, refusals, type RefusalValues } from '@contract/refusals';
import { HttpsError } from 'firebase-functions/v2/https';

import { adminRefusals } from '../admin/adminRefusals';

const allRefusals = { ...refusals, ...adminRefusals };

export type Reason = keyof typeof allRefusals;

/**
 * An expected "no". Thrown inside a transaction, it also discards the transaction's writes.
 * `message` is technical English for developers. `values` fill the placeholders of the reason's
 * text, and `values.field` names the request field at fault.
 */
export class Refusal extends Error {
  readonly reason: Reason;
  readonly values: RefusalValues;

  constructor(reason: Reason, message: string, values: RefusalValues = {}) {
    super(message);
    this.reason = reason;
    this.values = values;
  }
}

export function getRefusalText(refusal: Refusal, locale: Locale): string {
  return fillPlaceholders(allRefusals[refusal.reason][locale], refusal.values);
}

export function toHttpsError(refusal: Refusal, locale: Locale): HttpsError {
  return new HttpsError(allRefusals[refusal.reason].code, refusal.message, {
    reason: refusal.reason,
    message: getRefusalText(refusal, locale),
    values: refusal.values,
  });
}
