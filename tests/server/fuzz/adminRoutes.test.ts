import { adminRoutes } from '@functions/admin/adminRoutes';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { createWorkbook } from '../../support/builders/imports';
import { getTownOperator } from '../../support/builders/operators';
import { createShop } from '../../support/builders/town';
import { createRouteExample, getRouteName, sendRouteRequest } from '../../support/routeExamples';
import {
  createByteMutation,
  createMutation,
  FUZZ_PARAMETERS,
  FUZZ_TIMEOUT_MS,
} from './arbitraries';

jest.setTimeout(FUZZ_TIMEOUT_MS);

function listRouteNames(predicate) {
  return adminRoutes.filter(predicate).map(getRouteName);
}

/** `createRequests` turns the route's valid example into an arbitrary of the parts to replace. */
async function expectNoServerError(routeName, createRequests) {
  const example = await createRouteExample(routeName, await createShop());
  const operator = await getTownOperator();
  const property = fc.asyncProperty(await createRequests(example), async (parts) => {
    const { status } = await sendRouteRequest(operator, routeName, { ...example, ...parts });
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, FUZZ_PARAMETERS);
}

function toRows(value) {
  const toCell = (cell) => (typeof cell === 'string' ? cell : JSON.stringify(cell));
  return [value].flat().map((row) => [row].flat().map(toCell));
}

it.each(listRouteNames((route) => route.body))('%s survives a malformed body', (routeName) =>
  expectNoServerError(routeName, ({ body }) => fc.record({ body: createMutation(body) })),
);

it.each(listRouteNames((route) => route.query))('%s survives a malformed query', (routeName) =>
  expectNoServerError(routeName, ({ query }) =>
    fc.record({
      query: fc
        .oneof(createMutation(query), createMutation({ ...query, cursor: 'unknown' }))
        .map((fields) => ({ ...fields })),
    }),
  ),
);

it.each(listRouteNames((route) => route.params))('%s survives a malformed path', (routeName) =>
  expectNoServerError(routeName, ({ params }) => fc.record({ params: createMutation(params) })),
);

describe.each(listRouteNames((route) => route.acceptsFile))('%s', (routeName) => {
  it('survives a CSV file with a changed cell', () =>
    expectNoServerError(routeName, ({ file }) =>
      fc.record({
        file: createMutation(Papa.parse(file).data).map((rows) => Papa.unparse(toRows(rows))),
      }),
    ));

  it('survives a CSV file with damaged bytes', () =>
    expectNoServerError(routeName, ({ file }) =>
      fc.record({ file: fc.oneof(createByteMutation(Buffer.from(file)), fc.uint8Array()) }),
    ));

  it('survives a workbook with a damaged archive', () =>
    expectNoServerError(routeName, async ({ file }) =>
      fc.record({ file: createByteMutation(await createWorkbook(Papa.parse(file).data)) }),
    ));

  it('survives a workbook with damaged XML in an intact archive', () =>
    expectNoServerError(routeName, async ({ file }) => {
      const entries = unzipSync(await createWorkbook(Papa.parse(file).data));
      const workbooks = Object.entries(entries).map(([name, bytes]) =>
        createByteMutation(bytes).map((damaged) => zipSync({ ...entries, [name]: damaged })),
      );
      return fc.record({ file: fc.oneof(...workbooks) });
    }));
});
