import { getCalendarDate } from '../../../domain/calendar.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useServices } from '../../hooks/useServices.js';
import Sheet from '../common/Sheet.js';
import Calendar from './Calendar.js';

/** Marks today in the project's time zone, or in the device's outside a project. */
export default function DateSheet({ title, onSelect, onClose, ...calendarProps }) {
  const deviceTimezone = useServices().timezone;
  const timezone = useCurrentProject()?.timezone ?? deviceTimezone;
  const currentDate = getCalendarDate(useCurrentTime(), timezone);

  function handleSelect(date) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar currentDate={currentDate} onSelect={handleSelect} {...calendarProps} />
    </Sheet>
  );
}
