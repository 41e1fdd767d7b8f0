import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './screenActions';

function fillLogin({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

export async function submitSignIn(phone, login) {
  fillLogin(login);
  await pressButton(phone, 'Sign in');
}

export async function submitSignUp(phone, login) {
  await pressButton(phone, 'Create an account');
  fillLogin(login);
  await pressButton(phone, 'Create account');
}
