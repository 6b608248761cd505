import { docType, formatCopyTitle } from './doc.js';

test('accepts a body of 200,000 characters', () => {
  expect(docType.schema.isValidSync({ title: 'Spec', body: 'a'.repeat(200_000) })).toBe(true);
});

test('shortens the longest title to make room for the copy suffix', () => {
  expect(formatCopyTitle('a'.repeat(200))).toBe(`${'a'.repeat(192)}… (copy)`);
});
