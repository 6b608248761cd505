import { StyleSheet, View } from 'react-native';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const BUBBLE_SIZES = [
  { width: '80%', height: 60 },
  { width: '55%', height: 44 },
  { width: '70%', height: 60 },
];

export default function MessagesSkeleton() {
  return (
    <Skeleton>
      {BUBBLE_SIZES.map((size, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={32} height={32} />
          <View style={styles.content}>
            <SkeletonBlock width="35%" height={12} />
            <SkeletonBlock {...size} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 12 },
  content: { flex: 1, gap: 8 },
});
