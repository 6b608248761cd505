import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { calculateBurndown } from '../../../domain/burndown.js';
import BurndownChart from './BurndownChart.js';

const sprint = {
  startDate: '2027-03-01',
  endDate: '2027-03-05',
  committedPoints: 20,
  doneDeltas: { '2027-03-02': 8 },
  scopeDeltas: { '2027-03-03': 5 },
};

async function renderChart(currentDate = '2027-03-03') {
  render(<BurndownChart burndown={calculateBurndown(sprint, currentDate)} />);
  const chart = screen.getByRole('adjustable');
  await act(async () => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } }));
  return chart;
}

function firePanEvent(handlerName, event) {
  act(() => getByGestureTestId('chart-pan').handlers[handlerName](event));
}

test('has a spoken summary', async () => {
  expect(await renderChart()).toHaveAccessibleName(
    'Burndown: 17 of 25 points remaining. 7 above the ideal line.',
  );
});

test('a screen reader starts on today', async () => {
  expect(await renderChart()).toHaveAccessibilityValue({
    text: 'Wed, Mar 3: 17 remaining, ideal 10, +5 scope',
  });
});

test('the decrement action steps to the previous day', async () => {
  const chart = await renderChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Tue, Mar 2: 12 remaining, ideal 15' });
});

test('the increment action stops on the last day', async () => {
  const chart = await renderChart('2027-03-05');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Fri, Mar 5: 17 remaining, ideal 0' });
});

test('shows the day nearest to a finger', async () => {
  await renderChart();

  firePanEvent('onBegin', { x: 110 });

  expect(screen.getByText('Tue, Mar 2: 12 remaining, ideal 15')).toBeOnTheScreen();
});

test('hides the value when the finger lifts', async () => {
  await renderChart();
  firePanEvent('onBegin', { x: 110 });

  firePanEvent('onFinalize');

  expect(screen.queryByText(/remaining/)).not.toBeOnTheScreen();
});
