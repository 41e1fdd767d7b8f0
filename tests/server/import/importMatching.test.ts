import { callFunction } from '@dev/client/callables';

import {
  createCsv,
  importFile,
  importSpots,
  listStoredShops,
  previewImport,
} from '../../support/builders/imports';
import { createMember } from '../../support/builders/members';
import { getTownOperator } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';
import { findAuditEntries } from '../../support/serverDocuments';

const HEADER = '名称,住所,緯度,経度';
const SAKURA = { name: 'Sakura Sweets', address: '本町1-2-3', lat: 36.31, lng: 137.89 };
const SAKURA_ROW = 'Sakura Sweets,本町1-2-3,36.31,137.89';
const TWO_SHOPS = createCsv(HEADER, SAKURA_ROW, '梅屋,本町4,36.32,137.88');

describe('shops', () => {
  it('shows imported shops to a member who has already listed the shops', async () => {
    await createShop(SAKURA);
    const member = await createMember();
    await callFunction(member, 'listShops', {});

    await importFile(TWO_SHOPS);

    const { shops } = await callFunction(member, 'listShops', {});
    expect(shops.map((shop) => shop.name)).toEqual(['Sakura Sweets', '梅屋']);
  });

  it('changes nothing, not even a qrToken, when the same file is imported again', async () => {
    await importFile(TWO_SHOPS);
    const shopsBefore = await listStoredShops();

    const { counts } = await importFile(TWO_SHOPS);

    expect(counts).toEqual({ create: 0, update: 0, unchanged: 2 });
    expect(await listStoredShops()).toEqual(shopsBefore);
  });

  it('creates no duplicates when two imports run at once', async () => {
    await getTownOperator();

    const reports = await Promise.all([importFile(TWO_SHOPS), importFile(TWO_SHOPS)]);

    expect(reports.map((report) => report.counts.create).sort()).toEqual([0, 2]);
    expect(await listStoredShops()).toHaveLength(2);
  });

  it('shows in a dry run what would be created, updated and left alone', async () => {
    await importFile(TWO_SHOPS);
    const file = createCsv(HEADER, SAKURA_ROW, '梅屋,本町4,36.5,137.88', '竹屋,本町5,36.3,137.8');

    const { records } = await previewImport(file);

    expect(records).toMatchObject([
      { line: 2, action: 'unchanged' },
      { line: 3, action: 'update', changedFields: ['lat'], lat: 36.5 },
      { line: 4, action: 'create', id: null, hasExistingName: false },
    ]);
  });

  it('writes nothing in a dry run', async () => {
    await previewImport(TWO_SHOPS);

    expect(await listStoredShops()).toEqual([]);
  });

  it('flags a new shop that has the name of an existing one', async () => {
    await createShop(SAKURA);

    const report = await previewImport(createCsv(HEADER, 'Sakura Sweets,駅前9,36.4,137.9'));

    expect(report).toMatchObject({
      records: [{ action: 'create', hasExistingName: true }],
      warnings: [{ line: 2, reason: 'name_exists' }],
    });
  });

  it.each(['ＳＡＫＵＲＡ　ｓｗｅｅｔｓ,本町１ー２−３', 'SakuraSweets,本町一丁目2番3号'])(
    'matches the spelling %s to the existing shop',
    async (nameAndAddress) => {
      const { id } = await createShop(SAKURA);

      const { records } = await importFile(createCsv(HEADER, `${nameAndAddress},36.31,137.89`));

      expect(records).toMatchObject([{ id, action: 'update' }]);
    },
  );

  it('renames and moves the shop that an id names, and keeps its qrToken', async () => {
    const { id, qrToken } = await createShop(SAKURA);

    await importFile(createCsv(`id,${HEADER}`, `${id},桜堂,駅前9,36.4,137.9`));

    expect(await listStoredShops()).toMatchObject([
      { id, qrToken, name: '桜堂', address: '駅前9' },
    ]);
  });

  it('refuses an id that no shop has', async () => {
    const file = createCsv(`id,${HEADER}`, `${crypto.randomUUID()},${SAKURA_ROW}`);

    expect((await importFile(file)).errors).toMatchObject([
      { line: 2, reason: 'record_not_found' },
    ]);
  });

  it("matches by name and address when the id column holds the file's own numbering", async () => {
    const { id } = await createShop(SAKURA);

    const report = await importFile(createCsv(`ID,${HEADER}`, `0001,${SAKURA_ROW}`));

    expect(report).toMatchObject({ records: [{ id }], warnings: [{ reason: 'id_ignored' }] });
  });

  it('refuses a row that matches two shops', async () => {
    await createShop(SAKURA);
    await createShop(SAKURA);

    const { errors } = await importFile(createCsv(HEADER, SAKURA_ROW));

    expect(errors).toMatchObject([{ line: 2, reason: 'row_ambiguous' }]);
  });

  it('keeps the values of missing columns and empty cells', async () => {
    const shop = await createShop(SAKURA);

    await importFile(createCsv('名称,緯度,経度,業種,地区', 'Sakura Sweets,36.31,137.89,,駅前'));

    expect(await listStoredShops()).toEqual([
      { ...shop, area: '駅前', updatedAt: expect.any(String) },
    ]);
  });

  it('adds an address to a shop that had none', async () => {
    const { id } = await createShop({ ...SAKURA, address: '' });

    await importFile(createCsv(HEADER, SAKURA_ROW));

    expect(await listStoredShops()).toMatchObject([{ id, address: '本町1-2-3' }]);
  });

  it('leaves a deactivated shop deactivated, with a warning', async () => {
    const { id } = await createShop(SAKURA);
    await callAsTown('POST', `/v1/shops/${id}/deactivate`);

    const report = await importFile(createCsv(HEADER, 'Sakura Sweets,本町1-2-3,36.4,137.9'));

    expect(report).toMatchObject({
      records: [{ id, active: false }],
      warnings: [{ reason: 'record_inactive' }],
    });
  });

  it('audits an import with its counts', async () => {
    await importFile(TWO_SHOPS);

    expect(await findAuditEntries('targetId', 'shops')).toMatchObject([
      { action: 'POST /v1/shops/import', details: { create: 2, update: 0, unchanged: 0 } },
    ]);
  });
});

describe('spots', () => {
  it('reads the radius, and defaults it to 100 m', async () => {
    const file = createCsv(
      'スポット名,緯度,経度,半径(m)',
      '城跡,36.3,137.8,２００ｍ',
      '駅,36.4,137.9,',
    );

    expect((await importSpots(file)).records).toMatchObject([{ radiusM: 200 }, { radiusM: 100 }]);
  });

  it('corrects the position of a spot whose name is unique', async () => {
    await importSpots(createCsv('名称,緯度,経度', '城跡,36.3,137.8'));

    const { records } = await importSpots(createCsv('名称,緯度,経度', '城跡,36.301,137.8'));

    expect(records).toMatchObject([{ action: 'update', lat: 36.301 }]);
  });

  it('tells spots of one name apart by their position', async () => {
    await importSpots(createCsv('名称,緯度,経度', '八幡神社,36.3,137.8'));
    const file = createCsv('名称,緯度,経度', '八幡神社,36.4,137.9', '八幡神社,36.3,137.8');

    const { records } = await importSpots(file);

    expect(records.map((record) => record.action)).toEqual(['create', 'unchanged']);
  });
});
