import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestClient, createUniqueEmail, TEST_PASSWORD } from '../support/clients.js';

test('a new account opens on the empty dashboard', async () => {
  renderApp(createTestClient());

  await pressButton('Create account');
  await fillField('Name', 'Zoé Test');
  await fillField('E-mail', createUniqueEmail());
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Create account');

  expect(await screen.findByRole('button', { name: 'Create a project' })).toBeOnTheScreen();
});
