import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function createIdempotencyKey(): string {
  // Hermes has no `crypto.getRandomValues`, which `uuid` would use by default.
  return v4({ random: getRandomBytes(16) });
}
