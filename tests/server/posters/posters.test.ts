import { callFunction } from '@dev/client/callables';
import { payShop } from '@dev/client/members';
import { launchChromium } from '@dev/scripts/launchChromium';

import { createMember } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';
import { findAuditEntries } from '../../support/serverDocuments';
import { decodeQrCode } from '../../support/qrCode';

function replaceQrToken(shop, body = {}) {
  return callAsTown('POST', `/v1/shops/${shop.id}/replace-qr-token`, body);
}

describe('in a browser', () => {
  let browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterAll(() => browser.close());

  async function openPosters(path) {
    const page = await browser.newPage();
    await page.setContent(await callAsTown('GET', path));
    return page;
  }

  it('lets a member pay with the decoded QR code', async () => {
    const member = await createMember({ points: 500 });
    const page = await openPosters(`/v1/shops/${(await createShop()).id}/poster`);

    const link = await decodeQrCode(page.locator('.sheet'));
    const [, qrToken] = link.match(/^machikagi:\/\/pay\/(\d{12})$/);
    const { shop } = await callFunction(member, 'getShopByQrToken', { qrToken });
    const payment = await payShop(member, { id: shop.id, qrToken }, 300);

    expect(payment).toMatchObject({
      wallet: { points: 200 },
      receipt: { shopName: 'Sakura Sweets' },
    });
  });

  it('prints the digits of the token in groups of four', async () => {
    const shop = await createShop();

    const page = await openPosters(`/v1/shops/${shop.id}/poster`);

    expect(await page.locator('.token').textContent()).toBe(shop.qrToken.match(/.{4}/g).join(' '));
  });

  it('shows markup in a shop name as text', async () => {
    const name = '<b>A&B</b><script>"店"</script>';
    const shop = await createShop({ name });

    const page = await openPosters(`/v1/shops/${shop.id}/poster`);

    expect(await page.getByRole('heading').textContent()).toBe(name);
  });

  it('lists the active shops by name', async () => {
    await createShop({ name: 'B' });
    await createShop({ name: 'A' });
    await createShop({ name: 'Closed', active: false });

    const page = await openPosters('/v1/posters');

    expect(await page.getByRole('heading').allTextContents()).toEqual(['A', 'B']);
  });

  it('prints one page per shop, also for the longest name and address', async () => {
    await createShop();
    await createShop({ name: '店'.repeat(100), address: '町'.repeat(200) });
    const page = await openPosters('/v1/posters');

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
});

it('refuses the poster of a deactivated shop', async () => {
  const shop = await createShop({ active: false });

  const request = callAsTown('GET', `/v1/shops/${shop.id}/poster`);

  await expect(request).rejects.toMatchObject({ status: 400, reason: 'record_inactive' });
});

it('voids the old poster when the token is replaced', async () => {
  const member = await createMember({ points: 500 });
  const shop = await createShop();

  await replaceQrToken(shop);

  await expect(payShop(member, shop, 100)).rejects.toMatchObject({ reason: 'not_member_shop' });
});

it('accepts a payment with the replacement token', async () => {
  const member = await createMember({ points: 500 });
  const shop = await replaceQrToken(await createShop());

  const { wallet } = await payShop(member, shop, 100);

  expect(wallet.points).toBe(400);
});

it('audits a replacement with its reason', async () => {
  const shop = await createShop();

  await replaceQrToken(shop, { reason: 'Poster lost' });

  const entries = await findAuditEntries('reason', 'Poster lost');
  expect(entries).toMatchObject([{ targetId: shop.id }]);
});
