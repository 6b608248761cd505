import { Children } from 'react';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import Columns from '../common/Columns.js';

/** Lays out four tiles: in one row on a tablet, and in two on a phone. */
export default function TileGrid({ children }) {
  const { isTablet } = useLayoutClass();
  const tiles = Children.toArray(children);
  if (isTablet) return <Columns>{tiles}</Columns>;

  return (
    <>
      <Columns>{tiles.slice(0, 2)}</Columns>
      <Columns>{tiles.slice(2)}</Columns>
    </>
  );
}
