import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { number, object } from 'yup';
import { ServicesContext } from '../../hooks/useServices.js';
import Form from './Form.js';
import MoneyField from './MoneyField.js';
import SubmitButton from './SubmitButton.js';

const SCHEMA = object({ amountMinor: number().typeError('Enter an amount.') });

function renderForm({ locale = 'en-US', amountMinor = 12_000_000, onSubmit, ...fieldProps } = {}) {
  render(
    <ServicesContext value={{ locale }}>
      <Form schema={SCHEMA} initialValues={{ amountMinor }} onSubmit={onSubmit}>
        <MoneyField name="amountMinor" label="Amount" currency="USD" {...fieldProps} />
        <SubmitButton label="Save" />
      </Form>
    </ServicesContext>,
  );
}

function getInput() {
  return screen.getByLabelText('Amount');
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

function fireInputEvent(eventName, ...eventArguments) {
  return act(async () => fireEvent(getInput(), eventName, ...eventArguments));
}

test.each([
  ['en-US', 'USD', 1_200_000],
  ['de-DE', 'EUR', 1_200_000],
  ['ja-JP', 'JPY', 1200],
])('four backspaces keep the remaining digits in %s', async (locale, currency, expectedMinor) => {
  const onSubmit = jest.fn();
  renderForm({ locale, currency, amountMinor: 12_000_000, onSubmit });

  await fireInputEvent('focus');
  await fireInputEvent('changeText', getInput().props.value.slice(0, -4));
  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith({ amountMinor: expectedMinor }, expect.anything());
});

test('a third decimal digit is a field error', async () => {
  renderForm({ amountMinor: 1250, onSubmit: jest.fn() });

  await fireInputEvent('focus');
  await fireInputEvent('changeText', '12.500');
  await pressSave();

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

test.each([
  ['12000', '12,000.00'],
  ['120,00', '120.00'],
  ['1,2,3', '1,2,3'],
  ['', ''],
])('the typed text %j is displayed as %j after blur', async (typedText, expectedText) => {
  renderForm();

  await fireInputEvent('focus');
  await fireInputEvent('changeText', typedText);
  await fireInputEvent('blur');

  expect(getInput()).toHaveDisplayValue(expectedText);
});

test('isSignHidden displays the absolute value', async () => {
  renderForm({ amountMinor: -640_000, isSignHidden: true });

  await fireInputEvent('focus');

  expect(getInput()).toHaveDisplayValue('6400.00');
});
