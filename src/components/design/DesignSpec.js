import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useContentInsets.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { SPACING } from '../../theme/metrics.js';
import { formatAttribution } from '../../utils/attribution.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Notice from '../common/Notice.js';

export default function DesignSpec({ designItem }) {
  const timeOptions = useTimeOptions();
  const paddingBottom = SPACING.gutter + useBottomInset();
  const author = useMembers(designItem.projectId).getMember(designItem.createdBy);
  const isAuthor = useSession().userId === designItem.createdBy;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <AppText role="heading" variant="header">
        {designItem.title}
      </AppText>
      <View style={styles.byline}>
        <Avatar person={author} size={26} />
        <AppText variant="secondary" style={styles.bylineText}>
          {formatAttribution(author, designItem.updatedAt, timeOptions)}
        </AppText>
      </View>
      {designItem.specText ? (
        <AppText selectable>{designItem.specText}</AppText>
      ) : (
        <AppText color="textSecondary">No spec has been written for this design.</AppText>
      )}
      {!isAuthor && <Notice message="Only its author can edit this design." />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: SPACING.gutter },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bylineText: { flex: 1 },
});
