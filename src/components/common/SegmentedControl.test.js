import { render, screen } from '@testing-library/react-native';
import SegmentedControl from './SegmentedControl.js';

const OPTIONS = [
  { value: 'burndown', label: 'Burndown' },
  { value: 'velocity', label: 'Velocity' },
];

test('VoiceOver gets the role and position of a tab as its value', () => {
  render(<SegmentedControl options={OPTIONS} value="burndown" onChange={() => {}} />);

  expect(screen.getByRole('tab', { name: 'Burndown' })).toHaveAccessibilityValue({
    text: 'tab, 1 of 2',
  });
});
