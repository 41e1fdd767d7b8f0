import type { PermissionService } from './permissions';

/** `dayTotal` covers the whole day; `foregroundOnly` counts only while the app is open. */
export type StepSource = 'dayTotal' | 'foregroundOnly' | 'unavailable';

export type PedometerService = PermissionService & {
  getSource(): Promise<StepSource>;
  /** The steps on `localDate`, a day in Japan time. Needs the permission. */
  getStepCount(localDate: string): Promise<number>;
  /** Opens the settings page on which the member can grant a blocked permission. */
  openSettings(): Promise<void>;
};
