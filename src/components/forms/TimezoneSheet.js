import timezones from '@vvo/tzdb/raw-time-zones.json';
import { formatTimezone } from '../../utils/dateFormat.js';
import OptionSheet from '../common/OptionSheet.js';

const TIMEZONE_OPTIONS = [
  { value: 'UTC', label: 'UTC', description: 'Coordinated Universal Time' },
  ...timezones
    .filter(({ countryName }) => countryName)
    .map(({ name, alternativeName, countryName, mainCities, group }) => ({
      value: name,
      label: formatTimezone(name),
      description: `${countryName} · ${alternativeName}`,
      keywords: [...mainCities, ...group].join(' '),
    })),
].sort((first, second) => (first.label < second.label ? -1 : 1));

export default function TimezoneSheet(sheetProps) {
  return <OptionSheet title="Time zone" options={TIMEZONE_OPTIONS} {...sheetProps} />;
}
