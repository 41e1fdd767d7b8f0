import { subscribe } from 'node:diagnostics_channel';
import { ServerResponse } from 'node:http';
import * as z from 'zod';

const messageSchema = z.object({ response: z.instanceof(ServerResponse) });

// Runs inside the Functions emulator's process. Under --inspect-functions the Firebase CLI names the
// function over IPC and then sends the request over HTTP. On a reused connection the request can be
// read first, and then reaches the previous function. A new connection is read one turn later.
subscribe('http.server.request.start', (message) => {
  messageSchema.parse(message).response.setHeader('Connection', 'close');
});
