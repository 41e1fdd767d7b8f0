import { buffer } from 'node:stream/consumers';

import type { Request } from 'express';

import { Refusal } from '../core/refusal';

/** Cloud Functions takes at most 32 MB, and reads it into `rawBody` unless it has no Content-Type. */
async function readBody(request: Request): Promise<Buffer> {
  return 'rawBody' in request && Buffer.isBuffer(request.rawBody)
    ? request.rawBody
    : buffer(request);
}

async function extractFormFile(body: Buffer, contentType: string): Promise<Buffer> {
  const message = new Response(new Uint8Array(body), { headers: { 'Content-Type': contentType } });
  const form = await message.formData().catch(() => []);
  for (const [, value] of form) {
    if (typeof value !== 'string') return Buffer.from(await value.arrayBuffer());
  }
  throw new Refusal('file_empty', 'The multipart body has no file', { field: 'body' });
}

/** The file that a request carries, either as its whole body or in a multipart form. */
export async function readUpload(request: Request): Promise<Buffer> {
  const body = await readBody(request);
  if (!request.is('multipart/form-data')) return body;
  return extractFormFile(body, request.get('Content-Type') ?? '');
}
