/** `denied` can be requested again; `blocked` can be changed only in the phone's settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionService = {
  /** Never prompts. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
};
