import { fireEvent, screen } from '@testing-library/react-native';

import { createSession, renderApp } from './support/renderApp';

beforeEach(async () => {
  const { session } = await createSession('marco.rossi@cinque.test');
  await renderApp({ session });
});

it("opens the host's sheets of the weekly match", async () => {
  fireEvent.press((await screen.findAllByText(/^The weekly five/))[0]);

  fireEvent.press(await screen.findByText('Who paid'));
  expect(await screen.findByText('€0 of €70 collected')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Close'));

  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Edit match'));
  expect(await screen.findByDisplayValue('The weekly five')).toBeOnTheScreen();
});

it('starts a correction from the saved score', async () => {
  fireEvent.press(await screen.findByText('Won 6–4'));

  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Correct the score'));

  expect(await screen.findByLabelText('Whites')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Bibs')).toHaveDisplayValue('4');
});
