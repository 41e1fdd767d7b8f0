import type { Response } from 'express';
import {
  onCall,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/v2/https';

import { Refusal, toHttpsError } from './refusal';

/** Far deeper than any request of the contract. */
const MAX_BODY_DEPTH = 20;

function isPlainJson(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_BODY_DEPTH || '@type' in value) return false;
  return Object.values(value).every((child) => isPlainJson(child, depth + 1));
}

/**
 * `onCall`, with a 400 for the bodies that its decoder answers with a 500 before any handler runs:
 * those with an `@type` field, and those nested deeply enough to overflow the stack.
 */
export function createCallable(
  options: CallableOptions,
  handler: (request: CallableRequest<unknown>) => Promise<unknown>,
): HttpsFunction {
  const callable = onCall(options, handler);
  const handleRequest = (request: Request, response: Response): void | Promise<void> => {
    if (!request.is('json') || isPlainJson(request.body, 1)) return callable(request, response);
    const message = `The body has an @type field or more than ${MAX_BODY_DEPTH} levels`;
    const error = toHttpsError(new Refusal('invalid_input', message), 'ja');
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  };
  // The Firebase CLI reads a function's deployment options from its properties.
  return Object.assign(handleRequest, callable);
}
