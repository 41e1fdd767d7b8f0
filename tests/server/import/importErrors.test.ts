import { shops } from '@functions/shops/shops';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createCsv,
  createWorkbook,
  importFile,
  listStoredShops,
  previewImport,
} from '../../support/builders/imports';

const HEADER = '名称,住所,緯度,経度';
const VALID_ROW = 'さくら菓子店,本町1-2,36.31,137.89';

function createNumberedRows(rowCount, address = '本町') {
  return Array.from({ length: rowCount }, (_, index) => `商店${index},${address},36.31,137.89`);
}

async function createWorkbookWithSheetXml(sheetXml) {
  const entries = unzipSync(await createWorkbook([['名称']]));
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(sheetXml) });
}

it.each([
  [',本町3,36.31,137.89', '"名称" is missing.'],
  ['梅屋,本町3,,137.89', '"緯度" is missing.'],
  ['梅屋,本町3,36.31', '"経度" is missing.'],
  ['梅屋,本町3,0,0', '"緯度" is missing.'],
  ['梅屋,本町3,不明,137.89', '"緯度" holds "不明", which is not a number.'],
  ['梅屋,本町3,36.31,200', '"経度" cannot be "200" (Too big: expected number to be <=180).'],
  [
    '梅屋,本町3,137.89,36.31',
    'The latitude is 137.89 and the longitude is 36.31. They appear to be swapped.',
  ],
  [
    '梅屋,本町3,4,36.31,137.89',
    'The row has more cells than the header. Put a value that contains a comma in quotes.',
  ],
  ['"梅屋,本町3,36.31,137.89', 'Line 3 has an unmatched quotation mark (").'],
  [
    'さくら菓子店,本町１－２,36.4,137.9',
    '"さくら菓子店" repeats line 2. Remove one of the two rows.',
  ],
])('names the line and the cause for the row %s', async (row, message) => {
  const report = await importFile(createCsv(HEADER, VALID_ROW, row));

  expect(report).toMatchObject({ status: 422, errors: [{ line: 3, message }] });
});

it('writes nothing when one row has an error', async () => {
  await importFile(createCsv(HEADER, VALID_ROW, '梅屋,本町3,,'));

  expect(await listStoredShops()).toEqual([]);
});

it('reports every faulty row at the line that a spreadsheet shows', async () => {
  const file = createCsv('加盟店一覧', '', HEADER, '"梅屋\n本店",本町3,,', '', '竹屋,本町4,,');

  const { errors } = await importFile(file);

  expect(errors.map((error) => error.line)).toEqual([4, 6]);
});

it.each([
  ['no bytes', Buffer.of(), 'file_empty'],
  ['only a header', createCsv(HEADER), 'file_empty'],
  ['no header', createCsv(VALID_ROW), 'header_missing'],
  ['no coordinate columns', createCsv('名称,住所', '梅屋,本町3'), 'column_missing'],
  ['a column twice', createCsv(`${HEADER},緯度`, `${VALID_ROW},36.4`), 'column_repeated'],
  ['the .xls format', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 'workbook_unsupported'],
  ['a truncated archive', Buffer.from('504b030414000000', 'hex'), 'workbook_unreadable'],
  ['an archive that is no workbook', zipSync({ 'a.txt': strToU8('a') }), 'workbook_unreadable'],
  ['more than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'file_too_large'],
  ['10,001 rows', createCsv(HEADER, ...createNumberedRows(10_001)), 'too_many_rows'],
])('refuses a file with %s', async (_description, file, reason) => {
  expect(await importFile(file)).toMatchObject({ status: 422, errors: [{ line: 1, reason }] });
});

it('refuses an address that Excel has converted to a date', async () => {
  const address = { value: new Date('2001-02-03'), format: 'yy-m-d' };
  const workbook = await createWorkbook([HEADER.split(','), ['梅屋', address, 36.31, 137.89]]);

  expect((await importFile(workbook)).errors).toMatchObject([{ line: 2, reason: 'cell_is_date' }]);
});

it('refuses a small workbook that expands beyond the limit', async () => {
  const workbook = await createWorkbookWithSheetXml(' '.repeat(31 * 1024 * 1024));

  expect((await importFile(workbook)).errors).toMatchObject([{ reason: 'workbook_too_large' }]);
});

it('refuses a workbook with a value in the last cell of the sheet', async () => {
  const workbook = await createWorkbookWithSheetXml(
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
  );

  expect((await importFile(workbook)).errors).toMatchObject([{ reason: 'workbook_too_large' }]);
});

it('refuses, already in a dry run, changes that do not fit one commit', async () => {
  const file = createCsv(HEADER, ...createNumberedRows(10_000, '町'.repeat(150)));

  expect((await previewImport(file)).errors).toMatchObject([{ reason: 'import_too_large' }]);
});

it('imports exactly 10,000 rows', async () => {
  await importFile(createCsv('加盟店一覧', HEADER, ...createNumberedRows(10_000)));

  expect((await shops.count().get()).data().count).toBe(10_000);
});

it('refuses a misspelt dryRun instead of writing', async () => {
  const path = '/v1/shops/import?dryrun=true';

  const response = await importFile(createCsv(HEADER, VALID_ROW), { path });

  expect(response).toMatchObject({ status: 400, field: 'dryrun' });
});
