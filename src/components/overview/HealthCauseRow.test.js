import { NavigationContext } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { calculateHealth } from '../../../domain/health.js';
import { createEmptySummary } from '../../../domain/summary.js';
import HealthCauseRow from './HealthCauseRow.js';

test('a failing pipeline opens its own runs', async () => {
  const navigate = jest.fn();
  const { causes } = calculateHealth({
    project: { startDate: '2027-01-01', endDate: '2027-04-10', budgetTotalMinor: 1_000_000 },
    summary: {
      ...createEmptySummary(),
      pipelines: { 'pipeline-1': { name: 'web', isFailing: true } },
      defaultPipelineId: 'pipeline-1',
    },
    currentDate: '2027-02-19',
  });
  render(
    <NavigationContext value={{ navigate }}>
      <HealthCauseRow cause={causes[0]} />
    </NavigationContext>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'web is failing' }));

  expect(navigate).toHaveBeenCalledWith('PipelineRuns', { pipelineId: 'pipeline-1' });
});
