import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

const RECOVERED_IMAGE = {
  uri: 'data:image/jpeg;base64,AAAA',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  width: 4,
  height: 3,
};

it('returns a photo to its chat after Android destroys the activity behind the camera', async () => {
  const { session, api } = await createSession('luca.bassi@cinque.test');
  const [team] = await api.get('/me/teams');
  const imagePicker = {
    requestPermission: async () => true,
    pickImages: jest.fn(() => new Promise(() => undefined)),
    recoverImages: async () => [RECOVERED_IMAGE],
    clearCache: jest.fn(),
  };
  await renderApp({ session, path: `/teams/${team.id}?tab=chat`, adapters: { imagePicker } });
  await userEvent.press(await screen.findByRole('button', { name: 'Send a photo' }));
  await userEvent.press(await screen.findByText('Take a photo'));
  await waitFor(() => expect(imagePicker.pickImages).toHaveBeenCalled());

  screen.unmount();
  await renderApp({ session, adapters: { imagePicker } });

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});
