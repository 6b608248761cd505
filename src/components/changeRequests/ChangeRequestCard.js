import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CHANGE_REQUEST_STATUS_DETAILS, formatImpact } from '../../config/changeRequests.js';
import { combineQueryResults, useLiveQueries } from '../../hooks/useLiveQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { buildChangeRequestQuery } from '../../services/queries/changeRequests.js';
import { buildProjectQuery } from '../../services/queries/projects.js';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';
import CardHeader from '../common/CardHeader.js';
import Skeleton from '../common/Skeleton.js';
import SkeletonCard from '../common/SkeletonCard.js';

/** A live summary of a request, for a message. It needs no current project. */
export default function ChangeRequestCard({ projectId, changeRequestId }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { status, data } = combineQueryResults(
    useLiveQueries([
      buildChangeRequestQuery(projectId, changeRequestId),
      buildProjectQuery(projectId),
    ]),
  );

  if (status === 'loading') {
    return (
      <Skeleton>
        <SkeletonCard height={118} />
      </Skeleton>
    );
  }
  if (status !== 'ready') {
    return (
      <Card style={styles.card}>
        <CardHeader label="Change request" />
        <AppText variant="secondary">
          {status === 'offline' ? 'Not available offline.' : 'This request isn’t available.'}
        </AppText>
      </Card>
    );
  }

  const [changeRequest, { currency }] = data;
  const { label, tone } = CHANGE_REQUEST_STATUS_DETAILS[changeRequest.status];
  const impact = formatImpact(changeRequest, { currency, locale });

  return (
    <Card
      onPress={() => navigation.navigate('ChangeRequest', { projectId, changeRequestId })}
      style={styles.card}
    >
      <CardHeader label="Change request">
        <Badge label={label} tone={tone} />
      </CardHeader>
      <AppText variant="rowTitle">{changeRequest.title}</AppText>
      {impact !== '' && <AppText variant="secondary">{impact}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 3 } });
