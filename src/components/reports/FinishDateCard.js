import { FORECAST_HORIZON_YEARS } from '../../../domain/deliveryForecast.js';
import { formatDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';

/** A null `date` is past the forecast's horizon. */
export default function FinishDateCard({ label, date, currentDate }) {
  return (
    <Card accessible>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="detailTitle">
        {date ? formatDate(date, currentDate) : `${FORECAST_HORIZON_YEARS}+ years`}
      </AppText>
    </Card>
  );
}
