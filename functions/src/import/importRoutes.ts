import type { Locale } from '@contract/primitives';
import * as z from 'zod';

import { defineAdminRoute, RawResponse, type AdminRoute } from '../admin/adminRoute';
import { getRefusalText, Refusal } from '../core/refusal';
import { createCatalogCache } from '../database/catalogCache';
import { newSpotSchema } from '../quests/spotRoutes';
import { spotRecordSchema, spots } from '../quests/spots';
import { newShopSchema } from '../shops/shopRoutes';
import { generateQrToken, shopRecordSchema, shops } from '../shops/shops';
import { importReportSchema, type ImportReport } from './importReport';
import type { LocatedRecord } from './matchRows';
import { runImport, type ImportTarget } from './runImport';

/** Strict, so that a misspelt `dryRun` is refused instead of writing the file. */
const importQuerySchema = z.strictObject({
  dryRun: z.enum(['true', 'false']).default('false'),
});

/** The report, with the fields that every other error response has. */
function createErrorResponse(report: ImportReport, locale: Locale): RawResponse {
  const errorCount = report.errors.length;
  const refusal = new Refusal('rows_invalid', `errorCount=${errorCount}`, { errorCount });
  const message = getRefusalText(refusal, locale);
  const body = JSON.stringify({ reason: refusal.reason, message, field: 'body', ...report });
  return new RawResponse(422, { 'Content-Type': 'application/json' }, body);
}

function createImportRoute<Data extends LocatedRecord>(
  tag: string,
  target: Omit<ImportTarget<Data>, 'catalog'>,
): AdminRoute {
  const { collection, columnNames } = target;
  const catalog = createCatalogCache(collection, collection);
  return defineAdminRoute({
    method: 'post',
    path: `/v1/${collection.id}/import`,
    tag,
    summary: `Create and update ${collection.id} from a CSV or .xlsx file`,
    description: `Columns: ${columnNames.join(', ')}, or their Japanese titles. If the file has errors, nothing is written and the report comes with status 422.`,
    roles: ['town'],
    acceptsFile: true,
    query: importQuerySchema,
    response: importReportSchema,
    async handle(request) {
      const dryRun = request.query.dryRun === 'true';
      const report = await runImport({ ...target, catalog }, { ...request, dryRun });
      return report.errors.length === 0 ? report : createErrorResponse(report, request.locale);
    },
  });
}

export const importRoutes: AdminRoute[] = [
  createImportRoute('Shops', {
    collection: shops,
    columnNames: ['id', 'name', 'address', 'lat', 'lng', 'genre', 'area', 'hours'],
    createSchema: newShopSchema,
    recordSchema: shopRecordSchema,
    generateFields: () => ({ qrToken: generateQrToken() }),
  }),
  createImportRoute('Quests', {
    collection: spots,
    columnNames: ['id', 'name', 'lat', 'lng', 'radiusM'],
    createSchema: newSpotSchema,
    recordSchema: spotRecordSchema,
  }),
];
