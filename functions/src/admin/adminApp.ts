import { pipeline } from 'node:stream/promises';

import type { Locale } from '@contract/primitives';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../core/dependencies';
import { getRefusalText, Refusal, toHttpsError } from '../core/refusal';
import { createDocumentationRouter } from '../documentation/documentationRouter';
import { readUpload } from '../import/readUpload';
import { RawResponse, type AdminRoute } from './adminRoute';
import { adminRoutes } from './adminRoutes';
import { authenticateOperator } from './authenticateOperator';

const INTERNAL_ERROR_TEXTS: Record<Locale, string> = {
  ja: 'しばらくしてから、もう一度お試しください。',
  en: 'Try again later',
};

function getLocale(request: Request): Locale {
  return request.acceptsLanguages('ja', 'en') === 'en' ? 'en' : 'ja';
}

async function serveRoute(
  route: AdminRoute,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const context = {
    ...dependencies,
    operator: await authenticateOperator(request.get('Authorization'), route.roles),
    action: `${route.method.toUpperCase()} ${route.path}`,
    locale: getLocale(request),
    now: dependencies.clock.getNow(),
  };
  const { params, query, headers, body } = request;
  const file = route.acceptsFile ? await readUpload(request) : Buffer.of();
  const result = await route.run(context, { params, query, headers, body, file });

  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  if (!(result instanceof RawResponse)) {
    response.status(route.status ?? 200).json(result);
    return;
  }
  response.status(result.status).set(result.headers);
  if (typeof result.body === 'string') response.send(result.body);
  else await pipeline(result.body, response);
}

function sendError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);

  const locale = getLocale(request);
  // Express throws a URIError for a path parameter with a malformed escape.
  const refusal = error instanceof URIError ? new Refusal('route_not_found', error.message) : error;
  if (!(refusal instanceof Refusal)) {
    logger.error(`${request.method} ${request.route?.path} failed`, error);
    const message = INTERNAL_ERROR_TEXTS[locale];
    response.status(500).json({ reason: 'internal', message, field: null });
    return;
  }
  response.status(toHttpsError(refusal, locale).httpErrorCode.status).json({
    reason: refusal.reason,
    message: getRefusalText(refusal, locale),
    field: refusal.values.field ?? null,
  });
}

export function createAdminApp(dependencies: Dependencies): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(createDocumentationRouter(adminRoutes, dependencies));
  for (const route of adminRoutes) {
    app[route.method](route.path, (request, response) =>
      serveRoute(route, dependencies, request, response),
    );
  }
  app.use((request) => {
    throw new Refusal('route_not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(sendError);
  return app;
}
