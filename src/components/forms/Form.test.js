import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { object, string } from 'yup';
import { AppError } from '../../../domain/errors.js';
import Form from './Form.js';
import FormError from './FormError.js';
import SubmitButton from './SubmitButton.js';
import TextField from './TextField.js';

const SCHEMA = object({
  title: string().trim().required('Enter a title.'),
  note: string().required('Enter a note.'),
});
const VALID_VALUES = { title: 'Beta', note: 'Soon' };

function renderForm(initialValues, onSubmit = () => {}) {
  render(
    <Form schema={SCHEMA} initialValues={initialValues} onSubmit={onSubmit}>
      <TextField name="title" label="Title" />
      <TextField name="note" label="Note" isWrapping />
      <FormError />
      <SubmitButton label="Save" />
    </Form>,
  );
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

function throwOfflineError() {
  throw new AppError('offline', 'operation requires a connection');
}

beforeEach(() => jest.clearAllMocks());

test('onSubmit receives the values as the schema casts them', async () => {
  const onSubmit = jest.fn();
  renderForm({ title: ' Beta ', note: 'Soon' }, onSubmit);

  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith({ title: 'Beta', note: 'Soon' }, expect.anything());
});

test('several field errors are announced as one message', async () => {
  renderForm({ title: '', note: '' });

  await pressSave();

  expect(listAnnouncements()).toEqual(['Enter a title. Enter a note.']);
});

test('an unchanged error is announced again on the next submit', async () => {
  renderForm({ title: '', note: 'Soon' });

  await pressSave();
  await pressSave();

  expect(listAnnouncements()).toEqual(['Enter a title.', 'Enter a title.']);
});

test('an invalid input has its error as its accessibility hint', async () => {
  renderForm({ title: '', note: 'Soon' });

  await pressSave();

  expect(screen.getByLabelText('Title')).toHaveProp('accessibilityHint', 'Enter a title.');
});

test('a wrapping field replaces a pasted line break with a space', async () => {
  renderForm(VALID_VALUES);

  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'After\r\nlaunch'));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('After launch');
});

test('a failed submit is announced', async () => {
  renderForm(VALID_VALUES, throwOfflineError);

  await pressSave();

  expect(listAnnouncements()).toEqual(["You're offline"]);
});

test('a failed submit keeps the typed text', async () => {
  renderForm(VALID_VALUES, throwOfflineError);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Launch'));

  await pressSave();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
});
