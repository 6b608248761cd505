import { formatCostImpact, formatScheduleImpact } from '../../config/changeRequests.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import AppText from '../common/AppText.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';
import ForecastImpactRow from './ForecastImpactRow.js';
import ImpactRow from './ImpactRow.js';

export default function ImpactSection({ changeRequest }) {
  const { projectId, status, costMinor, scheduleDays, spendId } = changeRequest;
  const moneyOptions = useMoneyOptions();
  const summary = useLiveQuery(buildSummaryQuery(projectId)).data;
  const isOpen = status === 'open';
  if (!costMinor && !scheduleDays) return null;

  return (
    <>
      <SectionHeader title={isOpen ? 'If approved' : 'Stated impact'} />
      <RowGroup>
        {Boolean(costMinor) && (
          <ImpactRow label={spendId ? 'Cost, recorded as spend' : 'Cost'}>
            <AppText variant="rowTitle">{formatCostImpact(costMinor, moneyOptions)}</AppText>
          </ImpactRow>
        )}
        {Boolean(scheduleDays) && (
          <ImpactRow label="Schedule">
            <AppText variant="rowTitle">{formatScheduleImpact(scheduleDays)}</AppText>
          </ImpactRow>
        )}
        {isOpen && Boolean(costMinor) && summary && (
          <ForecastImpactRow costMinor={costMinor} summary={summary} />
        )}
      </RowGroup>
    </>
  );
}
