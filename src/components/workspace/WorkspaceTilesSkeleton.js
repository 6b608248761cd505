import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';
import TileGrid from './TileGrid.js';

const TILE_COUNT = 4;

export default function WorkspaceTilesSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard height={70} />
      <TileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <SkeletonCard key={index} height={116} />
        ))}
      </TileGrid>
    </Skeleton>
  );
}
