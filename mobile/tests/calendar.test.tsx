import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { createSession, renderApp } from './support/renderApp';

async function pressSubscribe() {
  const { session } = await createSession('giulia.ferri@cinque.test');
  await renderApp({ session, path: '/settings/calendar' });
  await userEvent.press(await screen.findByLabelText('Add to my calendar'));
}

it('hands the feed to the calendar app as a subscription', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  await pressSubscribe();

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^webcal:\/\/.+\.ics$/)));
});

it('suggests copying the link if no app opens it', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity handles the intent'));

  await pressSubscribe();

  await waitFor(() =>
    expect(Snackbar.show).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringContaining('Copy the link') }),
    ),
  );
});
