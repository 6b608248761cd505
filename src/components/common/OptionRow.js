import Icon from './Icon.js';
import ListRow from './ListRow.js';

export default function OptionRow({ option, isChecked, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      title={option.label}
      subtitle={option.description}
      subtitleLineCount={2}
      leading={option.leading}
      trailing={isChecked && <Icon name="checkmark" size={22} color="primaryText" />}
      onPress={() => onSelect(option.value)}
    />
  );
}
