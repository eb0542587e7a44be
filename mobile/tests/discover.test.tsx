import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { useDiscoverStore } from '../store/discoverStore';
import { createSession, renderApp } from './support/renderApp';

async function renderDiscover(adapters) {
  useDiscoverStore.setState({}, true);
  const { session } = await createSession('marco.rossi@cinque.test');
  await renderApp({ path: '/discover', session, adapters });
}

it('pins the events around the position on the map', async () => {
  await renderDiscover();

  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 290 } },
  });

  expect(await screen.findAllByLabelText(/^Centro Sportivo .+, /)).not.toHaveLength(0);
});

it('filters by the sport chosen in the dropdown', async () => {
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation((callback) => callback(16, 120, 130, 44));
  await renderDiscover();
  await screen.findByTestId('selected-event');

  fireEvent.press(screen.getByRole('button', { name: 'Sport, All sports' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Handball' }));

  expect(await screen.findByText(/^No matches within 10/)).toBeOnTheScreen();
});

it('applies the level range chosen in the sheet', async () => {
  await renderDiscover();

  fireEvent.press(await screen.findByLabelText('Level, Any level'));
  fireEvent.press(await screen.findByLabelText('Level 2, Casual'));
  fireEvent.press(screen.getByLabelText('Level 4, Strong'));
  fireEvent.press(screen.getByText('Show matches'));

  expect(await screen.findByLabelText('Level, Level 2–4')).toBeOnTheScreen();
});

it('takes a typed city when the position is unavailable', async () => {
  await renderDiscover({ geolocation: { getPosition: async () => ({ status: 'unavailable' }) } });

  const cityField = await screen.findByLabelText('City');
  fireEvent.changeText(cityField, 'bologna');
  fireEvent(cityField, 'submitEditing');

  expect(await screen.findByText(/^Near Bologna \d+/)).toBeOnTheScreen();
});
