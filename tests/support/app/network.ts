import type { CallableName } from '@contract/callables';
import { EMULATOR_HOST } from '@dev/emulatorConfig';
import type { Device } from '@dev/standIns/device';

type Fault = (send: () => Promise<Response>) => Promise<Response>;
type FaultOptions = { times?: number };

const FUNCTIONS_STATUSES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
  504: 'DEADLINE_EXCEEDED',
};

const nodeFetch = globalThis.fetch;
const connections = new Map<string, typeof fetch>();
const faults = new Map<string, { fault: Fault; remainingCount: number }>();
const calls: { name: string; request: unknown }[] = [];
const recentRequests: Promise<unknown>[] = [];

// An emulator can close an idle socket while Jest blocks the event loop to transform a module, and
// the next request on that socket would fail.
function fetchOnNewSocket(url, init) {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...init, headers });
}

globalThis.fetch = (url, init) => {
  const connection = connections.get(new URL(url).hostname);
  return (connection ?? fetchOnNewSocket)(url, init);
};

function createNetworkError() {
  return new TypeError('Network request failed');
}

async function sendToEmulator(url: URL, init?: RequestInit) {
  url.hostname = EMULATOR_HOST;
  const request = fetchOnNewSocket(url, init).then(
    async (response) => new Response(await response.text(), response),
  );
  recentRequests.push(request);
  return request;
}

async function sendWithFaults(url: URL, init?: RequestInit) {
  const name = url.pathname.split('/').at(-1);
  const body = init?.body?.startsWith('{') ? JSON.parse(init.body) : {};
  calls.push({ name, request: body.data });

  const send = () => sendToEmulator(url, init);
  const entry = faults.get(name);
  if (!entry || entry.remainingCount === 0) return send();
  entry.remainingCount -= 1;
  return entry.fault(send);
}

/**
 * Gives one run of the app its own host name, which is never resolved. Faults and airplane mode
 * thus apply to the app alone, and not to the requests with which a test arranges its data.
 */
export function openConnection(device: Device) {
  const host = `app-${connections.size}.localhost`;
  let close;
  const closed = new Promise<never>((_resolve, reject) => {
    close = () => reject(createNetworkError());
  });
  let isClosed = false;
  closed.catch(() => (isClosed = true));

  connections.set(host, async (url, init) => {
    if (isClosed || !device.store.getState().isOnline) throw createNetworkError();
    return Promise.race([closed, sendWithFaults(new URL(url), init)]);
  });
  return { host, close };
}

/**
 * Waits for the requests that the app has sent to the emulators since the previous call, and says
 * if there were any. A settled request counts too, because its response may not have rendered yet.
 */
export async function waitForRequests() {
  const results = await Promise.allSettled(recentRequests.splice(0));
  return results.length > 0;
}

export function resetNetwork() {
  faults.clear();
  calls.length = 0;
}

function addFault(name: string, fault: Fault, { times = Infinity }: FaultOptions = {}) {
  faults.set(name, { fault, remainingCount: times });
}

function holdCall(name: string, stage: 'request' | 'response') {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let resolveBody;
  const responseBody = new Promise((resolve) => (resolveBody = resolve));
  let disconnect;
  const disconnected = new Promise((resolve) => (disconnect = resolve));

  addFault(
    name,
    (send) => {
      const response =
        stage === 'request'
          ? released.then(send)
          : send().then((heldResponse) => released.then(() => heldResponse));
      resolveBody(response.then((result) => result.clone().json()));
      return Promise.race([
        response,
        disconnected.then(() => Promise.reject(createNetworkError())),
      ]);
    },
    { times: 1 },
  );
  return {
    /** Resolves with the server's JSON body, `{ result }` or `{ error }`. */
    release() {
      release();
      return responseBody;
    },
    /** The app sees a network error now; the held request can still be released later. */
    disconnect: () => disconnect(),
  };
}

/**
 * Faults for the app's calls. Each lasts until `restore`, or for `times` calls. Firebase Auth's
 * endpoints work as names too, for example `accounts:signInWithPassword`.
 */
export const network = {
  /** The server never sees the request. */
  dropRequest(name: CallableName, options?: FaultOptions) {
    addFault(name, () => Promise.reject(createNetworkError()), options);
  },
  /** The server handles the request, and the app sees a network error. */
  dropResponse(name: CallableName, options?: FaultOptions) {
    addFault(name, (send) => send().then(() => Promise.reject(createNetworkError())), options);
  },
  /** Answers in place of the server, without a refusal's details unless they are given. */
  respondWithStatus(name: CallableName, status: number, options?: FaultOptions & { details? }) {
    const error = { status: FUNCTIONS_STATUSES[status], message: name, details: options?.details };
    addFault(name, async () => Response.json({ error }, { status }), options);
  },
  /** Holds the next request before it reaches the server. */
  holdRequest: (name: CallableName) => holdCall(name, 'request'),
  /** Lets the server handle the next request, and holds its response. */
  holdResponse: (name: CallableName) => holdCall(name, 'response'),
  restore(name: CallableName) {
    faults.delete(name);
  },
  getRequests: (name: CallableName) =>
    calls.filter((call) => call.name === name).map((call) => call.request),
  getCallCount: (name: CallableName) => network.getRequests(name).length,
};
