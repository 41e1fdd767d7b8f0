import { screen } from '@testing-library/react-native';

import { confirmBoxOpening, openTreasureBoxScreen } from '../support/app/questActions';
import { pressButton } from '../support/app/screenActions';
import { createMember, getWallet } from '../support/builders/members';
import { earnKeys, setNextRandomInts, setPrizes } from '../support/builders/quests';
import { network } from '../support/renderApp';

const TEN_POINTS_RANDOM_INT = 1;
const NO_PRIZE_RANDOM_INT = 99;

let member;

beforeEach(async () => {
  member = await createMember();
  await earnKeys(member, 2);
  await setPrizes([
    { points: 500, weight: 1 },
    { points: 10, weight: 9 },
    { points: 0, weight: 90 },
  ]);
  await setNextRandomInts(TEN_POINTS_RANDOM_INT, NO_PRIZE_RANDOM_INT);
});

it('shows the top prize and the odds of each prize', async () => {
  await openTreasureBoxScreen(member);

  expect(screen.getByText('Win up to 500 P!')).toBeOnTheScreen();
  const odds = screen.getAllByText(/%$/).map((text) => text.props.children);
  expect(odds).toEqual(['1%', '9%', '90%']);
});

it('says before opening that the key cannot be returned', async () => {
  const phone = await openTreasureBoxScreen(member);

  await pressButton(phone, 'Open with 1 key');

  expect(screen.getByTestId('dialog')).toHaveTextContent(/The key cannot be returned/);
  expect(network.getCallCount('openTreasureBox')).toBe(0);
});

it('opens a second box, which ends in no prize', async () => {
  const phone = await openTreasureBoxScreen(member);
  await confirmBoxOpening(phone);
  await pressButton(phone, 'Open another');

  await pressButton(phone, 'Open');

  expect(await screen.findByText('No prize')).toBeOnTheScreen();
  expect(await getWallet(member)).toEqual({ points: 10, keys: 0 });
});

it('disables the button while the box opens', async () => {
  const phone = await openTreasureBoxScreen(member);
  const heldResponse = network.holdResponse('openTreasureBox');

  await confirmBoxOpening(phone);

  expect(await screen.findByRole('button', { name: 'Opening' })).toBeDisabled();
  await heldResponse.release();
});

it('leads a member without keys to the quests', async () => {
  const phone = await openTreasureBoxScreen(await createMember());

  await pressButton(phone, 'Go to quests');

  expect(phone.getRouteName()).toBe('Quests');
});

it('cannot be opened without a prize table', async () => {
  await setPrizes([]);

  await openTreasureBoxScreen(member);

  expect(screen.getByText('Opening soon')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open with 1 key' })).toBeNull();
});

it('keeps the key and shows the new odds when they change behind the confirm', async () => {
  const phone = await openTreasureBoxScreen(member);
  await pressButton(phone, 'Open with 1 key');
  await setPrizes([{ points: 1, weight: 1 }]);
  await phone.sendToBackground();
  await phone.returnToForeground();

  await pressButton(phone, 'Open');

  expect(await screen.findByText(/The odds have changed/)).toBeOnTheScreen();
  expect(await screen.findByText('Win up to 1 P!')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(2);
});

it('shows the first draw when the response is lost', async () => {
  const phone = await openTreasureBoxScreen(member);
  network.dropResponse('openTreasureBox');

  await confirmBoxOpening(phone);

  expect(await screen.findByLabelText('You won 10 P')).toBeOnTheScreen();
  expect(await getWallet(member)).toEqual({ points: 10, keys: 1 });
});

it('shows the first draw after a restart when no response arrived', async () => {
  const phone = await openTreasureBoxScreen(member);
  network.dropResponse('openTreasureBox');
  network.dropRequest('resolvePendingRequest', { times: 1 });
  await confirmBoxOpening(phone);
  await screen.findByText('The result is not confirmed');

  await phone.restart();

  expect(await screen.findByLabelText('You won 10 P')).toBeOnTheScreen();
  expect(await getWallet(member)).toEqual({ points: 10, keys: 1 });
});

it('shows the first draw on Retry when no response arrived', async () => {
  const phone = await openTreasureBoxScreen(member);
  network.dropResponse('openTreasureBox');
  network.dropRequest('resolvePendingRequest', { times: 1 });
  await confirmBoxOpening(phone);

  await pressButton(phone, 'Retry');

  expect(await screen.findByLabelText('You won 10 P')).toBeOnTheScreen();
  expect(await getWallet(member)).toEqual({ points: 10, keys: 1 });
});

it('keeps the key when the request is lost', async () => {
  const phone = await openTreasureBoxScreen(member);
  network.dropRequest('openTreasureBox');

  await confirmBoxOpening(phone);

  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  expect((await getWallet(member)).keys).toBe(2);
});

it('offers Retry when the odds cannot be loaded', async () => {
  network.dropRequest('getTreasureBox', { times: 1 });
  const phone = await openTreasureBoxScreen(member);

  await pressButton(phone, 'Retry');

  expect(await screen.findByText('Win up to 500 P!')).toBeOnTheScreen();
});
