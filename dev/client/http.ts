import * as z from 'zod';

const refusalSchema = z.object({
  reason: z.string(),
  message: z.string(),
  field: z.string().nullish(),
});

/** An admin route's refusal is the body itself; a callable's is in `error.details`. */
const errorBodySchema = refusalSchema.or(
  z.object({ error: z.object({ details: refusalSchema }) }).transform((body) => body.error.details),
);

/** A response outside 2xx. `reason`, `text` and `field` are set when it is a refusal. */
export class HttpError extends Error {
  readonly status: number;
  readonly reason?: string;
  readonly text?: string;
  readonly field?: string | null;

  constructor(response: Response, body: unknown) {
    super(`${response.url} responded with status=${response.status}: ${JSON.stringify(body)}`);
    const refusal = errorBodySchema.safeParse(body).data;
    this.status = response.status;
    this.reason = refusal?.reason;
    this.text = refusal?.message;
    this.field = refusal?.field;
  }
}

type JsonRequest = { method: string; body?: unknown; headers?: Record<string, string> };

export async function requestJson(url: string, request: JsonRequest): Promise<unknown> {
  const response = await fetch(url, {
    method: request.method,
    headers: { 'Content-Type': 'application/json', ...request.headers },
    body: JSON.stringify(request.body),
  });
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const body: unknown = await (isJson ? response.json() : response.text());
  if (!response.ok) throw new HttpError(response, body);
  return body;
}

export type TokenHolder = { idToken: string };

export function getAuthorizationHeader(caller: TokenHolder | null): Record<string, string> {
  return caller ? { Authorization: `Bearer ${caller.idToken}` } : {};
}
