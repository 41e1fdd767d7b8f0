import type { Readable } from 'node:stream';

import type { Locale } from '@contract/primitives';
import * as z from 'zod';

import type { Dependencies } from '../core/dependencies';
import { parseInput } from '../core/parseInput';
import type { Operator, Role } from '../operators/operators';
import { createInvalidFieldRefusal } from './fieldSchemas';

export type AdminContext = Dependencies & {
  operator: Operator;
  /** The route's method and path pattern, such as `PATCH /v1/shops/:id`. */
  action: string;
  locale: Locale;
  now: Date;
};

type RequestParts<Params, Query, Headers, Body> = {
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  /** The bytes of the body, for a route that has `acceptsFile`. */
  file: Buffer;
};

/** A response that is not the route's JSON with its usual status: a CSV file, a page or a 422. */
export class RawResponse {
  readonly status: number;
  readonly headers: Record<string, string>;
  readonly body: string | Readable;

  constructor(status: number, headers: Record<string, string>, body: string | Readable) {
    this.status = status;
    this.headers = headers;
    this.body = body;
  }
}

type RouteDescription = {
  method: 'get' | 'post' | 'put' | 'patch';
  path: string;
  tag: string;
  summary: string;
  description?: string;
  roles: Role[];
  /** The status of a success. The default is 200. */
  status?: 201;
  acceptsFile?: boolean;
  /** The content type that the route can return besides JSON. */
  rawContentType?: 'text/csv' | 'text/html';
};

type RouteSchemas<Params, Query, Headers, Body, Result> = {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  headers?: z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  response: z.ZodType<Result>;
};

/** The router and the OpenAPI document are both built from these. */
export type AdminRoute = RouteDescription &
  RouteSchemas<unknown, unknown, unknown, unknown, unknown> & {
    run(
      context: AdminContext,
      parts: RequestParts<unknown, unknown, unknown, unknown>,
    ): Promise<unknown>;
  };

type RouteDefinition<Params, Query, Headers, Body, Result> = RouteDescription &
  RouteSchemas<Params, Query, Headers, Body, Result> & {
    handle(
      request: AdminContext & RequestParts<Params, Query, Headers, Body>,
    ): Promise<NoInfer<Result> | RawResponse>;
  };

/** Wraps `handle` so that it receives only validated input and returns only documented fields. */
export function defineAdminRoute<Params, Query, Headers, Body, Result>(
  definition: RouteDefinition<Params, Query, Headers, Body, Result>,
): AdminRoute {
  const { handle, ...route } = definition;
  return {
    ...route,
    async run(context, parts) {
      const parsePart = <Part>(schema: z.ZodType<Part> = z.custom<Part>(), input: unknown): Part =>
        parseInput(schema, input ?? {}, context.locale, createInvalidFieldRefusal);
      const result = await handle({
        ...context,
        params: parsePart(route.params, parts.params),
        query: parsePart(route.query, parts.query),
        headers: parsePart(route.headers, parts.headers),
        body: parsePart(route.body, parts.body),
        file: parts.file,
      });
      return result instanceof RawResponse ? result : route.response.parse(result);
    },
  };
}
