import { useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { formatTimeOfDay } from '../../utils/timeOfDay.js';
import Button from '../common/Button.js';
import ChipGrid from '../common/ChipGrid.js';
import SectionHeader from '../common/SectionHeader.js';
import Sheet from '../common/Sheet.js';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

function listHourOptions(locale) {
  return HOURS.map((value) => ({
    value,
    label: formatTimeOfDay(`${value}:00`, { locale, omitsMinutes: true }),
  }));
}

/** Picks an `HH:mm` time, to the quarter hour. */
export default function TimeSheet({ title, value, onSelect, onClose }) {
  const { locale } = useServices();
  const hourOptions = useMemo(() => listHourOptions(locale), [locale]);
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  const timeOfDay = `${hour}:${minute}`;

  function handleConfirm() {
    onClose();
    onSelect(timeOfDay);
  }

  return (
    <Sheet title={title} isPadded onClose={onClose}>
      <SectionHeader title="Hour" />
      <ChipGrid label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <SectionHeader title="Minute" />
      <ChipGrid label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      <Button label={`Set to ${formatTimeOfDay(timeOfDay, { locale })}`} onPress={handleConfirm} />
    </Sheet>
  );
}
