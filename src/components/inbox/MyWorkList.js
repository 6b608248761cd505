import { MAX_RECORDS_PER_PROJECT } from '../../hooks/useMyWork.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import CardList from '../common/CardList.js';
import Notice from '../common/Notice.js';
import StateMessage from '../common/StateMessage.js';
import AssignedItemRow from './AssignedItemRow.js';
import DecisionRow from './DecisionRow.js';
import MentionRow from './MentionRow.js';

const EMPTY_STATE = (
  <StateMessage
    icon="checkmark-done-outline"
    tone="success"
    title="You’re all caught up"
    message="Decisions waiting on you, unread mentions and your open items will appear here."
  />
);

const TRUNCATION_MESSAGE = `This shows the latest ${MAX_RECORDS_PER_PROJECT} items and requests of each project. Its backlog and change requests have the rest.`;

export default function MyWorkList({
  myWork,
  projects,
  getProjectName,
  header,
  emptyState = EMPTY_STATE,
}) {
  const timeOptions = useTimeOptions();
  const startedItems = myWork.items.filter(({ status }) => status === 'doing');
  const unstartedItems = myWork.items.filter(({ status }) => status !== 'doing');

  function renderRow(record, sectionKey) {
    const projectName = getProjectName(record.projectId);
    if (sectionKey === 'decisions') {
      return (
        <DecisionRow changeRequest={record} projectName={projectName} timeOptions={timeOptions} />
      );
    }
    if (sectionKey === 'mentions') return <MentionRow mention={record} projectName={projectName} />;
    const project = projects.find(({ id }) => id === record.projectId);
    return <AssignedItemRow item={record} project={project} projectName={projectName} />;
  }

  return (
    <CardList
      queryResult={myWork.queryResult}
      sections={[
        { key: 'decisions', title: 'Needs your decision', items: myWork.decisions },
        { key: 'mentions', title: 'Unread mentions', items: myWork.mentions },
        { key: 'items', title: 'Assigned to you', items: [...startedItems, ...unstartedItems] },
      ]}
      renderItem={renderRow}
      header={header}
      footer={myWork.isTruncated && <Notice message={TRUNCATION_MESSAGE} />}
      emptyState={emptyState}
    />
  );
}
