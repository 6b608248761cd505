import SectionHeader from '../common/SectionHeader.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';

const CARD_COUNT = 4;

export default function PipelinesSkeleton() {
  return (
    <>
      <SectionHeader title="Pipelines" />
      <Skeleton>
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <SkeletonCard key={index} height={63} />
        ))}
      </Skeleton>
    </>
  );
}
