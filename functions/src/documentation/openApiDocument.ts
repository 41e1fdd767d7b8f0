import * as z from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import type { AdminRoute } from '../admin/adminRoute';
import { getRouteGuide, TAG_TITLES } from './routeGuides';

const errorSchema = z
  .object({
    reason: z.string().describe('A stable code for programs'),
    message: z.string().describe('In Japanese, or in English with `Accept-Language: en`'),
    field: z.string().nullable().describe('The request field at fault'),
  })
  .meta({ id: 'Error' });

/** zod-openapi takes parameters only from an object schema. */
function getParameterSchema(schema: z.ZodType = z.object({})): z.ZodObject {
  if (schema instanceof z.ZodObject) return schema;
  throw new TypeError(`A parameter schema must be an object, but has type=${schema.type}`);
}

function describeRequestBody(route: AdminRoute): ZodOpenApiRequestBodyObject | undefined {
  if (route.acceptsFile) {
    const schema = { type: 'string', format: 'binary' } as const;
    return { required: true, content: { 'application/octet-stream': { schema } } };
  }
  if (!route.body) return undefined;

  const namedExamples = Object.entries(getRouteGuide(route)?.examples ?? {});
  const examples = Object.fromEntries(namedExamples.map(([name, value]) => [name, { value }]));
  return { required: true, content: { 'application/json': { schema: route.body, examples } } };
}

function describeResponses(route: AdminRoute): ZodOpenApiResponsesObject {
  const { response, rawContentType } = route;
  const content = {
    ...(!(response instanceof z.ZodNever) && { 'application/json': { schema: response } }),
    ...(rawContentType && { [rawContentType]: { schema: z.string() } }),
  };
  return {
    [route.status ?? 200]: { description: 'Success', content },
    default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
  };
}

function describeOperation(route: AdminRoute): ZodOpenApiOperationObject {
  const guide = getRouteGuide(route);
  return {
    operationId: route.method + route.path.replace('/v1', '').replace(/\W+/g, '_'),
    tags: [route.tag],
    summary: route.summary,
    description: `${route.description ?? ''}\n\nRoles: ${route.roles.join(', ')}.`.trim(),
    requestParams: {
      path: getParameterSchema(route.params),
      query: getParameterSchema(route.query),
      header: getParameterSchema(route.headers),
    },
    requestBody: describeRequestBody(route),
    responses: describeResponses(route),
    'x-roles': route.roles,
    'x-summary-ja': guide?.title,
    'x-description-ja': guide?.help,
  };
}

export function createOpenApiDocument(routes: AdminRoute[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Machikagi admin API', version: '1' },
    // Relative to the document, because the function never sees the prefix that it is served under.
    servers: [{ url: '.' }],
    security: [{ idToken: [] }],
    components: {
      securitySchemes: {
        idToken: { type: 'http', scheme: 'bearer', description: "An operator's Firebase ID token" },
      },
    },
    tags: Object.entries(TAG_TITLES).map(([name, title]) => ({ name, 'x-name-ja': title })),
    paths,
  });
}
