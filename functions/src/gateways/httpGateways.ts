import * as z from 'zod';

import type { PushGateway, SmsGateway } from './gateways';

export type GatewayEndpoint = { url: string; token: string };

// Shorter than the app's request timeout, so that the app receives the failure.
const GATEWAY_TIMEOUT_MS = 7_000;

const pushResponseSchema = z.object({ invalidTokens: z.array(z.string()) });

async function postJson(endpoint: GatewayEndpoint, body: object): Promise<Response> {
  const response = await fetch(endpoint.url, {
    method: 'POST',
    headers: { Authorization: `Bearer ${endpoint.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The gateway responded with status=${response.status}`);
  return response;
}

/** `getEndpoint` runs for each message, because secrets are readable only during a request. */
export function createSmsGateway(getEndpoint: () => GatewayEndpoint): SmsGateway {
  return {
    async send({ phoneE164, text }) {
      await postJson(getEndpoint(), { to: phoneE164, text });
    },
  };
}

export function createPushGateway(getEndpoint: () => GatewayEndpoint): PushGateway {
  return {
    async send(messages) {
      const response = await postJson(getEndpoint(), { messages });
      // The gateway has accepted the messages. Rejecting an unreadable body would send them again.
      const body: unknown = await response.json().catch(() => null);
      return pushResponseSchema.safeParse(body).data ?? { invalidTokens: [] };
    },
  };
}
