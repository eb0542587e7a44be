import { fireEvent, screen } from '@testing-library/react-native';

import { generateEmail, readSignInCode, renderApp } from './support/renderApp';

it('takes a new user from Sign-in through Profile setup to Home', async () => {
  const email = generateEmail();
  await renderApp();

  fireEvent.changeText(await screen.findByLabelText('Your email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  const [firstCell] = await screen.findAllByLabelText('Code digit');
  fireEvent.changeText(firstCell, await readSignInCode(email));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Anna Verdi');
  fireEvent.press(screen.getByRole('button', { name: "Let's play" }));

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});
