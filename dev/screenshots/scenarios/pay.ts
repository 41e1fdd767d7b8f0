import { formatPoints } from '@/utils/formatNumber';
import type { Shop } from '@contract/shops';

import type { DemoTown } from '../../demoTown/demoTown';
import type { DeviceState } from '../../standIns/device';
import type { Phone, Scenarios } from '../phone';

const QR_TOKEN = '123456789012';
const LONG_SHOP_NAME =
  '手づくり和菓子と季節の甘味処 かぎの森さくら堂 本町時計台前ふれあい商店街店別館';

const SHOP: Shop = {
  id: 'shop',
  name: '和菓子 さくら堂',
  genre: 'grocery',
  area: '本町',
  address: '',
  lat: 0,
  lng: 0,
  hours: '',
};

async function openScanner(
  phone: Phone,
  town: DemoTown,
  device?: Partial<DeviceState>,
): Promise<void> {
  await phone.launch({ member: town.member, device });
  await phone.navigate('Tabs', { screen: 'Pay' });
}

/** Answers in place of the server, so that no scenario changes the demo member's balance. */
async function openAmountForm(
  phone: Phone,
  town: DemoTown,
  shopName: string,
  points: number,
): Promise<void> {
  const wallet = { points, keys: 0 };
  phone.rewrite('getHome', (home) => ({ ...home, wallet }));
  phone.respond('getShopByQrToken', { shop: { ...SHOP, name: shopName }, wallet });
  await phone.launch({ member: town.member });
  await phone.navigate('PaymentAmount', { qrToken: QR_TOKEN });
}

async function enterAmount(phone: Phone, amount: number): Promise<void> {
  for (const digit of String(amount)) await phone.tapText(digit);
}

async function capturePayment(
  phone: Phone,
  town: DemoTown,
  shopName: string,
  amount: number,
): Promise<void> {
  const balanceAfter = 11_200;
  await openAmountForm(phone, town, shopName, amount + balanceAfter);
  await enterAmount(phone, amount);
  await phone.capture('amount');
  await phone.tap('pay.amount.confirm');
  await phone.capture('confirm');
  const createdAt = new Date().toISOString();
  phone.respond('createPayment', {
    receipt: { transactionNumber: '482109375516', shopName, amount, balanceAfter, createdAt },
    wallet: { points: balanceAfter, keys: 0 },
  });
  await phone.tap('pay.confirm.submit', { amount: formatPoints(amount) });
  await phone.waitFor('pay.complete.title');
  await phone.capture('complete');
}

async function submitPayment(phone: Phone, town: DemoTown): Promise<void> {
  await openAmountForm(phone, town, SHOP.name, 500);
  await enterAmount(phone, 300);
  await phone.tap('pay.amount.confirm');
  await phone.tap('pay.confirm.submit', { amount: formatPoints(300) });
}

export const scenarios: Scenarios = {
  async scan(phone, town) {
    await openScanner(phone, town);
    await phone.capture('camera');
    await phone.tap('pay.scan.torchOn');
    await phone.scanCode('https://example.jp/menu');
    await phone.capture('foreign-code');
    await phone.tap('pay.scan.enterCode');
    await phone.fill('pay.code.label', '1234 5678');
    await phone.tap('pay.code.submit');
    await phone.capture('manual-code');
    await phone.fill('pay.code.label', QR_TOKEN);
    await phone.tap('pay.code.submit');
    await phone.capture('unknown-shop');
  },
  async keyboard(phone, town) {
    await openScanner(phone, town);
    await phone.tap('pay.scan.enterCode');
    await phone.showKeyboard();
  },
  'scan-permission': (phone, town) =>
    openScanner(phone, town, { cameraPermission: 'undetermined' }),
  'scan-blocked': (phone, town) => openScanner(phone, town, { cameraPermission: 'blocked' }),
  'scan-failed': (phone, town) => openScanner(phone, town, { isCameraAvailable: false }),
  async lookup(phone, town) {
    await phone.launch({ member: town.member });
    phone.fail('getShopByQrToken');
    await phone.navigate('PaymentAmount', { qrToken: QR_TOKEN });
    await phone.capture('error');
    phone.hang('getShopByQrToken');
    await phone.tap('common.retry');
    await phone.capture('loading');
  },
  async amount(phone, town) {
    await openAmountForm(phone, town, SHOP.name, 200);
    await phone.capture('empty');
    await enterAmount(phone, 250);
    await phone.capture('not-enough');
  },
  payment: (phone, town) => capturePayment(phone, town, SHOP.name, 1_280),
  'payment-largest': (phone, town) => capturePayment(phone, town, LONG_SHOP_NAME, 100_000),
  async 'payment-busy'(phone, town) {
    phone.hang('createPayment');
    await submitPayment(phone, town);
  },
  async pending(phone, town) {
    phone.fail('createPayment');
    phone.fail('resolvePendingRequest');
    await submitPayment(phone, town);
    await phone.capture('unknown');
    phone.restore('resolvePendingRequest');
    await phone.tap('pay.pending.retry');
    await phone.capture('cancelled');
  },
  async 'pending-busy'(phone, town) {
    phone.fail('createPayment');
    phone.fail('resolvePendingRequest');
    await submitPayment(phone, town);
    await phone.waitFor('pay.pending.title');
    phone.hang('resolvePendingRequest');
    await phone.tap('pay.pending.retry');
  },
  'amount-zero-balance': (phone, town) => openAmountForm(phone, town, SHOP.name, 0),
  async 'amount-above-limit'(phone, town) {
    await openAmountForm(phone, town, SHOP.name, 200_000);
    await enterAmount(phone, 123_456);
  },
  async 'payment-refused'(phone, town) {
    phone.refuse('createPayment', 'insufficient_points');
    await submitPayment(phone, town);
  },
};
