import { chromium, type Browser } from 'playwright-core';

import { getChromiumPath } from './prerequisites';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
    handleSIGINT: false,
  });
}
