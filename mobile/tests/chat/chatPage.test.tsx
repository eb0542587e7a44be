import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as messageTextModule from '../../components/chat/MessageText';
import { createTeamThread } from '../support/chat';
import { renderApp } from '../support/renderApp';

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

it('renders only a new message and the one whose group it extends', async () => {
  const textSpy = jest.spyOn(messageTextModule, 'MessageText');
  const { postMessage } = await renderThread(['First', 'Second', 'Third']);
  textSpy.mockClear();

  await postMessage('Fourth');
  await screen.findByText('Fourth');

  expect(new Set(textSpy.mock.calls.map(([{ text }]) => text))).toEqual(new Set(['Third', 'Fourth']));
});
