import { isolateTextParts } from './textDirection.js';

test('a left-to-right mark ends a right-to-left part', () => {
  expect(isolateTextParts('Ana כהן · 2h ago')).toBe('Ana כהן\u200e · 2h ago');
});

test('left-to-right text is unchanged', () => {
  expect(isolateTextParts('Ana · 2h ago')).toBe('Ana · 2h ago');
});
