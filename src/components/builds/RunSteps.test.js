import { render, screen, userEvent } from '@testing-library/react-native';
import RunSteps from './RunSteps.js';

const STEPS = Array.from({ length: 8 }, (_, index) => ({
  name: `Step ${index + 1}`,
  status: index === 5 ? 'failed' : 'passed',
  seconds: 5,
}));

test('a long list opens around its failed step', () => {
  render(<RunSteps steps={STEPS} />);

  expect(screen.getAllByText(/^Step/).map((text) => text.props.children)).toEqual([
    'Step 5',
    'Step 6',
    'Step 7',
  ]);
});

test('a long list expands to every step', async () => {
  render(<RunSteps steps={STEPS} />);

  await userEvent.press(screen.getByRole('button', { name: 'Show all 8 steps' }));

  expect(screen.getAllByText(/^Step/)).toHaveLength(8);
});
