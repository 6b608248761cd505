import { useNavigation } from '@react-navigation/native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { buildRecordQuery } from '../../services/queries/descriptors.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import RowGroup from '../common/RowGroup.js';

export default function SourceBugLink({ bugId }) {
  const navigation = useNavigation();
  const bugResult = useLiveQuery(buildRecordQuery(useCurrentProject().id, 'bugs', bugId));

  if (bugResult.status === 'missing') {
    return <Notice icon="bug-outline" message="This item came from a bug that has been deleted." />;
  }
  return (
    <RowGroup>
      <ListRow
        title="From a bug report"
        subtitle={bugResult.data?.title}
        leading={<IconBox icon="bug-outline" tone="danger" />}
        hasChevron
        onPress={() => navigation.navigate('Bug', { bugId })}
      />
    </RowGroup>
  );
}
