import { Platform } from 'react-native';
import Touchable from './Touchable.js';

/** The control at `index` of a tab list that has `tabCount` of them. */
export default function Tab({ index, tabCount, isSelected, ...props }) {
  // iOS has no trait for a tab, so VoiceOver reads the role from the value, as for a radio button.
  const valueText = Platform.select({ ios: `tab, ${index + 1} of ${tabCount}` });

  return <Touchable role="tab" aria-selected={isSelected} aria-valuetext={valueText} {...props} />;
}
