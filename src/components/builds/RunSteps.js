import { useState } from 'react';
import { clampNumber } from '../../../domain/numbers.js';
import RowGroup from '../common/RowGroup.js';
import TextButton from '../common/TextButton.js';
import RunStepRow from './RunStepRow.js';

const COLLAPSED_STEP_COUNT = 3;

/** Returns the steps around the first one that failed or is running. */
function selectCollapsedSteps(steps) {
  const activeIndex = steps.findIndex(({ status }) => status === 'failed' || status === 'running');
  const startIndex = clampNumber(activeIndex - 1, 0, steps.length - COLLAPSED_STEP_COUNT);
  return steps.slice(startIndex, startIndex + COLLAPSED_STEP_COUNT);
}

export default function RunSteps({ steps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes a row itself, so hiding a single step would save no space.
  const isCollapsible = steps.length > COLLAPSED_STEP_COUNT + 1;
  const shownSteps = isCollapsible && !isExpanded ? selectCollapsedSteps(steps) : steps;
  if (steps.length === 0) return null;

  return (
    <RowGroup>
      {shownSteps.map((step, index) => (
        <RunStepRow key={index} step={step} />
      ))}
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show fewer steps' : `Show all ${steps.length} steps`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
