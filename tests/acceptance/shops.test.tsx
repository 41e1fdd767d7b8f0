import { fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '../support/app/screenActions';
import { createMember } from '../support/builders/members';
import { createShop } from '../support/builders/town';
import { renderApp } from '../support/renderApp';

test('check 12: a genre and an area leave only the matching shops in the list and on the map', async () => {
  await createShop({ name: 'Honmachi Cafe', genre: 'restaurant', area: 'Honmachi', lng: 137.89 });
  await createShop({ name: 'Honmachi Noodles', genre: 'restaurant', area: 'Honmachi', lng: 137.9 });
  await createShop({ name: 'Honmachi Books', genre: 'retail', area: 'Honmachi', lng: 137.893 });
  await createShop({ name: 'Station Diner', genre: 'restaurant', area: 'Ekimae', lng: 137.897 });
  const phone = await renderApp({ member: await createMember() });
  await phone.navigate('Tabs', { screen: 'Shops' });

  fireEvent.press(getButton('Dining'));
  fireEvent.press(getButton('Area'));
  fireEvent.press(screen.getByRole('radio', { name: 'Honmachi' }));
  await screen.findByText('2 shops in Honmachi');
  const listedNames = screen.getAllByTestId('shop-name').map((name) => name.props.children);
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  const pinnedNames = screen
    .getAllByTestId('map-marker')
    .map((pin) => pin.props.accessibilityLabel);

  expect(listedNames.sort()).toEqual(['Honmachi Cafe', 'Honmachi Noodles']);
  expect(pinnedNames.sort()).toEqual(['Honmachi Cafe', 'Honmachi Noodles']);
});
