export const MERGE_MARKERS = {
  theirs: '**▼ Their version**',
  ours: '**▼ Your version**',
  end: '**▲ End of both versions**',
};

function countCommonPrefix(firstLines, secondLines) {
  const index = firstLines.findIndex((line, lineIndex) => line !== secondLines[lineIndex]);
  return index >= 0 ? index : firstLines.length;
}

/** Returns the one edit that turns `sourceLines` into `targetLines`: `lines` replace [start, end). */
function findEdit(sourceLines, targetLines) {
  const start = countCommonPrefix(sourceLines, targetLines);
  const suffixLength = countCommonPrefix(
    sourceLines.slice(start).reverse(),
    targetLines.slice(start).reverse(),
  );
  return {
    start,
    end: sourceLines.length - suffixLength,
    lines: targetLines.slice(start, targetLines.length - suffixLength),
  };
}

function applyEdit(sourceLines, { start, end, lines }) {
  return [...sourceLines.slice(0, start), ...lines, ...sourceLines.slice(end)];
}

function keepBothVersions(theirLines, ourLines) {
  const edit = findEdit(theirLines, ourLines);
  const bothVersions = [
    MERGE_MARKERS.theirs,
    theirLines.slice(edit.start, edit.end).join('\n'),
    MERGE_MARKERS.ours,
    edit.lines.join('\n'),
    MERGE_MARKERS.end,
  ].join('\n\n');
  return applyEdit(theirLines, { ...edit, lines: ['', bothVersions, ''] })
    .join('\n')
    .trim();
}

/** Returns whether saving `ours` would overwrite a different edit of `base`. */
export function hasMergeConflict({ base, theirs, ours }) {
  return theirs !== base && ours !== base && ours !== theirs;
}

/**
 * Combines two different edits of `base`. Edits to separate ranges of lines are both applied.
 * Otherwise `hasOverlap` is true, and `text` holds both versions of the range between MERGE_MARKERS.
 */
export function mergeDocBodies({ base, theirs, ours }) {
  const [baseLines, theirLines, ourLines] = [base, theirs, ours].map((text) => text.split('\n'));
  const [upperEdit, lowerEdit] = [
    findEdit(baseLines, theirLines),
    findEdit(baseLines, ourLines),
  ].sort((first, second) => first.start - second.start);

  if (upperEdit.end > lowerEdit.start) {
    return { text: keepBothVersions(theirLines, ourLines), hasOverlap: true };
  }
  // The lower edit goes first, which keeps the indexes of the upper one valid.
  const mergedLines = applyEdit(applyEdit(baseLines, lowerEdit), upperEdit);
  return { text: mergedLines.join('\n'), hasOverlap: false };
}
