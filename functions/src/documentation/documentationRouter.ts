import path from 'node:path';

import express, { Router } from 'express';

import type { AdminRoute } from '../admin/adminRoute';
import type { Dependencies } from '../core/dependencies';
import { createOpenApiDocument } from './openApiDocument';

/** The build copies this directory to the same place beside the bundle. */
const PAGE_DIRECTORY = path.join(__dirname, 'page');

/** A file's modification time need not change with a deployment, so it cannot validate a cache. */
const FILE_OPTIONS = { etag: false, lastModified: false };

const SWAGGER_UI_DIRECTORY = path.dirname(require.resolve('swagger-ui-dist'));
const SWAGGER_UI_FILES = ['swagger-ui-bundle.js', 'swagger-ui.css'];

/** Swagger UI sets inline styles and draws its icons from data URLs. */
function createContentSecurityPolicy(passwordSignInUrl: string): string {
  return [
    "default-src 'self'",
    `connect-src 'self' ${new URL(passwordSignInUrl).origin}`,
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the OpenAPI document and the operators' page. Neither holds data, so both are public. */
export function createDocumentationRouter(
  routes: AdminRoute[],
  dependencies: Dependencies,
): Router {
  // The page's relative addresses resolve correctly only from `/docs`, without a trailing slash.
  const router = Router({ strict: true });
  router.get('/docs/', (_request, response) => response.redirect('../docs'));
  router.get('/docs', (_request, response) => {
    const policy = createContentSecurityPolicy(dependencies.getPasswordSignInUrl());
    response
      .set('Content-Security-Policy', policy)
      .sendFile('index.html', { ...FILE_OPTIONS, root: PAGE_DIRECTORY });
  });
  router.get('/docs/config.json', (_request, response) => {
    response.json({ passwordSignInUrl: dependencies.getPasswordSignInUrl() });
  });
  for (const fileName of SWAGGER_UI_FILES) {
    router.get(`/docs/${fileName}`, (_request, response) => {
      response.sendFile(fileName, { root: SWAGGER_UI_DIRECTORY, maxAge: '1d' });
    });
  }
  router.use('/docs', express.static(PAGE_DIRECTORY, FILE_OPTIONS));

  let document: object | undefined;
  router.get('/openapi.json', (_request, response) => {
    document ??= createOpenApiDocument(routes);
    response.json(document);
  });
  return router;
}
