import type { Coordinates } from '@contract/primitives';

import type { PermissionService } from './permissions';

export type Position = Coordinates & { accuracyM: number };

export type PositionResult =
  | { status: 'located'; position: Position }
  /** Location is switched off for the whole phone. */
  | { status: 'disabled' }
  /** The phone gave no position with a known accuracy before the timeout. */
  | { status: 'unavailable' };

export type LocationService = PermissionService & {
  /** Needs the permission. */
  getPosition(): Promise<PositionResult>;
};
