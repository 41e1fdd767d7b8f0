import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, getHomeBalance, pressButton } from '../support/app/screenActions';
import { createMember } from '../support/builders/members';
import { createSurvey } from '../support/builders/surveys';
import { renderApp } from '../support/renderApp';

test('check 8: a survey with a 10 P reward raises the points by 10 and is read-only when reopened', async () => {
  await createSurvey({ title: 'Shopping Survey', rewardPoints: 10 });
  const phone = await renderApp({ member: await createMember({ points: 500 }) });
  await pressButton(phone, 'Surveys');
  await pressButton(phone, /Shopping Survey/);

  fireEvent.press(screen.getByRole('radio', { name: 'By bus' }));
  fireEvent.changeText(screen.getByLabelText('Anything else?'), 'More benches');
  await pressButton(phone, 'Submit');
  await phone.restart();

  expect(getHomeBalance()).toHaveAccessibleName('510 P');
  await pressButton(phone, 'Surveys');
  expect(getButton(/Shopping Survey/)).toHaveTextContent(/Answered/);
  await pressButton(phone, /Shopping Survey/);
  expect(screen.getByText('By bus')).toBeOnTheScreen();
  expect(screen.getByText('More benches')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByLabelText('Anything else?')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});
