import { useContentInsets } from '../../hooks/useContentInsets.js';
import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';

export default function OverviewSkeleton() {
  return (
    <Skeleton style={useContentInsets({ isWide: true })}>
      <Columns isStackedOnPhone>
        <SkeletonCard height={184} />
        <>
          <Columns>
            <SkeletonCard height={76} />
            <SkeletonCard height={76} />
          </Columns>
          <SkeletonCard height={98} />
        </>
      </Columns>
      <SkeletonCard height={98} />
      <SkeletonCard height={62} />
    </Skeleton>
  );
}
