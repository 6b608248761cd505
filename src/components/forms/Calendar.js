import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { addCalendarMonths, getCalendarMonth } from '../../../domain/calendar.js';
import { formatCalendarDate } from '../../utils/dateFormat.js';
import { listMonthWeeks } from '../../utils/monthGrid.js';
import AppText from '../common/AppText.js';
import CalendarDay from './CalendarDay.js';
import CalendarStepper from './CalendarStepper.js';

const MONTHS_PER_YEAR = 12;
// The range that isCalendarDate accepts.
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2199-12-31';

function clampMonth(month, minMonth, maxMonth) {
  if (month < minMonth) return minMonth;
  return month > maxMonth ? maxMonth : month;
}

/** Picks a day from a month grid. Dates are `YYYY-MM-DD`; `minDate` and `maxDate` are inclusive. */
export default function Calendar({ value, currentDate, minDate, maxDate, onSelect }) {
  const firstDate = minDate || EARLIEST_DATE;
  const lastDate = maxDate || LATEST_DATE;
  const minMonth = getCalendarMonth(firstDate);
  const maxMonth = getCalendarMonth(lastDate);
  const [month, setMonth] = useState(() =>
    clampMonth(getCalendarMonth(value || currentDate), minMonth, maxMonth),
  );
  const weeks = listMonthWeeks(month);
  const stepperProps = { hasPrevious: month > minMonth, hasNext: month < maxMonth };

  function stepMonths(monthCount) {
    const nextMonth = clampMonth(addCalendarMonths(month, monthCount), minMonth, maxMonth);
    setMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(
      formatCalendarDate(nextMonth, { month: 'long', year: 'numeric' }),
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.steppers}>
        <CalendarStepper
          unit="month"
          text={formatCalendarDate(month, { month: 'long' })}
          onStep={stepMonths}
          style={styles.monthStepper}
          {...stepperProps}
        />
        <CalendarStepper
          unit="year"
          text={formatCalendarDate(month, { year: 'numeric' })}
          onStep={(yearCount) => stepMonths(yearCount * MONTHS_PER_YEAR)}
          {...stepperProps}
        />
      </View>
      {/* Each day's label includes its weekday. */}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((date) => (
          <AppText key={date} variant="badge" color="textSecondary" isCentered style={styles.cell}>
            {formatCalendarDate(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              <CalendarDay
                date={date}
                isSelected={date === value}
                isToday={date === currentDate}
                isInMonth={getCalendarMonth(date) === month}
                isDisabled={date < firstDate || date > lastDate}
                onSelect={onSelect}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves seven 44-point columns on a 320-point phone.
  calendar: { paddingHorizontal: 4 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // Fits the longest name, so Next stays at one position from month to month.
  monthStepper: { minWidth: 174 },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: 8 },
  cell: { flex: 1 },
});
