import { StyleSheet } from 'react-native';
import Skeleton from '../common/Skeleton.js';
import SkeletonBlock from '../common/SkeletonBlock.js';

const LINE_WIDTHS = ['62%', '78%', '45%', '70%', '54%', '36%'];

export default function LogSkeleton() {
  return (
    <Skeleton style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={9} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ lines: { padding: 12 } });
