import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const LABEL_WIDTHS = [48, 88, 64];

export default function FormSkeleton() {
  return (
    <Skeleton style={[styles.fields, useContentInsets()]}>
      {LABEL_WIDTHS.map((labelWidth) => (
        <View key={labelWidth} style={styles.field}>
          <SkeletonBlock width={labelWidth} height={12} />
          <SkeletonBlock height={CONTROL_HEIGHT} radius={RADII.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gutter },
  field: { gap: 9, paddingTop: 3 },
});
