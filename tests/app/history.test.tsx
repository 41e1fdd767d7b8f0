import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDigitGroups } from '@/utils/formatNumber';
import { HISTORY_PAGE_SIZE } from '@contract/ledger';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';
import { openTreasureBox } from '@dev/client/quests';

import { getButton, pressButton } from '../support/app/screenActions';
import { creditPurchase } from '../support/builders/finance';
import { createMember, creditPoints } from '../support/builders/members';
import { createShopOperator } from '../support/builders/operators';
import { earnKeys, setPrizes } from '../support/builders/quests';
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

async function selectKeys(phone) {
  fireEvent.press(screen.getByRole('radio', { name: 'Keys' }));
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

  it('shows the points that a shop credited for a purchase', async () => {
    const member = await createMember();
    const shop = await createShop({ name: 'Sakura Sweets' });
    await creditPurchase(await createShopOperator(shop), member, shop, 1_000);

    await openHistory(member);

    expect(screen.getByTestId('history-row')).toHaveTextContent(
      /^Sakura Sweets.*Shopping points\+10 P$/,
    );
  });

  it('shows earned and spent keys under Keys', async () => {
    const member = await createMember({ points: 500 });
    await earnKeys(member, 1);
    await setPrizes();
    await openTreasureBox(member);
    const phone = await openHistory(member);

    await selectKeys(phone);

    expect(getAmounts()).toEqual(['−1 key', '+1 key']);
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

    await pressButton(phone, 'Payments');

    expect(getAmounts()).toEqual(['−300 P']);
  });

  it('drops the type filter on switching to keys', async () => {
    const phone = await openHistory(await createMember());
    await pressButton(phone, 'Payments');

    await selectKeys(phone);

    expect(network.getRequests('listHistory').at(-1)).toEqual({ currency: 'keys', locale: 'en' });
  });
});

describe('paging', () => {
  /**
   * A credit of 1,000, then payments of 1, 2, 3 and so on that fill the first page. The viewport in
   * Jest reaches the end of that page, so the list requests the second one as soon as it loads.
   */
  async function openHistoryAndHoldSecondPage() {
    const member = await createMember({ points: 1000 });
    const shop = await createShop();
    for (let amount = 1; amount <= HISTORY_PAGE_SIZE; amount += 1) {
      await payShop(member, shop, amount);
    }
    const firstPage = network.holdResponse('listHistory');
    await openHistory(member);
    const secondPage = network.holdRequest('listHistory');
    await firstPage.release();
    await waitFor(() => expect(network.getCallCount('listHistory')).toBe(2));
    return { member, shop, secondPage };
  }

  // The list draws only the rows near its viewport, so this reads the items that it was given.
  function getLoadedAmounts() {
    return screen.UNSAFE_getByType(FlashList).props.data.map(({ row }) => row.amount);
  }

  it('neither repeats nor skips a row after a payment between two pages', async () => {
    const { member, shop, secondPage } = await openHistoryAndHoldSecondPage();
    const firstPageAmounts = getLoadedAmounts();
    await payShop(member, shop, 99);

    await secondPage.release();

    expect(firstPageAmounts).toHaveLength(HISTORY_PAGE_SIZE);
    await waitFor(() => expect(getLoadedAmounts()).toEqual([...firstPageAmounts, 1000]));
  });

  it('keeps the loaded rows when the next page fails', async () => {
    const { secondPage } = await openHistoryAndHoldSecondPage();

    secondPage.disconnect();

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
    expect(getLoadedAmounts()).toHaveLength(HISTORY_PAGE_SIZE);
  });

  it('loads a failed page on "Show more"', async () => {
    const { secondPage } = await openHistoryAndHoldSecondPage();
    secondPage.disconnect();
    await screen.findByText('Try again later');

    fireEvent.press(getButton('Show more'));

    await waitFor(() => expect(getLoadedAmounts()).toHaveLength(HISTORY_PAGE_SIZE + 1));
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
