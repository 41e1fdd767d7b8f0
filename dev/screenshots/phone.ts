import { I18n, type TranslateOptions } from 'i18n-js';
import type { Locator, Page } from 'playwright-core';

import type { RootStackParamList } from '@/navigation/routes';
import en from '@/translations/en.json';
import ja from '@/translations/ja.json';
import type { Locale } from '@contract/primitives';
import type { PushMessage } from '@services/pushService';

import type { DemoTown } from '../demoTown/demoTown';
import { LAUNCH_OPTIONS_KEY, type LaunchOptions } from '../preview/phone/previewPhone';
import type { DeviceState } from '../standIns/device';
import { interceptCallables, type CallableFaults } from './callableFaults';

// Long enough for a response to cause the next request, and for entrance animations to end.
const SETTLE_DURATION_MS = 250;

export type Phone = CallableFaults & {
  page: Page;
  locale: Locale;
  /** Opens the app, signed out unless a member is given. */
  launch(options?: {
    member?: { customToken: string };
    device?: Partial<DeviceState>;
  }): Promise<void>;
  navigate<Name extends keyof RootStackParamList>(
    route: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
  t(key: string, values?: TranslateOptions): string;
  /** Taps the topmost element whose text or label is the translation of `key`. */
  tap(key: string, values?: TranslateOptions): Promise<void>;
  tapText(text: string | RegExp): Promise<void>;
  /** Types into the field whose label or placeholder is the translation of `key`. */
  fill(key: string, text: string): Promise<void>;
  waitFor(key: string, values?: TranslateOptions): Promise<void>;
  scrollToEnd(): Promise<void>;
  /** Takes a keyboard's height away from the app, as its keyboard avoidance does on a phone. */
  showKeyboard(): Promise<void>;
  hideKeyboard(): Promise<void>;
  setDevice(changes: Partial<DeviceState>): Promise<void>;
  scanCode(content: string): Promise<void>;
  emitPush(message: PushMessage): Promise<void>;
  /** Saves the screen as `<scenario>-<name>`. A scenario that never calls it is saved at its end. */
  capture(name?: string): Promise<void>;
};

/** What a file in scenarios/ exports as `scenarios`. */
export type Scenarios = Record<string, (phone: Phone, town: DemoTown) => Promise<void>>;

type PhoneOptions = {
  appUrl: string;
  locale: Locale;
  textScale: number;
  onCapture(name?: string): Promise<void>;
};

export async function createPhone(page: Page, options: PhoneOptions): Promise<Phone> {
  const { appUrl, locale, textScale, onCapture } = options;
  const { faults, isIdle } = await interceptCallables(page, locale);
  const i18n = new I18n({ ja, en }, { locale, missingBehavior: 'error' });
  const t: Phone['t'] = (key, values) => i18n.t(key, values);

  async function waitUntilIdle(): Promise<void> {
    do await page.waitForTimeout(SETTLE_DURATION_MS);
    while (!isIdle());
  }

  function findText(text: string | RegExp): Locator {
    const byText = page.getByText(text, { exact: true });
    return byText
      .or(page.getByLabel(text, { exact: true }))
      .filter({ visible: true })
      .last();
  }

  return {
    ...faults,
    page,
    locale,
    t,
    async launch({ member, device } = {}) {
      const launchOptions: LaunchOptions = { device, textScale, customToken: member?.customToken };
      const initScript = await page.addInitScript(
        ([key, value]) => sessionStorage.setItem(key, value),
        [LAUNCH_OPTIONS_KEY, JSON.stringify(launchOptions)] as const,
      );
      await page.goto(appUrl);
      // Otherwise a reload would sign in with `customToken` again.
      await initScript.dispose();
      await page.waitForFunction(() => window.previewPhone?.isNavigationReady());
      await waitUntilIdle();
    },
    async navigate(route, params) {
      await page.evaluate<void, [string, object | undefined]>(
        (args) => window.previewPhone.navigate(...args),
        [route, params],
      );
      await waitUntilIdle();
    },
    tap: (key, values) => findText(t(key, values)).click(),
    tapText: (text) => findText(text).click(),
    fill: (key, text) =>
      page
        .getByLabel(t(key), { exact: true })
        .or(page.getByPlaceholder(t(key), { exact: true }))
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    waitFor: (key, values) => findText(t(key, values)).waitFor(),
    async scrollToEnd() {
      await waitUntilIdle();
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = 1e6;
        }
      });
    },
    showKeyboard: () => page.evaluate(() => document.body.classList.add('keyboard-open')),
    hideKeyboard: () => page.evaluate(() => document.body.classList.remove('keyboard-open')),
    setDevice: (changes) =>
      page.evaluate((state) => window.previewPhone.device.store.setState(state), changes),
    async scanCode(content) {
      await page.getByTestId('camera').waitFor();
      await page.evaluate((code) => window.previewPhone.device.scans.emit(code), content);
    },
    emitPush: (message) =>
      page.evaluate((push) => window.previewPhone.device.pushMessages.emit(push), message),
    async capture(name) {
      await waitUntilIdle();
      await onCapture(name);
    },
  };
}
