import { useRef } from 'react';
import OptionRow from './OptionRow.js';
import SearchableOptionList from './SearchableOptionList.js';
import Sheet from './Sheet.js';
import SheetFrame from './SheetFrame.js';
import SheetHeader from './SheetHeader.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const SEARCHABLE_SNAP_POINTS = ['88%'];

/** Picks one of `options`: `{ value, label, description?, keywords?, leading? }`. A long list has search. */
export default function OptionSheet({ title, options, value, onSelect, onClose }) {
  const titleRef = useRef(null);

  function handleSelect(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <SheetFrame
        title={title}
        titleRef={titleRef}
        snapPoints={SEARCHABLE_SNAP_POINTS}
        enableDynamicSizing={false}
        keyboardBehavior="extend"
        onClose={onClose}
      >
        <SheetHeader title={title} titleRef={titleRef} onClose={onClose} />
        <SearchableOptionList options={options} value={value} onSelect={handleSelect} />
      </SheetFrame>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          isChecked={option.value === value}
          onSelect={handleSelect}
        />
      ))}
    </Sheet>
  );
}
