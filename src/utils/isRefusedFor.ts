import type { RefusalReason } from '@contract/refusals';
import { RefusedError } from '@services/apiClient';

export function isRefusedFor(error: unknown, reason: RefusalReason): boolean {
  return error instanceof RefusedError && error.details.reason === reason;
}
