import { useState } from 'react';
import { useProfileUpdate } from '../../hooks/useProfileUpdate.js';
import { useServices } from '../../hooks/useServices.js';
import { formatTimeOfDay } from '../../utils/timeOfDay.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import TimeSheet from '../forms/TimeSheet.js';

const DETAILS_BY_FIELD = {
  quietStart: { title: 'From', label: 'Quiet hours start', icon: 'bed-outline' },
  quietEnd: { title: 'Until', label: 'Quiet hours end', icon: 'sunny-outline' },
};

export default function QuietTimeRow({ fieldName, value }) {
  const { locale } = useServices();
  const saveFields = useProfileUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, label, icon } = DETAILS_BY_FIELD[fieldName];
  const timeText = formatTimeOfDay(value, { locale });

  return (
    <>
      <ListRow
        aria-label={`${title} ${timeText}`}
        title={title}
        leading={<IconBox icon={icon} tone="neutral" />}
        trailing={
          <AppText color="textSecondary" isTabular>
            {timeText}
          </AppText>
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          title={label}
          value={value}
          onSelect={(timeOfDay) => saveFields({ [fieldName]: timeOfDay })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
