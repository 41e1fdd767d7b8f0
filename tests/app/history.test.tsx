import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { formatDigitGroups } from '@/utils/formatNumber';
import { HISTORY_PAGE_SIZE } from '@contract/ledger';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { createMember, creditPoints } from '../support/builders/members';
import { createShop } from '../support/builders/town';
import { network, renderApp } from '../support/renderApp';

async function openHistory(member) {
  const phone = await renderApp({ member });
  await phone.navigate('History');
  return phone;
}

async function createMemberWithPayment() {
  const member = await createMember({ points: 500 });
  const { receipt } = await payShop(member, await createShop({ name: 'Sakura Sweets' }), 300);
  return { member, receipt };
}

async function pressAndWait(phone, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await phone.waitForIdle();
}

function getAmounts() {
  return screen.queryAllByText(/^[+−]/).map((amount) => amount.props.children);
}

describe('the list', () => {
  it('is empty for a new member', async () => {
    await openHistory(await createMember());

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  it('shows signed amounts, newest first', async () => {
    const { member } = await createMemberWithPayment();

    await openHistory(member);

    expect(getAmounts()).toEqual(['−300 P', '+500 P']);
  });

  it('groups rows by their day in Japan', async () => {
    const member = await createMember();
    for (const time of ['09T23:59', '10T00:00', '10T09:00']) {
      await setClock(`2027-01-${time}:00+09:00`);
      await creditPoints(member, 10);
    }

    await openHistory(member);

    const days = screen.getAllByRole('heading', { name: /2027/ }).map((day) => day.props.children);
    expect(days).toEqual(['Sun, Jan 10, 2027', 'Sat, Jan 9, 2027']);
  });

  it('shows only the type of the selected chip', async () => {
    const phone = await openHistory((await createMemberWithPayment()).member);

    await pressAndWait(phone, 'button', 'Payments');

    expect(getAmounts()).toEqual(['−300 P']);
  });

  it('drops the type filter on switching to keys', async () => {
    const phone = await openHistory(await createMember());
    await pressAndWait(phone, 'button', 'Payments');

    await pressAndWait(phone, 'radio', 'Keys');

    expect(network.getRequests('listHistory').at(-1)).toEqual({ currency: 'keys', locale: 'en' });
  });
});

describe('paging', () => {
  /** One credit of 1,000, then payments of 1, 2, 3 and so on that fill the first page. */
  async function openHistoryWithTwoPages() {
    const member = await createMember({ points: 1000 });
    const shop = await createShop();
    for (let amount = 1; amount <= HISTORY_PAGE_SIZE; amount += 1)
      await payShop(member, shop, amount);
    return { member, shop, phone: await openHistory(member) };
  }

  // The list draws only the rows near its viewport, so these read the items that it was given.
  function getLoadedAmounts() {
    return screen.UNSAFE_getByType(FlashList).props.data.map(({ row }) => row.amount);
  }

  it('neither repeats nor skips a row after a payment between two pages', async () => {
    const { member, shop, phone } = await openHistoryWithTwoPages();
    const firstPage = getLoadedAmounts();
    await payShop(member, shop, 99);

    await pressAndWait(phone, 'button', 'Show more');

    expect(firstPage).toHaveLength(HISTORY_PAGE_SIZE);
    expect(getLoadedAmounts()).toEqual([...firstPage, 1000]);
  });

  it('keeps the loaded rows when the next page fails', async () => {
    const { phone } = await openHistoryWithTwoPages();
    network.dropRequest('listHistory');

    await pressAndWait(phone, 'button', 'Show more');

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(getLoadedAmounts()).toHaveLength(HISTORY_PAGE_SIZE);
  });
});

describe('a receipt', () => {
  async function openReceipt() {
    const { member, receipt } = await createMemberWithPayment();
    const phone = await openHistory(member);
    fireEvent.press(screen.getByText('Sakura Sweets'));
    await phone.waitForRoute('Receipt');
    return receipt;
  }

  it('shows the amount, the balance after it and the transaction number', async () => {
    const receipt = await openReceipt();

    expect(screen.getByText('−300 P')).toBeOnTheScreen();
    expect(screen.getByText('200 P')).toBeOnTheScreen();
    expect(screen.getByText(formatDigitGroups(receipt.transactionNumber))).toBeOnTheScreen();
  });

  it('says that shops cannot accept it as payment', async () => {
    await openReceipt();

    expect(screen.getByText('Shops cannot accept this screen as payment.')).toBeOnTheScreen();
  });
});
