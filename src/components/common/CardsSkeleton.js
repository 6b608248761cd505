import { useContentInsets } from '../../hooks/useContentInsets.js';
import Skeleton from './Skeleton.js';
import SkeletonCard from './SkeletonCard.js';

/** A whole screen's skeleton: one card for each of `heights`. */
export default function CardsSkeleton({ heights = [120, 180, 64], isWide }) {
  return (
    <Skeleton style={useContentInsets({ isWide })}>
      {heights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
    </Skeleton>
  );
}
