import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

export default function DesignGridSkeleton({ columnCount, style }) {
  const blocks = Array.from({ length: columnCount }, (_, index) => (
    <SkeletonBlock key={index} height={234} />
  ));

  return (
    <Skeleton style={style}>
      <Columns>{blocks}</Columns>
      <Columns>{blocks}</Columns>
    </Skeleton>
  );
}
