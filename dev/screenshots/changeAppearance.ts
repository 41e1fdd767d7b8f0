import type { Page } from 'playwright-core';

import type { Variant } from './variants';

const RELAYOUT_DURATION_MS = 300;

function waitForFrame(page: Page): Promise<unknown> {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Gives the open page the colour scheme and viewport of `variant`. A list at its end stays there. */
export async function changeAppearance(page: Page, variant: Variant): Promise<void> {
  const listsAtEnd = await page.evaluateHandle(() =>
    [...document.querySelectorAll('div')].filter(
      ({ scrollTop, clientHeight, scrollHeight }) =>
        scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1,
    ),
  );
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  // The page learns of both changes in its next frame, which is late on a busy machine.
  await waitForFrame(page);
  await page.waitForTimeout(RELAYOUT_DURATION_MS);
  await listsAtEnd.evaluate((lists) => {
    for (const list of lists) list.scrollTop = list.scrollHeight;
  });
  await waitForFrame(page);
}
