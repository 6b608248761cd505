import { sumNumbers } from '../../../domain/collections.js';
import { MIN_FORECAST_SPRINT_COUNT } from '../../../domain/deliveryForecast.js';
import { formatCount } from '../../../domain/text.js';
import { formatDate } from '../../utils/dateFormat.js';
import { formatProbability } from '../../utils/reports/forecastText.js';
import AppText from '../common/AppText.js';
import Columns from '../common/Columns.js';
import Figure from '../common/Figure.js';
import Notice from '../common/Notice.js';
import ProgressBar from '../common/ProgressBar.js';
import Sheet from '../common/Sheet.js';
import FinishDateCard from './FinishDateCard.js';

function explainPace({ remainingPoints, velocities }) {
  const averageVelocity = Math.round(sumNumbers(velocities) / velocities.length);
  return `${formatCount(remainingPoints, 'point is', 'points are')} left. The last ${velocities.length} sprints finished ${Math.min(...velocities)} to ${Math.max(...velocities)} points each, ${averageVelocity} on average. The fewer the sprints and the more they differ, the further apart the two dates.`;
}

const EXPLAINERS_BY_STATUS = {
  ready: explainPace,
  needsHistory: ({ velocities }) =>
    `A forecast needs ${MIN_FORECAST_SPRINT_COUNT} closed sprints to see how fast the team goes. This project has ${velocities.length || 'none'} so far.`,
  noPointsLeft: () => 'Every estimated item is done, so there is nothing left to forecast.',
  noVelocity: ({ velocities }) =>
    `The last ${velocities.length} sprints finished no points, so there is no pace to forecast from.`,
};

function getProbabilityTone(probability) {
  if (probability >= 0.85) return 'success';
  return probability >= 0.5 ? 'warning' : 'danger';
}

export default function DeliveryForecastSheet({ forecast, currentDate, onClose }) {
  const { status, likelyDate, safeDate, endDate, onTimeProbability, unestimatedItemCount } =
    forecast;

  return (
    <Sheet title="Delivery forecast" isPadded onClose={onClose}>
      {status === 'ready' && (
        <>
          <Figure
            variant="heroFigure"
            value={formatProbability(onTimeProbability)}
            caption={`chance of finishing by ${formatDate(endDate, currentDate)}`}
          />
          <ProgressBar ratio={onTimeProbability} tone={getProbabilityTone(onTimeProbability)} />
          <Columns>
            <FinishDateCard label="50%+ chance by" date={likelyDate} currentDate={currentDate} />
            <FinishDateCard label="85%+ chance by" date={safeDate} currentDate={currentDate} />
          </Columns>
        </>
      )}
      <AppText>{EXPLAINERS_BY_STATUS[status](forecast)}</AppText>
      {unestimatedItemCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unestimatedItemCount, 'open item has', 'open items have')} no estimate. The forecast leaves out unestimated work.`}
        />
      )}
      <AppText variant="secondary">
        The forecast assumes the same team and no new work. It doesn’t affect the project’s health.
      </AppText>
    </Sheet>
  );
}
