import type { Page } from 'playwright-core';

import type { Variant } from './variants';

const RELAYOUT_DURATION_MS = 300;

function waitForFrame(page: Page): Promise<unknown> {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function changeAppearance(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  // The page learns of both changes in its next frame, which is late on a busy machine.
  await waitForFrame(page);
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await waitForFrame(page);
}
