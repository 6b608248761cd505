import { Fragment } from 'react';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { useRouteState } from '../../hooks/useRouteState.js';
import Columns from './Columns.js';
import SectionHeader from './SectionHeader.js';
import SegmentedControl from './SegmentedControl.js';

/** `views` are `{ value, label, card }`: side by side on a tablet, one at a time on a phone. */
export default function CardSwitcher({ views }) {
  const { isTablet } = useLayoutClass();
  const [selectedValue, setSelectedValue] = useRouteState('view');
  const selectedView = views.find(({ value }) => value === selectedValue) ?? views[0];

  if (isTablet) {
    return (
      <Columns>
        {views.map(({ value, label, card }) => (
          <Fragment key={value}>
            <SectionHeader title={label} />
            {card}
          </Fragment>
        ))}
      </Columns>
    );
  }
  return (
    <>
      <SegmentedControl options={views} value={selectedView.value} onChange={setSelectedValue} />
      {selectedView.card}
    </>
  );
}
