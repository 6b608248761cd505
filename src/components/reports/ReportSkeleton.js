import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const TILE_ROW = (
  <Columns>
    <SkeletonBlock height={120} />
    <SkeletonBlock height={120} />
  </Columns>
);

export default function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={218} />
      {TILE_ROW}
      {TILE_ROW}
    </Skeleton>
  );
}
