import { StyleSheet } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import Columns from '../common/Columns.js';
import RunSteps from './RunSteps.js';
import RunSummaryCard from './RunSummaryCard.js';

/** A run's summary and steps, side by side across a whole tablet. `children` go below the summary. */
export default function RunCards({ run, children }) {
  const { isTablet } = useLayoutClass();
  const { pane } = useScreenFrame();

  if (isTablet && pane === 'single' && run.steps.length > 0) {
    return (
      <>
        <Columns>
          <RunSummaryCard run={run} style={styles.summary} />
          <RunSteps steps={run.steps} />
        </Columns>
        {children}
      </>
    );
  }
  return (
    <>
      <RunSummaryCard run={run} />
      {children}
      <RunSteps steps={run.steps} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 } });
