import { useState } from 'react';
import {
  encodeMentions,
  filterMentionCandidates,
  findMentionQuery,
} from '../../domain/mentions.js';

function listSuggestions(mentionQuery, { members, selectedPeople }) {
  if (!mentionQuery) return [];
  const isComplete = selectedPeople.some(
    ({ displayName }) => mentionQuery.query === `${displayName} `,
  );
  return isComplete ? [] : filterMentionCandidates(members, mentionQuery.query);
}

/**
 * Edits a `draft` of `{ text, selectedPeople }`, whose text shows a mention as `@Display Name`.
 * Returns the `body` to store, the `suggestions` at the caret, and the input's handlers.
 */
export function useMentionInput({ draft: { text, selectedPeople }, members, onChange }) {
  const [selectionEnd, setSelectionEnd] = useState(null);
  const caretIndex = Math.min(selectionEnd ?? text.length, text.length);
  const mentionQuery = findMentionQuery(text, caretIndex);
  const suggestions = listSuggestions(mentionQuery, { members, selectedPeople });

  function handleChangeText(nextText) {
    onChange({
      text: nextText,
      selectedPeople: selectedPeople.filter(({ displayName }) =>
        nextText.includes(`@${displayName}`),
      ),
    });
  }

  /** Replaces the mention being typed, or else inserts one at the caret. */
  function insertMention({ userId, displayName }) {
    const textBefore =
      suggestions.length > 0
        ? text.slice(0, mentionQuery.startIndex)
        : text.slice(0, caretIndex).replace(/\S$/, '$& ');
    const textToCaret = `${textBefore}@${displayName} `;
    setSelectionEnd(textToCaret.length);
    onChange({
      text: textToCaret + text.slice(caretIndex).replace(/^ /, ''),
      selectedPeople: [...selectedPeople, { userId, displayName }],
    });
  }

  return {
    body: encodeMentions(text.trim(), { members, selectedPeople }),
    suggestions,
    insertMention,
    handleChangeText,
    handleSelectionChange: ({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end),
  };
}
