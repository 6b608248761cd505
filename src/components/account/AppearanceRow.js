import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectAppearance, updatePreferences } from '../../store/slices/preferences.js';
import { listOptions } from '../../utils/options.js';
import AppText from '../common/AppText.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import OptionSheet from '../common/OptionSheet.js';

const APPEARANCE_DETAILS = {
  system: { label: 'System', description: 'Follows your device’s setting' },
  light: { label: 'Light' },
  dark: { label: 'Dark' },
};

export default function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Appearance"
        leading={<IconBox icon="contrast-outline" tone="neutral" />}
        trailing={<AppText color="textSecondary">{APPEARANCE_DETAILS[appearance].label}</AppText>}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={listOptions(APPEARANCE_DETAILS)}
          value={appearance}
          onSelect={(value) => dispatch(updatePreferences({ appearance: value }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
