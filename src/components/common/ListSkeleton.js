import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { IsInSheetContext } from '../forms/inputContexts.js';
import RowGroup from './RowGroup.js';
import Skeleton from './Skeleton.js';
import SkeletonBlock from './SkeletonBlock.js';

export default function ListSkeleton({ rowCount = 5 }) {
  const GroupComponent = use(IsInSheetContext) ? View : RowGroup;

  return (
    <Skeleton>
      <GroupComponent>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={34} height={34} radius={RADII.iconBox} />
            <View style={styles.text}>
              <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} height={12} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </GroupComponent>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SPACING.card },
  text: { flex: 1, gap: 8 },
});
