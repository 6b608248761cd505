import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentTime.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import Columns from '../common/Columns.js';
import ScrollContent from '../common/ScrollContent.js';
import BudgetCard from './BudgetCard.js';
import DescriptionCard from './DescriptionCard.js';
import NextMilestoneCard from './NextMilestoneCard.js';
import ProgressCard from './ProgressCard.js';
import SetupCard from './SetupCard.js';
import SignalTiles from './SignalTiles.js';
import SprintCard from './SprintCard.js';

const TABLET_CHART_HEIGHT = 270;

/** One column of compact cards on a phone; on a tablet, two columns and the full charts. */
export default function OverviewCards({ summary, activeSprint, nextMilestones }) {
  const currentDate = useCurrentDate();
  const { isTablet, hasTwoPanes } = useLayoutClass();

  if (!isTablet) {
    return (
      <ScrollContent>
        <ProgressCard summary={summary} currentDate={currentDate} />
        <SetupCard summary={summary} />
        <SignalTiles summary={summary} />
        <SprintCard sprint={activeSprint} currentDate={currentDate} />
        <BudgetCard summary={summary} currentDate={currentDate} />
        <NextMilestoneCard milestones={nextMilestones.slice(0, 1)} currentDate={currentDate} />
        <DescriptionCard />
      </ScrollContent>
    );
  }

  const chartCards = [
    <SprintCard
      key="sprint"
      sprint={activeSprint}
      currentDate={currentDate}
      chartHeight={TABLET_CHART_HEIGHT}
      style={hasTwoPanes && styles.fullHeight}
    />,
    <BudgetCard
      key="budget"
      summary={summary}
      currentDate={currentDate}
      chartHeight={TABLET_CHART_HEIGHT}
      style={hasTwoPanes && styles.fullHeight}
    />,
  ];
  return (
    <ScrollContent isWide>
      <Columns>
        <ProgressCard summary={summary} currentDate={currentDate} style={styles.fullHeight} />
        <>
          <SignalTiles summary={summary} />
          <NextMilestoneCard
            milestones={nextMilestones}
            currentDate={currentDate}
            style={styles.fullHeight}
          />
        </>
      </Columns>
      <SetupCard summary={summary} />
      {hasTwoPanes ? <Columns>{chartCards}</Columns> : chartCards}
      <DescriptionCard />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ fullHeight: { flexGrow: 1 } });
