import Encoding from 'encoding-japanese';

import {
  createCsv,
  createWorkbook,
  importFile,
  previewImport,
} from '../../support/builders/imports';

const HEADER = '名称,住所,緯度,経度';
const ROW = '髙橋商店,本町1-2,36.31,137.89';
const SHOP = { name: '髙橋商店', address: '本町1-2', lat: 36.31, lng: 137.89 };

function encodeShiftJis(text) {
  return Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
}

async function previewRecords(file) {
  const { errors, records } = await previewImport(file);
  expect(errors).toEqual([]);
  return records;
}

it.each([
  ['UTF-8', createCsv(HEADER, ROW)],
  ['UTF-8 with a BOM', createCsv(`\uFEFF${HEADER}`, ROW)],
  ['Shift_JIS', encodeShiftJis(`${HEADER}\r\n${ROW}`)],
  ['tab-separated UTF-16', Buffer.from(`\uFEFF${HEADER}\n${ROW}`.replaceAll(',', '\t'), 'utf16le')],
  ['a control character', createCsv(`${HEADER},備考`, `${ROW},水曜\v定休`)],
  ['mixed line endings', Buffer.from(`加盟店一覧\r\n${HEADER}\n${ROW}\r`)],
  ['English headers', createCsv('Name,Address,Latitude,Longitude', ROW)],
  ['other Japanese headers', createCsv('店舗名,所在地,北緯,東経', ROW)],
  ['annotated headers', createCsv('【必須】名　称,住所※任意,"緯度\n（世界測地系）",経度*', ROW)],
  ['title rows', createCsv('加盟店一覧', '令和9年4月1日現在,,,', '', HEADER, ROW)],
  ['empty rows', createCsv(HEADER, '', ',,,', ROW, '　, ,,')],
  ['extra columns', createCsv(`No,名称（カナ）,${HEADER},電話`, `1,タカハシ,${ROW},12-3456`)],
  ['rows that are only numbered', createCsv(`No,${HEADER}`, `1,${ROW}`, '2,,,,')],
  ['a repeated header and a footnote', createCsv(HEADER, ROW, HEADER, '※ 順不同')],
  ['a total row', createCsv(HEADER, ROW, '合　計,1店,,')],
  ['full-width digits', createCsv(HEADER, '髙橋商店,本町1-2,３６．３１,１３７．８９')],
])('reads a file with %s', async (_description, file) => {
  expect(await previewRecords(file)).toMatchObject([SHOP]);
});

it('reads a workbook and numbers its lines as the sheet does', async () => {
  const sheet = [['加盟店一覧'], [], HEADER.split(','), [], ['髙橋商店', '本町1-2', 36.31, 137.89]];
  const workbook = await createWorkbook(sheet);

  expect(await previewRecords(workbook)).toMatchObject([{ ...SHOP, line: 5 }]);
});

it("reads a workbook's time cell as the sheet shows it", async () => {
  const openingTime = { value: 9.5 / 24, format: 'h:mm' };
  const sheet = [
    ['名称', '緯度', '経度', '開店時間'],
    ['髙橋商店', 36.31, 137.89, openingTime],
  ];

  expect(await previewRecords(await createWorkbook(sheet))).toMatchObject([{ hours: '9:30' }]);
});

it('reads degrees, minutes and seconds', async () => {
  const file = createCsv(HEADER, '髙橋商店,本町1-2,北緯36度30分0秒,137°45′0″E');

  expect(await previewRecords(file)).toMatchObject([{ lat: 36.5, lng: 137.75 }]);
});

it('joins the lines of a name', async () => {
  const file = createCsv(HEADER, '"髙橋商店\n本店",本町1-2,36.31,137.89');

  expect(await previewRecords(file)).toMatchObject([{ name: '髙橋商店 本店' }]);
});

it('keeps the lines of the hours', async () => {
  const file = createCsv(`${HEADER},営業時間`, `${ROW},"9-18時\r\n水曜休"`);

  expect(await previewRecords(file)).toMatchObject([{ hours: '9-18時\n水曜休' }]);
});

it('gives defaults to a missing address, genre, area and hours', async () => {
  const file = createCsv('名称,緯度,経度,地区,営業時間', '髙橋商店,36.31,137.89,,－');

  expect(await previewRecords(file)).toMatchObject([
    { address: '', genre: 'other', area: '', hours: '' },
  ]);
});

it.each([
  ['Restaurant', 'restaurant'],
  ['居酒屋', 'restaurant'],
  ['ﾗｰﾒﾝ', 'restaurant'],
  ['飲食料品小売業', 'grocery'],
  ['買い物', 'retail'],
  ['理容・美容', 'beauty'],
  ['旅館', 'lodging'],
])('reads the genre %s as %s', async (label, genre) => {
  const file = createCsv(`${HEADER},業種`, `${ROW},${label}`);

  expect(await previewRecords(file)).toMatchObject([{ genre }]);
});

it('warns once about a genre that it does not recognise', async () => {
  const file = createCsv('名称,緯度,経度,業種', 'A,36,137,造船', 'B,36,137,造船');

  const { warnings } = await previewImport(file);

  expect(warnings).toMatchObject([{ line: 2, reason: 'genre_unknown' }]);
});

it.each([
  'text/csv',
  'text/plain',
  'application/vnd.ms-excel',
  'application/x-www-form-urlencoded',
])('reads the bytes of a body sent as %s', async (contentType) => {
  const headers = { 'Content-Type': contentType };

  const { records } = await importFile(encodeShiftJis(`${HEADER}\n${ROW}`), { headers });

  expect(records).toMatchObject([SHOP]);
});

it('reads a body that has no Content-Type', async () => {
  const { records } = await importFile(createCsv(HEADER, ROW), { headers: {} });

  expect(records).toMatchObject([SHOP]);
});

it('reads the file of a multipart form', async () => {
  const form = new FormData();
  form.set('file', new Blob([createCsv(HEADER, ROW)]), 'shops.csv');

  const { records } = await importFile(form, { headers: {} });

  expect(records).toMatchObject([{ ...SHOP, line: 2 }]);
});
