import { useContentInsets } from '../../hooks/useContentInsets.js';
import Skeleton from './Skeleton.js';
import SkeletonBlock from './SkeletonBlock.js';

/** A whole screen's skeleton: one block per card, given by `heights`. */
export default function CardsSkeleton({ heights = [120, 180, 64], isWide }) {
  return (
    <Skeleton style={useContentInsets({ isWide })}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}
