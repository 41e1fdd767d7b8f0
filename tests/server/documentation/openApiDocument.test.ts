import { readFileSync } from 'node:fs';

import { callAdmin } from '@dev/client/admin';
import { adminRoutes } from '@functions/admin/adminRoutes';
import { getRouteGuide, TAG_TITLES } from '@functions/documentation/routeGuides';

function getDocument() {
  return callAdmin(null, 'GET', '/openapi.json');
}

/** The problems of an example, apart from the values that it leaves for the operator to fill in. */
function findExampleIssues(schema, example) {
  const issues = schema.safeParse(example).error?.issues ?? [];
  return issues.filter(({ path }) => path.reduce((value, key) => value?.[key], example) !== '');
}

it('has one operation for every route', async () => {
  const { paths } = await getDocument();

  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);

  expect(new Set(operationIds).size).toBe(adminRoutes.length);
});

it("takes a request body's fields from the route's schema", async () => {
  const { paths } = await getDocument();

  expect(paths['/v1/shops'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['name', 'lat', 'lng'],
    properties: { lat: { type: 'number', minimum: -90, maximum: 90 } },
  });
});

it('documents the Idempotency-Key header as required', async () => {
  const { paths } = await getDocument();

  expect(paths['/v1/credits'].post.parameters).toMatchObject([
    { in: 'header', name: 'idempotency-key', required: true },
  ]);
});

it('has a Japanese title for every route and tag', () => {
  const untitledRoutes = adminRoutes.filter(
    (route) => !getRouteGuide(route) || !TAG_TITLES[route.tag],
  );

  expect(untitledRoutes.map((route) => `${route.method} ${route.path}`)).toEqual([]);
});

it("has examples that each route's schema accepts", () => {
  const issues = adminRoutes.flatMap((route) =>
    Object.values(getRouteGuide(route)?.examples ?? {})
      .flatMap((example) => findExampleIssues(route.body, example))
      .map((issue) => `${route.method} ${route.path}: ${issue.path} ${issue.message}`),
  );

  expect(issues).toEqual([]);
});

it('has every operation that the manual names', () => {
  const pageTitles = adminRoutes.map(
    (route) => `${TAG_TITLES[route.tag]} › ${getRouteGuide(route)?.title}`,
  );

  const manualTitles = readFileSync('docs/admin-manual.ja.md', 'utf8').match(
    /(?<=\*\*)[^*\n]+ › [^*\n]+(?=\*\*)/g,
  );

  expect(manualTitles.filter((title) => !pageTitles.includes(title))).toEqual([]);
});
