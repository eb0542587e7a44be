import { fireEvent, screen } from '@testing-library/react-native';

import { generateEmail, readSignInCode, renderApp } from './support/renderApp';

it('takes a new user from Sign-in through Profile setup and Create match to Match detail', async () => {
  const email = generateEmail();
  await renderApp();

  fireEvent.changeText(await screen.findByLabelText('Your email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  const [firstCell] = await screen.findAllByLabelText('Code digit');
  fireEvent.changeText(firstCell, await readSignInCode(email));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Anna Verdi');
  fireEvent.press(screen.getByRole('button', { name: "Let's play" }));

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Create a match' }));
  fireEvent.press(await screen.findByLabelText('Pitch, Choose a pitch'));
  fireEvent.changeText(await screen.findByLabelText('Search by name or street'), 'Pontelungo');
  fireEvent.press(await screen.findByText('Centro Sportivo Pontelungo'));
  fireEvent.press(await screen.findByLabelText('Create match'));

  expect(await screen.findByText(/^[A-Z2-9]{6}$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Anna Verdi, Whites')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share invite')).toBeOnTheScreen();
});
