import { getAdminUrl } from '@dev/client/admin';
import { getAuthorizationHeader } from '@dev/client/http';
import writeExcelFile from 'write-excel-file/universal';

import { getTownOperator } from './operators';
import { callAsTown } from './town';

export function createCsv(...lines) {
  return Buffer.from(lines.join('\r\n'));
}

export async function createWorkbook(rows) {
  const blob = await writeExcelFile(rows).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** Resolves with the status and the report, also when the file is refused. */
export async function importFile(
  file,
  { path = '/v1/shops/import', headers = { 'Content-Type': 'application/octet-stream' } } = {},
) {
  const authorization = getAuthorizationHeader(await getTownOperator());
  const response = await fetch(getAdminUrl(path), {
    method: 'POST',
    headers: { ...authorization, 'Accept-Language': 'en', ...headers },
    body: file,
  });
  return { status: response.status, ...(await response.json()) };
}

export function previewImport(file) {
  return importFile(file, { path: '/v1/shops/import?dryRun=true' });
}

export function importSpots(file) {
  return importFile(file, { path: '/v1/spots/import' });
}

export async function listStoredShops() {
  return (await callAsTown('GET', '/v1/shops')).records;
}
