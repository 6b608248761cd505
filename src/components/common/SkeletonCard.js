import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics.js';
import Card from './Card.js';
import SkeletonBlock from './SkeletonBlock.js';

const MIN_HEIGHT_WITH_SUBTITLE = 60;
const MIN_HEIGHT_WITH_BODY = 140;

/** A Card of `height` inside a Skeleton, with as many placeholder lines as fit. */
export default function SkeletonCard({ height }) {
  return (
    <Card style={[styles.card, { height }]}>
      <SkeletonBlock width="55%" height={12} />
      {height >= MIN_HEIGHT_WITH_SUBTITLE && <SkeletonBlock width="30%" height={10} />}
      {height >= MIN_HEIGHT_WITH_BODY && (
        <SkeletonBlock radius={RADII.iconBox} style={styles.body} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 }, body: { flex: 1, marginTop: 6 } });
