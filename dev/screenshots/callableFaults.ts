import type { Page, Route } from 'playwright-core';

import type { CallableName, CallableResponse } from '@contract/callables';
import type { Locale } from '@contract/primitives';
import { getRefusalMessage, type RefusalReason, type RefusalValues } from '@contract/refusals';

import { FUNCTIONS_PORT } from '../emulatorConfig';

/** Each fault lasts until `restore`, or until another fault replaces it. */
export type CallableFaults = {
  /** Never answers, for loading and busy states. The app gives up after 10 seconds. */
  hang(name: CallableName): void;
  /** A network error. The server never sees the request. */
  fail(name: CallableName): void;
  /** A 4xx with this refusal. */
  refuse(name: CallableName, reason: RefusalReason, values?: RefusalValues): void;
  /** Answers in place of the server. */
  respond<Name extends CallableName>(name: Name, response: CallableResponse<Name>): void;
  /** Changes the server's answer. */
  rewrite<Name extends CallableName>(
    name: Name,
    change: (response: CallableResponse<Name>) => CallableResponse<Name>,
  ): void;
  restore(name: CallableName): void;
  /** Playwright would send these to the server when interception ends. */
  abortHungRequests(): Promise<unknown>;
};

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

export async function interceptCallables(
  page: Page,
  locale: Locale,
): Promise<{ faults: CallableFaults; isIdle(): boolean }> {
  const handlers = new Map<string, (route: Route) => Promise<void>>();
  const hungRoutes: Route[] = [];
  let inFlightCount = 0;

  await page.route(
    (url) => url.port === String(FUNCTIONS_PORT),
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      const handle = handlers.get(route.request().url().split('/').at(-1) ?? '');
      inFlightCount += 1;
      try {
        await (handle ? handle(route) : route.fulfill({ response: await route.fetch() }));
      } finally {
        inFlightCount -= 1;
      }
    },
  );

  const faults: CallableFaults = {
    hang: (name) => handlers.set(name, async (route) => void hungRoutes.push(route)),
    fail: (name) => handlers.set(name, (route) => route.abort()),
    refuse: (name, reason, values) =>
      handlers.set(name, (route) => {
        const details = { reason, message: getRefusalMessage(reason, locale, values) };
        const error = { status: 'FAILED_PRECONDITION', message: reason, details };
        return route.fulfill({ status: 400, headers: CORS_HEADERS, json: { error } });
      }),
    respond: (name, result) =>
      handlers.set(name, (route) => route.fulfill({ headers: CORS_HEADERS, json: { result } })),
    rewrite: (name, change) =>
      handlers.set(name, async (route) => {
        const response = await route.fetch();
        const body = await response.json();
        await route.fulfill({
          response,
          json: body.error ? body : { result: change(body.result) },
        });
      }),
    restore: (name) => handlers.delete(name),
    abortHungRequests: () => Promise.allSettled(hungRoutes.splice(0).map((route) => route.abort())),
  };
  return { faults, isIdle: () => inFlightCount === 0 };
}
