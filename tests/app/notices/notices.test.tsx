import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getButton, pressButton } from '../../support/app/screenActions';
import { createMember } from '../../support/builders/members';
import { createNotice, createNotices } from '../../support/builders/notices';
import { callAsTown, createEvent, createShop } from '../../support/builders/town';
import { network, renderApp } from '../../support/renderApp';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function openRoute(name, params) {
  const phone = await renderApp({ member });
  await phone.navigate(name, params);
  return phone;
}

const openNotices = () => openRoute('Tabs', { screen: 'Notices' });
const openNotice = ({ id }) => openRoute('NoticeDetail', { noticeId: id });
const getNoticesTab = () => screen.getByLabelText('Notices');
const getListedTitles = () =>
  screen.getAllByTestId('notice-title').map(({ props }) => props.children);
const getNumberedTitles = () =>
  screen.getAllByText(/^Notice \d$/).map(({ props }) => props.children);
const getUnreadButtons = () => screen.queryAllByRole('button', { name: /^Unread/ });

describe('Home', () => {
  it('shows the three newest notices', async () => {
    await createNotices(4);

    await renderApp({ member });

    expect(getNumberedTitles()).toEqual(['Notice 4', 'Notice 3', 'Notice 2']);
  });

  it('leads to the whole list', async () => {
    await createNotice();
    const phone = await renderApp({ member });

    await pressButton(phone, 'See all notices');

    expect(phone.getRouteName()).toBe('Notices');
  });
});

describe('the list', () => {
  it('gives the sender, the date in Japan and the unread state', async () => {
    const shop = await createShop({ name: 'Sakura Sweets' });
    await createNotice({
      title: 'New sweets',
      shopId: shop.id,
      publishedAt: '2025-01-09T15:00:00Z',
    });

    await openNotices();

    expect(getButton('Unread, New sweets, Sakura Sweets, Jan 10, 2025')).toHaveTextContent(/^Shop/);
  });

  it('tags a notice without a shop as "Town"', async () => {
    await createNotice({ title: 'Road closure' });

    await openNotices();

    expect(getButton(/Road closure/)).toHaveTextContent(/^Town/);
  });

  it('lowers the badge and removes the dot of a notice that was read', async () => {
    await createNotices(2);
    const phone = await openNotices();

    await pressButton(phone, /Notice 1/);
    await pressButton(phone, 'Back');

    await waitFor(() => expect(getNoticesTab()).toHaveAccessibilityValue({ text: '1 unread' }));
    expect(getUnreadButtons()).toHaveLength(1);
  });

  it('raises the badge for a notice that is newer than Home', async () => {
    const phone = await renderApp({ member });
    await createNotice();

    await phone.navigate('Tabs', { screen: 'Notices' });

    await waitFor(() => expect(getNoticesTab()).toHaveAccessibilityValue({ text: '1 unread' }));
  });

  it('marks everything as read', async () => {
    await createNotices(2);
    const phone = await openNotices();

    await pressButton(phone, 'Mark all read');

    await waitFor(() => expect(getNoticesTab()).not.toHaveAccessibilityValue({ text: /unread/ }));
    expect(getUnreadButtons()).toEqual([]);
  });

  it('confirms that everything is marked as read', async () => {
    await createNotices(1);
    const phone = await openNotices();

    await pressButton(phone, 'Mark all read');

    expect(await screen.findByText('All notices are marked as read')).toBeOnTheScreen();
  });

  it('filters by sender', async () => {
    await createNotice({ title: 'Road closure' });
    await createNotice({ title: 'New sweets', shopId: (await createShop()).id });
    const phone = await openNotices();

    await pressButton(phone, 'From shops');

    expect(getListedTitles()).toEqual(['New sweets']);
  });

  it('loads the next page when the end of the first is in view', async () => {
    await createNotices(21);

    await openNotices();

    expect(await screen.findByText('Notice 1')).toBeOnTheScreen();
    expect(network.getCallCount('listNotices')).toBe(2);
  });

  it('says when there are no notices', async () => {
    await openNotices();

    expect(
      screen.getByText('News from the town and its shops will appear here.'),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    await createNotices(1);
    network.dropRequest('listNotices', { times: 1 });
    const phone = await openNotices();

    await pressButton(phone, 'Retry');

    expect(await screen.findByTestId('notice-title')).toHaveTextContent('Notice 1');
  });
});

describe('a notice', () => {
  const IMAGE_URL = 'https://example.jp/flyer.png';

  it('shows its body as plain text, and its image', async () => {
    await openNotice(await createNotice({ body: '<b>Open</b> %{today}', imageUrl: IMAGE_URL }));

    expect(screen.getByText('<b>Open</b> %{today}')).toBeOnTheScreen();
    expect(screen.getByLabelText("The notice's picture")).toBeOnTheScreen();
  });

  it('says when its image cannot be loaded', async () => {
    await openNotice(await createNotice({ imageUrl: IMAGE_URL }));

    fireEvent(screen.getByLabelText("The notice's picture"), 'error', {
      nativeEvent: { error: 'status=404' },
    });

    expect(screen.getByText('The picture could not be shown.')).toBeOnTheScreen();
  });

  it("shows its event's date, venue and reward", async () => {
    const event = await createEvent({
      startsAt: '2027-04-04T09:30:00+09:00',
      venue: 'Riverside Park',
      rewardPoints: 1_500,
    });

    await openNotice(
      await callAsTown('POST', `/v1/events/${event.id}/notice`, { body: 'Join us.' }),
    );

    expect(screen.getByText('Sun, Apr 4, 2027 9:30')).toBeOnTheScreen();
    expect(screen.getByText('Riverside Park')).toBeOnTheScreen();
    expect(screen.getByText('1,500 P')).toBeOnTheScreen();
  });

  it('leads to its shop', async () => {
    const shop = await createShop({ name: 'Sakura Sweets', address: '1-2 Honmachi' });
    const phone = await openNotice(await createNotice({ shopId: shop.id }));

    await pressButton(phone, 'Sakura Sweets');

    expect(screen.getByText('1-2 Honmachi')).toBeOnTheScreen();
  });

  it.each(['unknown', '../users'])('is not found for noticeId=%s', async (id) => {
    await openNotice({ id });

    expect(await screen.findByText('Notice not found')).toBeOnTheScreen();
  });
});

describe("a shop's page", () => {
  let shop;

  beforeEach(async () => {
    shop = await createShop();
    await createNotices(4, { shopId: shop.id });
  });

  it("shows that shop's three newest notices", async () => {
    await createNotice({ title: 'Notice 9' });

    await openRoute('ShopDetail', { shopId: shop.id });

    await screen.findByText('Notice 4');
    expect(getNumberedTitles()).toEqual(['Notice 4', 'Notice 3', 'Notice 2']);
  });

  it('shows older notices on request', async () => {
    const phone = await openRoute('ShopDetail', { shopId: shop.id });

    await pressButton(phone, 'Show more');

    expect(screen.getByText('Notice 1')).toBeOnTheScreen();
  });

  it('loads its notices on Retry after an error', async () => {
    network.dropRequest('listNotices', { times: 1 });
    const phone = await openRoute('ShopDetail', { shopId: shop.id });

    await pressButton(phone, 'Retry');

    expect(await screen.findByText('Notice 4')).toBeOnTheScreen();
  });

  it('announces to screen readers that its notices could not be loaded', async () => {
    network.respondWithStatus('listNotices', 503);

    await openRoute('ShopDetail', { shopId: shop.id });

    await screen.findByRole('button', { name: 'Retry' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Try again later');
  });
});
