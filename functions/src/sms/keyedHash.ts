import { createHmac } from 'node:crypto';

import type { Dependencies } from '../core/dependencies';

/** Codes and phone numbers have so few values that a hash without a secret key is reversible. */
export function computeKeyedHash(dependencies: Dependencies, values: string[]): string {
  return createHmac('sha256', dependencies.getSmsHashKey())
    .update(JSON.stringify(values))
    .digest('hex');
}
