import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';
import Notice from '../common/Notice.js';
import ScrollContent from '../common/ScrollContent.js';
import SectionHeader from '../common/SectionHeader.js';
import Thumbnail from '../images/Thumbnail.js';
import BugHeader from './BugHeader.js';
import BugLinks from './BugLinks.js';

export default function BugDetails({ bug, backlogItemResult }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isReporter = useSession().userId === bug.reporterId;

  function openPhoto() {
    navigation.navigate('ImageViewer', { imageId: bug.photoId, title: bug.title });
  }

  return (
    <ScrollContent>
      <BugHeader bug={bug} />
      <SectionHeader title="Steps to reproduce" />
      <Card>
        {bug.steps ? (
          <AppText selectable>{bug.steps}</AppText>
        ) : (
          <AppText color="textSecondary">No steps were given.</AppText>
        )}
      </Card>
      <BugLinks bug={bug} backlogItemResult={backlogItemResult} />
      {bug.photoId && (
        <>
          <SectionHeader title="Photo" />
          <Card aria-label="Enlarge photo" onPress={openPhoto} style={styles.photoCard}>
            <Thumbnail imageId={bug.photoId} style={styles.photo} />
            <Badge label="Enlarge" icon="expand-outline" tone="primary" style={styles.badge} />
          </Card>
        </>
      )}
      {!isReporter && <Notice message="Only its reporter can edit this bug." />}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photoCard: { padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 3 / 2 },
  badge: {
    position: 'absolute',
    top: SPACING.gap,
    right: SPACING.gap,
    backgroundColor: colors.surface,
  },
}));
