import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';

const TILE_ROW = (
  <Columns>
    <SkeletonCard height={120} />
    <SkeletonCard height={120} />
  </Columns>
);

export default function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard height={218} />
      {TILE_ROW}
      {TILE_ROW}
    </Skeleton>
  );
}
