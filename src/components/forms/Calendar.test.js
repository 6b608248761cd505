import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Calendar from './Calendar.js';

async function renderCalendar(props) {
  const onSelect = jest.fn();
  render(<Calendar value="2027-01-22" currentDate="2027-01-09" onSelect={onSelect} {...props} />);
  await screen.findByRole('button', { name: 'Next month' });
  return onSelect;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('pressing a day selects its date', async () => {
  const onSelect = await renderCalendar();

  fireEvent.press(getButton('Sunday, January 31, 2027'));

  expect(onSelect.mock.calls).toEqual([['2027-01-31']]);
});

test('only the value is marked as selected', async () => {
  await renderCalendar();

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Friday, January 22, 2027',
  );
});

test('the current date is named as today', async () => {
  await renderCalendar();

  expect(getButton(/^Today/)).toHaveAccessibleName('Today, Saturday, January 9, 2027');
});

test.each([
  ['the month of the value', { value: '2027-06-15' }, 'June'],
  ['the current month without a value', { value: null }, 'January'],
  ['the month of a minDate after the value', { minDate: '2027-03-10' }, 'March'],
])('opens on %s', async (description, props, expectedMonth) => {
  await renderCalendar(props);

  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

test.each([
  ['Previous month', 'Tuesday, December 15, 2026'],
  ['Next month', 'Monday, February 15, 2027'],
  ['Previous year', 'Thursday, January 15, 2026'],
  ['Next year', 'Saturday, January 15, 2028'],
])('%s shows %s', async (buttonName, expectedDay) => {
  await renderCalendar();

  fireEvent.press(getButton(buttonName));

  expect(getButton(expectedDay)).toBeOnTheScreen();
});

test('a step announces the new month', async () => {
  await renderCalendar();

  fireEvent.press(getButton('Next month'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2027');
});

test('only the days from minDate to maxDate are enabled', async () => {
  await renderCalendar({ minDate: '2027-01-21', maxDate: '2027-01-23' });

  const enabledDays = screen.getAllByRole('button', { name: /day, /, disabled: false });

  expect(enabledDays.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Thursday, January 21, 2027',
    'Friday, January 22, 2027',
    'Saturday, January 23, 2027',
  ]);
});

test.each([
  ['Previous month', { minDate: '2027-01-05' }],
  ['Next month', { maxDate: '2027-01-25' }],
])('%s is disabled at the end of the range', async (buttonName, props) => {
  await renderCalendar(props);

  expect(getButton(buttonName)).toBeDisabled();
});

test('Next year stops at the month of maxDate', async () => {
  await renderCalendar({ maxDate: '2027-04-10' });

  fireEvent.press(getButton('Next year'));

  expect(getButton('Saturday, April 10, 2027')).toBeEnabled();
});
