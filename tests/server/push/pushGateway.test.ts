import { once } from 'node:events';

import { createPushGateway } from '@functions/gateways/httpGateways';
import express from 'express';

const MESSAGE = {
  pushToken: 'device-token',
  platform: 'android',
  title: 'まちからのお知らせ',
  body: 'Say "hello"\n<b>',
  link: 'machikagi://history',
};

let server;
let requests;

afterEach(() => server.close().closeAllConnections());

/** The real adapter, pointed at a local server that answers with `respond`. */
async function startGateway(respond) {
  requests = [];
  const app = express().use(express.json(), (request, response) => {
    const { method, path, body } = request;
    requests.push({ method, path, body, authorization: request.get('Authorization') });
    respond(response);
  });
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/push`;
  return createPushGateway(() => ({ url, token: 'gateway-token' }));
}

it('posts the messages as JSON with the bearer token', async () => {
  const gateway = await startGateway((response) => response.json({}));

  await gateway.send([MESSAGE]);

  expect(requests).toEqual([
    {
      method: 'POST',
      path: '/push',
      body: { messages: [MESSAGE] },
      authorization: 'Bearer gateway-token',
    },
  ]);
});

it('returns the tokens that the gateway reports as invalid', async () => {
  const gateway = await startGateway((response) =>
    response.json({ invalidTokens: ['device-token'] }),
  );

  expect(await gateway.send([MESSAGE])).toEqual({ invalidTokens: ['device-token'] });
});

it.each([
  ['an empty object', (response) => response.json({})],
  ['no body', (response) => response.status(204).end()],
  ['a plain "OK"', (response) => response.sendStatus(200)],
])('takes a success with %s as acceptance', async (_description, respond) => {
  const gateway = await startGateway(respond);

  expect(await gateway.send([MESSAGE])).toEqual({ invalidTokens: [] });
});

it.each([401, 429, 503])('rejects on status=%i', async (status) => {
  const gateway = await startGateway((response) => response.sendStatus(status));

  await expect(gateway.send([MESSAGE])).rejects.toThrow(`status=${status}`);
});

it('does not follow a redirect', async () => {
  const gateway = await startGateway((response) => response.redirect(307, '/elsewhere'));

  await expect(gateway.send([MESSAGE])).rejects.toThrow('fetch failed');
  expect(requests).toHaveLength(1);
});

it('rejects when the connection drops', async () => {
  const gateway = await startGateway((response) => response.socket.destroy());

  await expect(gateway.send([MESSAGE])).rejects.toThrow('fetch failed');
});
