import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestUser } from '../support/clients.js';

test('a new project is on track and has no items', async () => {
  renderApp(await createTestUser());

  await pressButton('Create a project');
  await fillField('Name', 'Checkout');
  await fillField('Budget', '10,000');
  await pressButton('Save');

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.getByText('of $10,000')).toBeOnTheScreen();
});
