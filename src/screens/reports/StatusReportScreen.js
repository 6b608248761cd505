import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import ScrollContent from '../../components/common/ScrollContent.js';
import SegmentedControl from '../../components/common/SegmentedControl.js';
import ReportBody from '../../components/reports/ReportBody.js';
import ReportSkeleton from '../../components/reports/ReportSkeleton.js';
import { useCurrentProject, usePermission } from '../../hooks/useCurrentProject.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useReportSharing } from '../../hooks/useReportSharing.js';
import { useRouteState } from '../../hooks/useRouteState.js';
import { useStatusReport } from '../../hooks/useStatusReport.js';
import { describePeriod } from '../../utils/reports/reportContent.js';

const PERIOD_LABELS = {
  week: 'Last 7 days',
  currentSprint: 'This sprint',
  lastSprint: 'Last sprint',
};

export default function StatusReportScreen() {
  const { getMember } = useMembers(useCurrentProject().id);
  const canAnnounce = usePermission('announcement.post');
  const [periodKind, setPeriodKind] = useRouteState('period', 'week');
  const { periods, period, reportResult } = useStatusReport(periodKind);
  const report = reportResult.data;
  const noteAuthor = report?.note && getMember(report.note.updatedBy);
  const { sharePdf, isSharingPdf, postAnnouncement } = useReportSharing(report, noteAuthor);

  const buttons = [
    canAnnounce && {
      label: 'Announce',
      icon: 'megaphone-outline',
      variant: 'secondary',
      onPress: postAnnouncement,
    },
    { label: 'Share PDF', icon: 'share-outline', isLoading: isSharingPdf, onPress: sharePdf },
  ];

  return (
    <Screen
      isWide
      title="Status report"
      subtitle={describePeriod(period)}
      buttons={report ? buttons : []}
    >
      <ScrollContent isWide>
        {periods.length > 1 && (
          <SegmentedControl
            options={periods.map(({ kind }) => ({ value: kind, label: PERIOD_LABELS[kind] }))}
            value={period.kind}
            onChange={setPeriodKind}
          />
        )}
        <QueryBoundary queryResult={reportResult} skeleton={<ReportSkeleton />}>
          <ReportBody report={report} noteAuthor={noteAuthor} />
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
