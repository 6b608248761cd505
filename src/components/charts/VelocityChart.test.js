import { render, screen } from '@testing-library/react-native';
import VelocityChart from './VelocityChart.js';

const CLOSED_SPRINTS = [
  { id: 'b', name: 'Sprint 2', closedDate: '2027-03-28', completedPoints: 30, committedPoints: 28 },
  { id: 'a', name: 'Sprint 1', closedDate: '2027-03-14', completedPoints: 20, committedPoints: 25 },
];

function renderChart() {
  render(<VelocityChart closedSprints={CLOSED_SPRINTS} />);
  return screen.findByRole('adjustable');
}

test('has a spoken summary', async () => {
  expect(await renderChart()).toHaveAccessibleName(
    'Velocity: 25 points on average over 2 closed sprints.',
  );
});

test('a screen reader starts on the latest sprint', async () => {
  expect(await renderChart()).toHaveAccessibilityValue({ text: 'Sprint 2: 30 done, 28 committed' });
});
