import { once } from 'node:events';

import { createPushGateway, createSmsGateway } from '@functions/gateways/httpGateways';
import express from 'express';

const SMS_MESSAGE = { phoneE164: '+819012345678', text: '確認コード：123456' };

const PUSH_MESSAGE = {
  pushToken: 'device-token',
  platform: 'android',
  title: 'まちからのお知らせ',
  body: 'Say "hello"\n<b>',
  link: 'machikagi://history',
};

let server;
let requests;

/** Returns a gateway whose local endpoint records `requests` and answers with `respond`. */
async function startGateway(createGateway, respond) {
  requests = [];
  const app = express().use(express.json(), (request, response) => {
    const { method, path, body } = request;
    requests.push({ method, path, body, authorization: request.get('Authorization') });
    respond(response);
  });
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/messages`;
  return createGateway(() => ({ url, token: 'gateway-token' }));
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

describe.each([
  {
    name: 'SMS',
    createGateway: createSmsGateway,
    input: SMS_MESSAGE,
    expectedBody: { to: '+819012345678', text: '確認コード：123456' },
  },
  {
    name: 'push',
    createGateway: createPushGateway,
    input: [PUSH_MESSAGE],
    expectedBody: { messages: [PUSH_MESSAGE] },
  },
])('the $name gateway', ({ createGateway, input, expectedBody }) => {
  it('posts JSON with the bearer token', async () => {
    const gateway = await startGateway(createGateway, (response) => response.sendStatus(202));

    await gateway.send(input);

    expect(requests).toEqual([
      {
        method: 'POST',
        path: '/messages',
        authorization: 'Bearer gateway-token',
        body: expectedBody,
      },
    ]);
  });

  it.each([401, 429, 503])('rejects status %d without quoting the response', async (status) => {
    const gateway = await startGateway(createGateway, (response) =>
      response.status(status).json(input),
    );

    await expect(gateway.send(input)).rejects.toThrow(
      new Error(`The gateway responded with status=${status}`),
    );
  });

  it('does not follow a redirect', async () => {
    const gateway = await startGateway(createGateway, (response) =>
      response.redirect(307, '/other'),
    );

    await expect(gateway.send(input)).rejects.toThrow('fetch failed');
    expect(requests).toHaveLength(1);
  });

  it('rejects when the connection drops', async () => {
    const gateway = await startGateway(createGateway, (response) => response.destroy());

    await expect(gateway.send(input)).rejects.toThrow('fetch failed');
  });

  it('aborts a request that has no response after 7 seconds', async () => {
    const timeout = new AbortController();
    const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    const gateway = await startGateway(createGateway, () => timeout.abort());

    await expect(gateway.send(input)).rejects.toMatchObject({ name: 'AbortError' });
    expect(createTimeout).toHaveBeenCalledWith(7_000);
  });
});

describe("the push gateway's response", () => {
  it('gives the invalid tokens', async () => {
    const body = { invalidTokens: ['device-token'] };
    const gateway = await startGateway(createPushGateway, (response) => response.json(body));

    expect(await gateway.send([PUSH_MESSAGE])).toEqual({ invalidTokens: ['device-token'] });
  });

  it.each([
    ['an empty object', (response) => response.json({})],
    ['no body', (response) => response.status(204).end()],
    ['a plain "OK"', (response) => response.sendStatus(200)],
  ])('counts as acceptance with %s', async (_description, respond) => {
    const gateway = await startGateway(createPushGateway, respond);

    expect(await gateway.send([PUSH_MESSAGE])).toEqual({ invalidTokens: [] });
  });
});
