import { signInWithPassword } from '@dev/client/auth';
import { registerOperator } from '@dev/client/control';

const PASSWORD = 'correct-password';
const TOWN_LOGIN = { email: 'town-operator@example.jp', password: PASSWORD };

export function createLogin() {
  return { email: `${crypto.randomUUID()}@example.jp`, password: PASSWORD };
}

/** The test's town operator, created on first use. The first use must not be concurrent. */
export function getTownOperator() {
  return signInWithPassword(TOWN_LOGIN).catch(() => registerOperator(TOWN_LOGIN, 'town'));
}

export function createShopOperator(shop) {
  return registerOperator(createLogin(), 'shop', [shop.id]);
}
