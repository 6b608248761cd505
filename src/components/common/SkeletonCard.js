import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import Card from './Card.js';
import SkeletonBlock from './SkeletonBlock.js';

const MIN_CARD_HEIGHT = 60;
const MIN_HEIGHT_WITH_BODY = 140;

/** A Card of `height` inside a Skeleton. One as low as a line or a control is a plain block. */
export default function SkeletonCard({ height }) {
  if (height < MIN_CARD_HEIGHT) return <SkeletonBlock height={height} radius={RADII.control} />;

  return (
    <Card style={[styles.card, { height }]}>
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock width="30%" height={10} />
      {height >= MIN_HEIGHT_WITH_BODY && (
        <SkeletonBlock radius={RADII.iconBox} style={styles.body} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 }, body: { flex: 1, marginTop: 6 } });
