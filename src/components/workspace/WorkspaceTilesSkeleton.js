import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

export default function WorkspaceTilesSkeleton() {
  const tileRow = (
    <Columns>
      <SkeletonBlock height={116} />
      <SkeletonBlock height={116} />
    </Columns>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={70} />
      {tileRow}
      {tileRow}
    </Skeleton>
  );
}
