import { useServices } from '../../hooks/useServices.js';
import { describeReport } from '../../utils/reports/reportContent.js';
import BurndownChart from '../charts/BurndownChart.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import CardHeader from '../common/CardHeader.js';
import Columns from '../common/Columns.js';
import ProgressCard from '../overview/ProgressCard.js';
import HighlightsCard from './HighlightsCard.js';
import MetricTile from './MetricTile.js';
import ReportList from './ReportList.js';
import ReportNoteCard from './ReportNoteCard.js';

export default function ReportBody({ report, noteAuthor }) {
  const { summary, currentDate, period, burndown, note } = report;
  const { metrics, highlights, lists } = describeReport(report, useServices().locale);
  const tiles = metrics.map((metric) => <MetricTile key={metric.label} {...metric} />);

  return (
    <Columns isStackedOnPhone>
      <>
        <ProgressCard summary={summary} currentDate={currentDate} />
        <Columns>{tiles.slice(0, 2)}</Columns>
        <Columns>{tiles.slice(2)}</Columns>
        <ReportNoteCard note={note} author={noteAuthor} periodId={period.id} />
        <HighlightsCard highlights={highlights} />
      </>
      <>
        {burndown && (
          <Card>
            <CardHeader label={`Burndown · ${period.sprint.name}`} />
            <BurndownChart burndown={burndown} />
          </Card>
        )}
        {lists.map((list) => (
          <ReportList key={list.routeName} {...list} />
        ))}
        <AppText variant="caption" isCentered>
          Health, progress, spend, milestones and risks are as of today. Changes compare with the
          period before.
        </AppText>
      </>
    </Columns>
  );
}
