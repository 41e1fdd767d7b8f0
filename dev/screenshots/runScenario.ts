import path from 'node:path';
import type { Browser } from 'playwright-core';

import { resetClock } from '../client/control';
import type { DemoTown } from '../demoTown/demoTown';
import { changeAppearance } from './changeAppearance';
import { createPhone, type Scenarios } from './phone';
import type { Variant } from './variants';

const ACTION_TIMEOUT_MS = 20_000;

/** expo-video's web player leaves these unhandled when an advert pauses while loading, or fails. */
const WEB_VIDEO_REJECTION = /^The play\(\) request was interrupted|no supported source/;

export type Scenario = { area: string; name: string; run: Scenarios[string] };
type Environment = { browser: Browser; appUrl: string; town: DemoTown };
export type Screenshot = { variant: Variant; imagePath: string };
export type ScenarioResult = { screenshots: Screenshot[]; errors: string[] };

/**
 * Runs `scenario` once for `variants`, which share a locale and a text scale. Colour scheme and
 * viewport change in the open page, which is several times faster than a run for each.
 */
export async function runScenario(
  { browser, appUrl, town }: Environment,
  scenario: Scenario,
  variants: [Variant, ...Variant[]],
): Promise<ScenarioResult> {
  const result: ScenarioResult = { screenshots: [], errors: [] };
  const { locale, textScale, colorScheme, viewport } = variants[0];
  const page = await browser.newPage({ locale, colorScheme, viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', ({ message }) => {
    if (WEB_VIDEO_REJECTION.test(message)) return;
    result.errors.push(`Uncaught in the page: ${message}`);
  });

  let currentVariant = variants[0];
  async function applyVariant(variant: Variant): Promise<void> {
    if (variant === currentVariant) return;
    currentVariant = variant;
    await changeAppearance(page, variant);
  }

  async function saveScreenshots(captureName?: string): Promise<void> {
    const fileName = `${[scenario.name, captureName].filter(Boolean).join('-')}.png`;
    for (const variant of variants) {
      await applyVariant(variant);
      const imagePath = path.join('screenshots', scenario.area, variant.name, fileName);
      await page.screenshot({ path: imagePath });
      result.screenshots.push({ variant, imagePath });
    }
    await applyVariant(variants[0]);
  }

  const phone = await createPhone(page, { appUrl, locale, textScale, onCapture: saveScreenshots });
  try {
    await scenario.run(phone, town);
    if (result.screenshots.length === 0) await phone.capture();
  } catch (error) {
    result.errors.push(String(error));
    await saveScreenshots('FAILED');
  }
  await phone.abortHungRequests();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
  await resetClock();
  return result;
}
