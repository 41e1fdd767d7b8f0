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
  const form = await message.formData().catch(() => undefined);
  const file: unknown = form?.getAll('file')[0];
  if (file instanceof Blob) return Buffer.from(await file.arrayBuffer());
  throw new Refusal('file_empty', 'The multipart body has no field=file', { field: 'body' });
}

/** The file that a request carries, either as its whole body or as the multipart field `file`. */
export async function readUpload(request: Request): Promise<Buffer> {
  const body = await readBody(request);
  if (!request.is('multipart/form-data')) return body;
  return extractFormFile(body, request.get('Content-Type') ?? '');
}
