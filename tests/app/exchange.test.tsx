import { fireEvent, screen, within } from '@testing-library/react-native';

import { formatDigitGroups } from '@/utils/formatNumber';

import { openMenu, pressDialogButton } from '../support/app/accountActions';
import { getButton, getHomeBalance, pressButton } from '../support/app/screenActions';
import {
  createDonationItem,
  createExchangeItem,
  exchangePoints,
  getStock,
  handOverOrder,
} from '../support/builders/exchange';
import { createMember, getWallet } from '../support/builders/members';
import { callAsTown } from '../support/builders/town';
import { network, renderApp } from '../support/renderApp';

const PICKUP_CODE_PATTERN = /^\d{4} \d{4} \d{4}$/;

let member;

beforeEach(async () => {
  member = await createMember({ points: 500 });
});

async function openExchange() {
  const phone = await renderApp({ member });
  await phone.navigate('Exchange');
  await screen.findByText('Your points');
  return phone;
}

async function openItem(item) {
  const phone = await openExchange();
  await pressButton(phone, new RegExp(item.name));
  return phone;
}

describe('the list', () => {
  it('shows the stock and the price', async () => {
    await createExchangeItem({ stock: 5, pricePoints: 300 });

    await openExchange();

    expect(getButton(/Tote Bag/)).toHaveTextContent(/5 left.*300 P/);
  });

  it('shows how many points are missing', async () => {
    await createExchangeItem({ pricePoints: 1_700 });

    await openExchange();

    expect(getButton(/Tote Bag/)).toHaveTextContent(/1,200 P to go/);
  });

  it('filters by kind', async () => {
    await createExchangeItem();
    await createDonationItem();
    await openExchange();

    fireEvent.press(screen.getByLabelText('Donations'));

    expect(getButton(/Library Fund/)).toBeOnTheScreen();
    expect(screen.queryByText('Tote Bag')).toBeNull();
  });

  it('says when there is nothing to exchange', async () => {
    await openExchange();

    expect(screen.getByText('Nothing to exchange yet')).toBeOnTheScreen();
  });
});

it.each([
  ['Sold out.', { stock: 0 }],
  ['Not enough points.', { pricePoints: 501 }],
])('disables the exchange with "%s"', async (message, fields) => {
  await openItem(await createExchangeItem(fields));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton('Exchange points')).toBeDisabled();
});

it.each([
  ['goods', 'Exchange points'],
  ['exchange', 'Exchange points'],
  ['support', 'Donate points'],
])('says that points cannot be returned before confirming kind=%s', async (kind, buttonName) => {
  const phone = await openItem(await createExchangeItem({ kind }));

  await pressButton(phone, buttonName);

  expect(
    within(screen.getByTestId('dialog')).getByText('Points cannot be returned.'),
  ).toBeOnTheScreen();
});

describe('the confirm dialog', () => {
  let item;
  let phone;

  beforeEach(async () => {
    item = await createExchangeItem({ pricePoints: 300, stock: 1 });
    phone = await openItem(item);
    await pressButton(phone, 'Exchange points');
  });

  const confirmExchange = () => pressDialogButton(phone, 'Exchange 300 P');
  const updateItem = (changes) => callAsTown('PATCH', `/v1/exchange-items/${item.id}`, changes);

  it('spends nothing on Cancel', async () => {
    await pressDialogButton(phone, 'Cancel');

    expect(network.getCallCount('createExchange')).toBe(0);
  });

  it('leads to the pickup code and the instructions', async () => {
    await confirmExchange();

    expect(screen.getByText(PICKUP_CODE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByText('Town hall, counter 2')).toBeOnTheScreen();
  });

  it('ends on Home with the new balance', async () => {
    await confirmExchange();

    await pressButton(phone, 'Done');

    expect(getHomeBalance()).toHaveAccessibleName('200 P');
  });

  it('sends one request for two taps', async () => {
    const button = getButton('Exchange 300 P');

    fireEvent.press(button);
    fireEvent.press(button);
    await phone.waitForRoute('ExchangeComplete');

    expect(network.getCallCount('createExchange')).toBe(1);
  });

  it('refuses a changed price', async () => {
    await updateItem({ pricePoints: 400 });

    await confirmExchange();

    expect(screen.getByText(/The price has changed to 400 P/)).toBeOnTheScreen();
  });

  it('shows the new price after refusing the old one', async () => {
    await updateItem({ pricePoints: 400 });
    await confirmExchange();

    await pressDialogButton(phone, 'Close');

    expect(await screen.findByLabelText('400 P')).toBeOnTheScreen();
  });

  it('keeps the price that it showed when the item is refreshed beneath it', async () => {
    await updateItem({ pricePoints: 400 });
    await phone.sendToBackground();
    await phone.returnToForeground();

    await confirmExchange();

    expect(network.getRequests('createExchange')).toMatchObject([{ pricePoints: 300 }]);
    expect((await getWallet(member)).points).toBe(500);
  });

  it('says that another member took the last item', async () => {
    await exchangePoints(await createMember({ points: 300 }), item);

    await confirmExchange();

    expect(within(screen.getByTestId('dialog')).getByText('Sold out.')).toBeOnTheScreen();
  });

  it('says that a deactivated item is gone', async () => {
    await updateItem({ active: false });

    await confirmExchange();
    await pressDialogButton(phone, 'Close');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('shows the order when the response is lost', async () => {
    network.dropResponse('createExchange');

    await confirmExchange();

    expect(screen.getByText(PICKUP_CODE_PATTERN)).toBeOnTheScreen();
    expect((await getWallet(member)).points).toBe(200);
  });

  it('shows the order after a restart when the outcome was unknown', async () => {
    network.dropResponse('createExchange');
    network.dropRequest('resolvePendingRequest', { times: 1 });
    await confirmExchange();

    await phone.restart();

    expect(await screen.findByText(PICKUP_CODE_PATTERN)).toBeOnTheScreen();
    expect((await getWallet(member)).points).toBe(200);
  });

  it('says "Try again later" and takes no stock when the request is lost', async () => {
    network.dropRequest('createExchange');

    await confirmExchange();

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(await getStock(item)).toBe(1);
  });
});

it("ends a donation in the town's thanks, without a pickup code", async () => {
  const phone = await openItem(await createDonationItem());

  await pressButton(phone, 'Donate points');
  await pressDialogButton(phone, 'Donate 100 P');

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.getByText('It buys picture books.')).toBeOnTheScreen();
  expect(screen.queryByText('Pickup code')).toBeNull();
});

describe('orders', () => {
  it('shows the pickup code again from the Menu', async () => {
    const { order } = await exchangePoints(member, await createExchangeItem());
    const phone = await renderApp({ member });

    await openMenu(phone, 'Orders', /Tote Bag/);

    expect(screen.getByText(formatDigitGroups(order.pickupCode))).toBeOnTheScreen();
  });

  it('hides the code once the town has handed the item over', async () => {
    const { order } = await exchangePoints(member, await createExchangeItem());
    const phone = await openExchange();
    await pressButton(phone, '1 to pick up');
    await handOverOrder(order);

    await pressButton(phone, /Tote Bag/);

    expect(await screen.findByText('Picked up')).toBeOnTheScreen();
    expect(screen.queryByText(PICKUP_CODE_PATTERN)).toBeNull();
  });

  it('leads from an empty list to the items', async () => {
    const phone = await renderApp({ member });

    await openMenu(phone, 'Orders', 'See what you can get');

    expect(phone.getRouteName()).toBe('Exchange');
  });
});
