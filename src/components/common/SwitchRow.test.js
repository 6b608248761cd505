import { render, screen, userEvent } from '@testing-library/react-native';
import SwitchRow from './SwitchRow.js';

test.each([false, true])('a press on the title inverts the value %s', async (value) => {
  const onChange = jest.fn();
  render(<SwitchRow title="Focus" value={value} onChange={onChange} />);

  await userEvent.press(screen.getByText('Focus'));

  expect(onChange.mock.calls).toEqual([[!value]]);
});

test('the row does not hide its switch from screen readers', () => {
  render(<SwitchRow title="Focus" value onChange={() => {}} />);

  expect(screen.root).toHaveProp('accessible', false);
});
