import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { countOpenChangeRequests } from '../../../domain/changeRequests.js';
import { formatCount } from '../../../domain/text.js';
import { CHANGE_REQUEST_ICON } from '../../config/changeRequests.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useSession } from '../../hooks/useSession.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';
import IconBox from '../common/IconBox.js';

export default function ChangeRequestsTile({ summary }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const canDecide = usePermission('changeRequest.decide');
  const openCount = countOpenChangeRequests(summary);
  const decidableCount = canDecide ? countOpenChangeRequests(summary, userId) : 0;

  return (
    <Card onPress={() => navigation.navigate('ChangeRequests')} style={styles.tile}>
      <IconBox icon={CHANGE_REQUEST_ICON} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="header">Change Requests</AppText>
          <AppText variant="secondary">{openCount > 0 ? `${openCount} open` : 'None open'}</AppText>
        </View>
        {decidableCount > 0 && (
          <Badge label={formatCount(decidableCount, 'needs you', 'need you')} tone="primary" />
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
