import { screen, waitFor } from '@testing-library/react-native';

import { enterAmount, openAmountForm, payAmount } from '../support/app/payActions';
import { getButton, getHomeBalance, pressButton } from '../support/app/screenActions';
import { submitSignIn, submitSignUp } from '../support/app/signInActions';
import { createMember } from '../support/builders/members';
import { createLogin } from '../support/builders/operators';
import { renderApp } from '../support/renderApp';

test('check 1: a new member has 0 P, 0 keys, no notices and no history', async () => {
  const phone = await renderApp();

  await submitSignUp(phone, createLogin());

  await phone.waitForRoute('Home');
  expect(getHomeBalance()).toHaveAccessibleName('0 P');
  expect(screen.getByLabelText('0 keys')).toBeOnTheScreen();
  await pressButton(phone, 'History');
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  await pressButton(phone, 'Back');
  await phone.navigate('Tabs', { screen: 'Notices' });
  expect(screen.getByText('No notices yet')).toBeOnTheScreen();
});

test('check 2: paying 300 of 500 P shows a ticking complete screen and leaves 200 P', async () => {
  const { phone } = await openAmountForm({ points: 500 });

  await payAmount(phone, 300);

  expect(await screen.findByText('Payment complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('300 P')).toBeOnTheScreen();
  const firstTime = screen.getByTestId('live-clock').props.children;
  expect(firstTime).toMatch(/^\d{1,2}:\d\d:\d\d$/);
  await waitFor(() => expect(screen.getByTestId('live-clock')).not.toHaveTextContent(firstTime));
  await pressButton(phone, 'Done');
  expect(getHomeBalance()).toHaveAccessibleName('200 P');
});

test('check 3: 250 of 200 P disables Confirm with "Not enough points."', async () => {
  await openAmountForm({ points: 200 });

  enterAmount(250);

  expect(await screen.findByText('Not enough points.')).toBeOnTheScreen();
  expect(getButton('Confirm')).toBeDisabled();
});

test('check 10: signing in on a second phone shows the same 120 P', async () => {
  const member = await createMember({ points: 120 });
  await renderApp({ member });
  expect(getHomeBalance()).toHaveAccessibleName('120 P');

  const secondPhone = await renderApp();
  await submitSignIn(secondPhone, member);

  await secondPhone.waitForRoute('Home');
  expect(getHomeBalance()).toHaveAccessibleName('120 P');
});
