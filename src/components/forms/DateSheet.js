import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import DateTimePicker from 'react-native-ui-datepicker';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { TEXT_STYLES } from '../../theme/typography.js';
import Icon from '../common/Icon.js';
import Sheet from '../common/Sheet.js';

const PICKER_COMPONENTS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

// Dates enter and leave the picker at the device's midnight, so its time zone never shifts them.
export default function DateSheet({ title, value, minDate, maxDate, onSelect, onClose }) {
  const styles = useStyles();

  function handleChange({ date }) {
    onClose();
    onSelect(lightFormat(new Date(date), 'yyyy-MM-dd'));
  }

  return (
    <Sheet title={title} isPadded onClose={onClose}>
      <DateTimePicker
        mode="single"
        date={value ? parseISO(value) : undefined}
        minDate={minDate && parseISO(minDate)}
        maxDate={maxDate && parseISO(maxDate)}
        firstDayOfWeek={1}
        components={PICKER_COMPONENTS}
        styles={styles}
        onChange={handleChange}
      />
    </Sheet>
  );
}

// The style names are the picker's.
const useStyles = createThemedStyles((colors) => {
  const label = { ...TEXT_STYLES.body, color: colors.text };
  const selectorLabel = { ...TEXT_STYLES.header, color: colors.text };
  const selected = { borderRadius: RADII.control, backgroundColor: colors.primary };
  const selectedLabel = { ...TEXT_STYLES.rowTitle, color: colors.onPrimary };
  const button = {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    weekday_label: { ...TEXT_STYLES.badge, color: colors.textSecondary },
    month_selector: button,
    year_selector: button,
    button_prev: button,
    button_next: button,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    today: { borderRadius: RADII.control, backgroundColor: colors.primaryTint },
    today_label: { color: colors.primaryText },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: { opacity: 0.35 },
  };
});
