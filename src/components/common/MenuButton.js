import { useState } from 'react';
import IconButton from './IconButton.js';
import MenuSheet from './MenuSheet.js';

/** The header's "…" button with its MenuSheet. It is absent when `items` has no entry. */
export default function MenuButton({
  title,
  label = 'More actions',
  icon = 'ellipsis-horizontal',
  items,
}) {
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) return null;

  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
