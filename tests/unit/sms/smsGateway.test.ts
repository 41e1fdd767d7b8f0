import { once } from 'node:events';

import { createSmsGateway } from '@functions/gateways/httpGateways';
import express from 'express';

const MESSAGE = { phoneE164: '+819012345678', text: '確認コード：123456' };

let server;

/** Returns a gateway whose local endpoint answers with `respond`, and the requests it receives. */
async function startGateway(respond) {
  const requests = [];
  const app = express().use(express.json(), (request, response) => {
    const { method, path, body } = request;
    requests.push({ method, path, body, authorization: request.get('Authorization') });
    respond(response);
  });
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/messages`;
  return { gateway: createSmsGateway(() => ({ url, token: 'gateway-token' })), requests };
}

afterEach(() => {
  jest.restoreAllMocks();
  server.close().closeAllConnections();
});

it('posts the number and the text with the bearer token', async () => {
  const { gateway, requests } = await startGateway((response) => response.sendStatus(202));

  await gateway.send(MESSAGE);

  expect(requests).toEqual([
    {
      method: 'POST',
      path: '/messages',
      authorization: 'Bearer gateway-token',
      body: { to: '+819012345678', text: '確認コード：123456' },
    },
  ]);
});

it.each([401, 429, 503])('rejects status %d without quoting the response', async (status) => {
  const { gateway } = await startGateway((response) => response.status(status).json(MESSAGE));

  await expect(gateway.send(MESSAGE)).rejects.toThrow(
    new Error(`The gateway responded with status=${status}`),
  );
});

it('does not follow a redirect', async () => {
  const { gateway, requests } = await startGateway((response) => response.redirect(307, '/other'));

  await expect(gateway.send(MESSAGE)).rejects.toThrow('fetch failed');
  expect(requests).toHaveLength(1);
});

it('rejects when the connection drops', async () => {
  const { gateway } = await startGateway((response) => response.destroy());

  await expect(gateway.send(MESSAGE)).rejects.toThrow('fetch failed');
});

it('abandons a request that has no response after 7 seconds', async () => {
  const timeout = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  const { gateway } = await startGateway(() => timeout.abort());

  await expect(gateway.send(MESSAGE)).rejects.toMatchObject({ name: 'AbortError' });
  expect(createTimeout).toHaveBeenCalledWith(7_000);
});
