import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { formatDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';

export default function DeliveryForecastLine({ currentDate }) {
  return (
    <AppText variant="secondary">
      Due {formatDate(useCurrentProject().endDate, currentDate)}
    </AppText>
  );
}
