import type { HistoryRow } from '@contract/ledger';

import type { Scenarios } from '../phone';

const KEY_ROWS = (
  [
    { type: 'lottery_spend', amount: -1, balanceAfter: 2, label: null },
    { type: 'town', amount: 1, balanceAfter: 3, label: '中央公園 時計台' },
    { type: 'health', amount: 1, balanceAfter: 2, label: null },
    { type: 'video', amount: 1, balanceAfter: 1, label: null },
  ] as const
).map((row, index): HistoryRow => ({
  ...row,
  transactionNumber: `48210937551${index}`,
  currency: 'keys',
  localDate: '2027-01-10',
  createdAt: `2027-01-10T0${5 - index}:15:00.000Z`,
}));

export const scenarios: Scenarios = {
  async history(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('History');
    await phone.capture('points');
    await phone.tapText('和菓子 さくら堂');
    await phone.capture('receipt');
    await phone.tap('common.back');
    phone.rewrite('listHistory', (page) => ({ ...page, rows: KEY_ROWS }));
    await phone.tap('history.currencies.keys');
    await phone.capture('keys');
    await phone.tap('history.types.health');
    await phone.capture('key-receipt');
  },
  async states(phone, town) {
    await phone.launch({ member: town.regular });
    phone.rewrite('listHistory', (page) => ({ ...page, rows: [], nextCursor: null }));
    await phone.navigate('History');
    await phone.capture('empty');
    await phone.tap('history.filters.payment');
    await phone.capture('no-match');
    phone.fail('listHistory');
    await phone.tap('history.filters.purchase');
    await phone.capture('error');
    phone.hang('listHistory');
    await phone.tap('history.currencies.keys');
    await phone.capture('loading');
  },
  async 'next-page'(phone, town) {
    await phone.launch({ member: town.regular });
    phone.rewrite('listHistory', (page) => {
      phone.fail('listHistory');
      return { ...page, rows: KEY_ROWS, nextCursor: 1 };
    });
    await phone.navigate('History', { currency: 'keys' });
    await phone.scrollToEnd();
    await phone.waitFor('common.tryAgainLater');
    await phone.scrollToEnd();
    await phone.capture('failed');
    phone.hang('listHistory');
    await phone.tap('common.loadMore');
    await phone.capture('loading');
  },
  async 'keys-empty'(phone, town) {
    await phone.launch({ member: town.regular });
    phone.rewrite('listHistory', (page) => ({ ...page, rows: [], nextCursor: null }));
    await phone.navigate('History', { currency: 'keys' });
  },
};
