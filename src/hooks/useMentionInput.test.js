import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useMentionInput } from './useMentionInput.js';

const ZOE = { userId: 'zoe', displayName: 'Zoé Test' };
const ZOE_TWO = { userId: 'zoe2', displayName: 'Zoé Test-Two' };

function renderInput(text) {
  return renderHook(() => {
    const [draft, setDraft] = useState({ text, selectedPeople: [] });
    return useMentionInput({ draft, members: [ZOE, ZOE_TWO], onChange: setDraft });
  }).result;
}

test('a selection replaces the query at the caret and keeps the text after it', () => {
  const input = renderInput('Ask @zo about it');
  act(() => input.current.handleSelectionChange({ nativeEvent: { selection: { end: 7 } } }));

  act(() => input.current.insertMention(ZOE));

  expect(input.current.body).toBe('Ask <@zoe> about it');
});

test('a selection keeps an earlier mention and the text after that', () => {
  const input = renderInput('@Zoé Test and');

  act(() => input.current.insertMention(ZOE_TWO));

  expect(input.current.body).toBe('<@zoe> and <@zoe2>');
});

test('a selection closes the suggestions, although a longer name still matches', () => {
  const input = renderInput('@zo');

  act(() => input.current.insertMention(ZOE));

  expect(input.current.suggestions).toEqual([]);
});
