import type { Member } from '../../client/members';
import type { Phone, Scenarios } from '../phone';

async function openScreen(phone: Phone, member: Member): Promise<void> {
  await phone.launch({ member });
  await phone.navigate('TreasureBox');
}

/** Answers in place of the server, so that no scenario spends the demo member's keys. */
async function confirmOpening(phone: Phone, prizePoints: number): Promise<void> {
  const wallet = { points: 0, keys: 4 };
  phone.respond('openTreasureBox', { prizePoints, wallet });
  phone.rewrite('getHome', (home) => ({ ...home, wallet }));
  await phone.tap('lottery.confirm.submit');
}

export const scenarios: Scenarios = {
  async opening(phone, town) {
    await openScreen(phone, town.regular);
    await phone.capture('closed');
    await phone.tap('lottery.open');
    await phone.capture('confirm');
    await confirmOpening(phone, 500);
    await phone.waitFor('lottery.win');
    await phone.capture('win');
    await phone.tap('lottery.openAgain');
    await confirmOpening(phone, 0);
    await phone.waitFor('lottery.noPrizeHint');
    await phone.capture('noPrize');
  },

  async notOpened(phone, town) {
    await openScreen(phone, town.regular);
    await phone.tap('lottery.open');
    phone.fail('openTreasureBox');
    await phone.tap('lottery.confirm.submit');
    await phone.waitFor('lottery.notOpened');
    await phone.capture('dialog');
    await phone.tap('common.close');
    await phone.tap('lottery.open');
    phone.hang('openTreasureBox');
    await phone.tap('lottery.confirm.submit');
    await phone.capture('busy');
  },

  async noKeys(phone, town) {
    const wallet = { points: 0, keys: 0 };
    phone.rewrite('getHome', (home) => ({ ...home, wallet }));
    phone.rewrite('getTreasureBox', (response) => ({ ...response, wallet }));
    await openScreen(phone, town.regular);
  },

  async noPrizeTable(phone, town) {
    phone.rewrite('getTreasureBox', (response) => ({ ...response, prizeTable: null }));
    await openScreen(phone, town.regular);
  },

  async error(phone, town) {
    phone.fail('getTreasureBox');
    await openScreen(phone, town.regular);
  },
  async loading(phone, town) {
    phone.hang('getTreasureBox');
    await openScreen(phone, town.regular);
  },
};
