import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../../domain/text.js';
import { selectRejectedMutations } from '../../store/slices/queue.js';
import { SPACING } from '../../theme/metrics.js';
import Notice from './Notice.js';
import RejectedChangeCard from './RejectedChangeCard.js';
import Sheet from './Sheet.js';

/** Reports team edits that the server rejected, and keeps their text until the user decides. */
export default function RejectedChangesBanner() {
  const entries = useSelector(selectRejectedMutations);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (entries.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  return (
    <View style={styles.banner}>
      <Notice
        tone="danger"
        message={`${formatCount(entries.length, 'change wasn’t', 'changes weren’t')} saved`}
        actionLabel="Review"
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Unsaved changes" isPadded onClose={() => setIsSheetOpen(false)}>
          {entries.map((entry) => (
            <RejectedChangeCard key={entry.id} entry={entry} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingBottom: 6 },
});
