import Icon from './Icon.js';
import ListRow from './ListRow.js';
import Sheet from './Sheet.js';

/** `items` are `{ label, icon, isDestructive, onPress }`; falsy entries are skipped. */
export default function MenuSheet({ title, items, onClose, children }) {
  function handleItemPress(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {items.filter(Boolean).map((item) => {
        const color = item.isDestructive ? 'dangerText' : 'text';
        return (
          <ListRow
            key={item.label}
            title={item.label}
            titleColor={color}
            leading={<Icon name={item.icon} size={22} color={color} />}
            onPress={() => handleItemPress(item)}
          />
        );
      })}
    </Sheet>
  );
}
