import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { formatDigitGroups } from '@/utils/formatNumber';
import { RECENT_PAYMENT_WINDOW_MS } from '@contract/payments';
import { payShop } from '@dev/client/members';

import { getButton } from '../support/app/screenActions';
import { createMember, creditPoints } from '../support/builders/members';
import { earnKeys } from '../support/builders/quests';
import { createShop } from '../support/builders/town';
import { decodeQrPath } from '../support/qrCode';
import { network, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('Home', () => {
  it('shows the balance and the keys from one call', async () => {
    const member = await createMember({ points: 1280 });
    await earnKeys(member, 2);

    await renderApp({ member });

    expect(screen.getByText('1,280 P')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 keys')).toBeOnTheScreen();
    expect(network.getCallCount('getHome')).toBe(1);
  });

  it('shows no balance while it loads', async () => {
    network.holdResponse('getHome');

    await renderApp({ member: await createMember() });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('0 P')).toBeNull();
  });

  it('loads on Retry after a server error', async () => {
    network.respondWithStatus('getHome', 503, { times: 1 });
    await renderApp({ member: await createMember({ points: 500 }) });
    expect(screen.getByText('Try again later')).toBeOnTheScreen();

    fireEvent.press(getButton('Retry'));

    expect(await screen.findByText('500 P')).toBeOnTheScreen();
  });

  it('shows a new credit after a pull to refresh', async () => {
    const member = await createMember({ points: 500 });
    await renderApp({ member });
    await creditPoints(member, 50);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('550 P')).toBeOnTheScreen();
  });

  it('shows a new credit on return to the foreground', async () => {
    const member = await createMember({ points: 500 });
    const phone = await renderApp({ member });
    await phone.sendToBackground();
    await creditPoints(member, 50);

    await phone.returnToForeground();

    expect(await screen.findByText('550 P')).toBeOnTheScreen();
  });

  it('keeps the balance, with a warning, when a refresh fails', async () => {
    const phone = await renderApp({ member: await createMember({ points: 500 }) });
    network.dropRequest('getHome');

    await phone.returnToForeground();

    expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
    expect(screen.getByText('500 P')).toBeOnTheScreen();
  });

  it.each([
    ['Pay', 'Pay'],
    ['History', 'History'],
    ['Quests', 'Quests'],
    ['Treasure Box', 'TreasureBox'],
    ['Surveys', 'Surveys'],
    ['Shops', 'Shops'],
    ['Exchange', 'Exchange'],
  ])('opens %s from its button', async (name, routeName) => {
    const phone = await renderApp({ member: await createMember() });
    // The tab bar, which repeats two of the names, comes last.
    const [button] = screen.getAllByRole('button', { name });

    fireEvent.press(button);

    expect(phone.getRouteName()).toBe(routeName);
  });
});

describe('the tab bar', () => {
  const TAB_NAMES = ['Home', 'Shops', 'Pay', 'Notices', 'Menu'];

  it('lists its tabs in order', async () => {
    await renderApp({ member: await createMember() });

    expect(screen.getAllByTestId('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
      TAB_NAMES,
    );
  });

  it('opens the screen of each tab', async () => {
    const phone = await renderApp({ member: await createMember() });
    const routeNames = [];

    for (const tab of screen.getAllByTestId('tab')) {
      fireEvent.press(tab);
      await phone.waitForIdle();
      routeNames.push(phone.getRouteName());
    }

    expect(routeNames).toEqual(TAB_NAMES);
  });
});

describe('the recent payment', () => {
  async function renderAfterPayment() {
    const member = await createMember({ points: 500 });
    const { receipt } = await payShop(member, await createShop(), 300);
    return { phone: await renderApp({ member }), receipt };
  }

  it('reopens its complete screen', async () => {
    const { phone, receipt } = await renderAfterPayment();

    fireEvent.press(getButton('Show your payment again'));

    await phone.waitForRoute('PaymentComplete');
    expect(screen.getByText(formatDigitGroups(receipt.transactionNumber))).toBeOnTheScreen();
  });

  it('leaves an open Home after 10 minutes', async () => {
    await renderAfterPayment();
    expect(screen.getByText('Show your payment again')).toBeOnTheScreen();
    const getRealNow = Date.now;

    jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + RECENT_PAYMENT_WINDOW_MS);

    await waitFor(() => expect(screen.queryByText('Show your payment again')).toBeNull());
  });
});

describe('the member card', () => {
  async function openMemberCard() {
    const member = await createMember();
    const phone = await renderApp({ member });
    fireEvent.press(getButton('Member card'));
    await phone.waitForRoute('MemberCard');
    return member;
  }

  function getCodeShape(type) {
    return within(screen.getByRole('img')).UNSAFE_getByType(type).props;
  }

  it('shows the member number', async () => {
    const { memberNumber } = await openMemberCard();

    expect(screen.getByText(formatDigitGroups(memberNumber))).toBeOnTheScreen();
  });

  it('shows a code that decodes to the digits of the member number', async () => {
    const { memberNumber } = await openMemberCard();

    expect(decodeQrPath(getCodeShape(Path).d)).toBe(memberNumber);
  });

  it('keeps the code black on white in the dark theme', async () => {
    await openMemberCard();

    await act(async () => usePreferencesStore.setState({ theme: 'dark' }));

    expect(getCodeShape(Path).fill).toBe('#000000');
    expect(getCodeShape(Rect).fill).toBe('#FFFFFF');
  });
});
