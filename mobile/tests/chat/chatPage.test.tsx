import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import * as messageTextModule from '../../components/chat/MessageText';
import { createTeamThread } from '../support/chat';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderThread(texts) {
  const { threadId, api, session } = await createTeamThread();
  const postMessage = (text) => api.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), text });
  for (const text of texts) {
    await postMessage(text);
  }
  await renderApp({ session, path: `/teams/${threadId}?tab=chat` });
  await screen.findByText(texts[0]);
  return { postMessage };
}

it('shows a sent message before the server answers, then confirms it', async () => {
  await renderThread(['Welcome']);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Book at example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(screen.getByText('Book at example.com')).toBeOnTheScreen();
});

it('asks to delete for everyone a message that was confirmed while its menu was open', async () => {
  await renderThread(['Welcome']);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Wrong chat');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent(screen.getByText('Wrong chat'), 'longPress');
  // Only the menu of a confirmed message has a date and time.
  await screen.findByText(/, \d\d:\d\d$/);

  fireEvent.press(screen.getByText('Delete message'));

  expect(await screen.findByText('Delete for everyone?')).toBeOnTheScreen();
});

it('copies the text of a message', async () => {
  await renderThread(['Gate code 4821']);

  fireEvent(screen.getByText('Gate code 4821'), 'longPress');
  fireEvent.press(await screen.findByText('Copy text'));

  expect(setStringAsync).toHaveBeenCalledWith('Gate code 4821');
});

it('opens a web link with a lower-case scheme and without the punctuation after it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await renderThread(['Https://example.com/Pitch2, tonight']);

  fireEvent.press(screen.getByText('Https://example.com/Pitch2'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/Pitch2');
});

it('opens an invite link inside the app', async () => {
  const { threadId: teamId, api } = await createTeamThread();
  const invite = await api.get(`/teams/${teamId}/invite`);
  const inviteUrl = `${process.env.TEST_API_URL}/join/${invite.code}`;
  await renderThread([inviteUrl]);

  fireEvent.press(screen.getByText(inviteUrl));

  expect(await screen.findByText('Request to join')).toBeOnTheScreen();
});

it('renders only a new message and the one whose group it extends', async () => {
  const textSpy = jest.spyOn(messageTextModule, 'MessageText');
  const { postMessage } = await renderThread(['First', 'Second', 'Third']);
  textSpy.mockClear();

  await postMessage('Fourth');
  await screen.findByText('Fourth');

  expect(new Set(textSpy.mock.calls.map(([{ text }]) => text))).toEqual(new Set(['Third', 'Fourth']));
});
