import type { RefusalReason } from '@contract/refusals';
import { RefusedError } from '@services/apiClient';

export function isRefusedWith(error: unknown, ...reasons: RefusalReason[]): error is RefusedError {
  return error instanceof RefusedError && reasons.some((reason) => reason === error.details.reason);
}
