import { screen, within } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../src/theme/colors.js';
import { fillField, pressButton, pressControl, renderApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';

test('spending 6,000 of 10,000 by day 50 of 100 turns the budget card red at 12,000', async () => {
  const { manager } = await createTestProject();
  renderApp(manager);

  await pressButton(/^Budget: /);
  await pressButton('Add spend');
  await fillField('Amount', '6,000');
  await pressButton(/^Category/);
  await pressControl('radio', 'Contractors');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Budget' });
  await pressButton('Back');

  const card = await screen.findByRole('button', {
    name: 'Budget: $6,000 of $10,000 spent. Forecast $12,000. Over budget',
  });
  expect(within(card).getByText('Forecast $12,000')).toHaveStyle({
    color: LIGHT_COLORS.dangerText,
  });
});
