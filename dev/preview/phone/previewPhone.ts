import type { Device, DeviceState } from '../../standIns/device';

/** Read from sessionStorage at each launch, so that it survives a restart of the app. */
export type LaunchOptions = {
  device?: Partial<DeviceState>;
  /** A session's token, with which the app starts signed in. It is used once. */
  customToken?: string;
  textScale?: number;
};

export const LAUNCH_OPTIONS_KEY = 'launchOptions';

/** What the app's window exposes to the control panel and the screenshot runner. */
export type PreviewPhone = {
  device: Device;
  isNavigationReady(): boolean;
  navigate(route: string, params?: object): void;
};

declare global {
  interface Window {
    previewPhone: PreviewPhone;
  }
}

export function loadLaunchOptions(): LaunchOptions {
  return JSON.parse(sessionStorage.getItem(LAUNCH_OPTIONS_KEY) ?? '{}');
}

export function updateLaunchOptions(changes: LaunchOptions): void {
  sessionStorage.setItem(
    LAUNCH_OPTIONS_KEY,
    JSON.stringify({ ...loadLaunchOptions(), ...changes }),
  );
}
