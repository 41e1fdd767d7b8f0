import { readFile } from 'node:fs/promises';

import { getAdminUrl } from '@dev/client/admin';
import { setClock } from '@dev/client/control';
import { launchChromium } from '@dev/scripts/launchChromium';

import { openOperation, signInOnAdminPage, submitSignIn } from '../../support/adminPage';
import { createCsv, listStoredShops } from '../../support/builders/imports';
import { createMember, getWallet } from '../../support/builders/members';
import { createShopOperator, getTownOperator } from '../../support/builders/operators';
import { createShop } from '../../support/builders/town';
import { decodeQrCode } from '../../support/qrCode';

const SHOP_FILE = createCsv('名称,緯度,経度', 'さくら菓子店,36.31,137.89');

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(async () => {
  page = await (await browser.newContext()).newPage();
});

afterEach(() => page.context().close());

afterAll(() => browser.close());

async function openAsTown(tag, title) {
  await signInOnAdminPage(page, await getTownOperator());
  return openOperation(page, tag, title);
}

/** A shop operator's form, filled in to credit 10 P to a new member. */
async function prepareCredit() {
  const operator = await createShopOperator(await createShop());
  const member = await createMember();
  await signInOnAdminPage(page, operator);
  const credit = await openOperation(page, 'ポイントの付与', 'ポイントを付ける');
  await credit.editBody({ memberNumber: member.memberNumber, purchaseYen: 1000 });
  return { operator, member, credit };
}

describe('signing in', () => {
  it('says when the password is wrong', async () => {
    const { email } = await getTownOperator();
    await page.goto(getAdminUrl('/docs'));

    await submitSignIn(page, { email, password: 'wrong-password' });

    expect(await page.getByRole('alert').textContent()).toBe(
      'メールアドレスかパスワードが違います。',
    );
  });

  it("refuses a member's account", async () => {
    const member = await createMember();
    await page.goto(getAdminUrl('/docs'));

    await submitSignIn(page, member);

    expect(await page.getByRole('alert').textContent()).toContain('管理ページを使えません');
  });

  it('contacts no host but the function and Auth', async () => {
    const hostnames = new Set();
    page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

    await signInOnAdminPage(page, await getTownOperator());

    expect([...hostnames]).toEqual(['127.0.0.1']);
  });

  it('shows a shop operator only the sections of their role', async () => {
    await signInOnAdminPage(page, await createShopOperator(await createShop()));

    expect(await page.locator('.opblock-tag').allTextContents()).toEqual([
      'ポイントの付与',
      '支払いと返金',
      '月ごとの精算',
      'ポスター',
      'お知らせ',
      '担当者',
    ]);
  });

  it('asks again when the token has expired, and then sends the request', async () => {
    const { operator, member, credit } = await prepareCredit();
    await page.route('**/v1/credits', (route) => route.fulfill({ status: 401 }), { times: 1 });

    await credit.block.getByRole('button', { name: '実行' }).click();
    await submitSignIn(page, operator);
    await credit.result.waitFor();

    expect((await getWallet(member)).points).toBe(10);
  });
});

it('lists records in a table, with markup as text', async () => {
  await createShop({ name: '<b>さくら堂</b>' });
  const list = await openAsTown('お店', 'お店の一覧を見る');

  await list.execute();

  expect(await list.block.locator('td[data-field=name]').textContent()).toBe('<b>さくら堂</b>');
});

describe('files', () => {
  it('starts an import as a dry run', async () => {
    const shopImport = await openAsTown('お店', 'お店をファイルから取り込む');
    await shopImport.chooseFile(SHOP_FILE);

    await shopImport.execute();

    expect(await shopImport.result.textContent()).toBe(
      '確認だけで、まだ登録していません。新規 1 件、更新 0 件、変更なし 0 件',
    );
  });

  it('imports the chosen file when dryRun is switched off', async () => {
    const shopImport = await openAsTown('お店', 'お店をファイルから取り込む');
    await shopImport.chooseFile(SHOP_FILE);
    await shopImport.selectParameter('dryRun', 'false');

    await shopImport.execute();

    expect(await listStoredShops()).toMatchObject([{ name: 'さくら菓子店' }]);
  });

  it("lists a file's errors by line", async () => {
    const shopImport = await openAsTown('お店', 'お店をファイルから取り込む');
    await shopImport.chooseFile(createCsv('名称,緯度,経度', '梅屋,,137.89'));

    await shopImport.execute();

    expect(await shopImport.result.getByRole('listitem').textContent()).toBe(
      '2 行目: 「緯度」が入っていません。',
    );
  });

  it('downloads a CSV file with the BOM that Excel needs', async () => {
    await setClock('2027-05-10T12:00:00+09:00');
    const settlement = await openAsTown('月ごとの精算', 'すべてのお店の精算額を見る');
    await settlement.fillParameter('month', '2027-04');
    await settlement.selectParameter('format', 'csv');
    await settlement.execute();

    const download = page.waitForEvent('download');
    await settlement.result.getByRole('link', { name: 'CSV を保存' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\uFEFF"?開始日/);
  });

  it("opens a shop operator's own poster in a new tab", async () => {
    const shop = await createShop();
    await signInOnAdminPage(page, await createShopOperator(shop));
    const poster = await openOperation(page, 'ポスター', 'お店のポスターを印刷する');
    await poster.execute();

    const popup = page.context().waitForEvent('page');
    await poster.result.getByRole('link', { name: 'ポスターを開く' }).click();

    expect(await decodeQrCode((await popup).locator('.sheet'))).toBe(
      `machikagi://pay/${shop.qrToken}`,
    );
  });
});

describe('the Idempotency-Key', () => {
  it('is reused when the operator retries after a lost response', async () => {
    const { member, credit } = await prepareCredit();
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route('**/v1/credits', dropResponse, { times: 1 });
    await credit.execute();

    await credit.execute();

    expect((await getWallet(member)).points).toBe(10);
  });

  it.each([
    ['is reused when the operator declines a repeat', 'dismiss', 10],
    ['is replaced when the operator confirms a repeat', 'accept', 20],
  ])('%s', async (_description, answer, expectedPoints) => {
    const { member, credit } = await prepareCredit();
    await credit.execute();
    page.once('dialog', (dialog) => dialog[answer]());

    await credit.execute();

    expect((await getWallet(member)).points).toBe(expectedPoints);
  });
});
