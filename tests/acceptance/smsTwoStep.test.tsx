import { screen } from '@testing-library/react-native';

import { getLatestSmsCode } from '@dev/client/sms';

import { submitCode } from '../support/app/accountActions';
import { getHomeBalance } from '../support/app/screenActions';
import { submitSignIn } from '../support/app/signInActions';
import { createTwoStepMember, createWrongCode } from '../support/builders/account';
import { renderApp } from '../support/renderApp';

test('check 11: with SMS two-step on, sign-in asks for a code and refuses a wrong one', async () => {
  const member = await createTwoStepMember({ points: 120 });
  const phone = await renderApp();
  await submitSignIn(phone, member);
  await phone.waitForRoute('SignInCode');
  const code = await getLatestSmsCode();

  await submitCode(phone, createWrongCode(code));

  expect(await screen.findByText('The code is not correct. Tries left: 4.')).toBeOnTheScreen();
  expect(phone.getRouteName()).toBe('SignInCode');
  await submitCode(phone, code);
  await phone.waitForRoute('Home');
  expect(getHomeBalance()).toHaveAccessibleName('120 P');
});
