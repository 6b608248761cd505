import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import Card from '../common/Card.js';
import Columns from '../common/Columns.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

export default function DesignGridSkeleton({ columnCount, style }) {
  const tiles = Array.from({ length: columnCount }, (_, index) => (
    <Card key={index} style={styles.tile}>
      <SkeletonBlock radius={RADII.iconBox} style={styles.thumbnail} />
      <SkeletonBlock width="70%" height={12} />
      <SkeletonBlock width="40%" height={10} />
    </Card>
  ));

  return (
    <Skeleton style={style}>
      <Columns>{tiles}</Columns>
      <Columns>{tiles}</Columns>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { gap: 10 }, thumbnail: { aspectRatio: 1 } });
