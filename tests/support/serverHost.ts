import { once } from 'node:events';

import { addresses } from '@dev/client/addresses';
import functions from '@dev/functions/index';
import express from 'express';

const BODY_OPTIONS = {
  limit: '32mb',
  verify: (request, _response, bytes) => (request.rawBody = bytes),
};

/**
 * Serves the dev functions from this process and points the client at them. Unlike the Functions
 * emulator under --inspect-functions, it handles requests concurrently. Returns the stop function.
 */
export async function startFunctionsHost(moreFunctions = {}) {
  const app = express().use(
    express.json(BODY_OPTIONS),
    express.text(BODY_OPTIONS),
    express.urlencoded(BODY_OPTIONS),
    express.raw({ ...BODY_OPTIONS, type: '*/*' }),
  );
  for (const [name, handler] of Object.entries({ ...functions, ...moreFunctions })) {
    app.use(`/${name}`, (request, response) => handler(request, response));
  }
  const server = app.listen(0, '127.0.0.1');
  // An idle socket that closed while a test blocks the event loop would fail the next request.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  addresses.functions = `http://127.0.0.1:${server.address().port}`;
  return () => server.close().closeAllConnections();
}
