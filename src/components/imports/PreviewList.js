import { useState } from 'react';
import { formatCount } from '../../../domain/text.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useMoneyOptions } from '../../hooks/useMoneyOptions.js';
import CardList from '../common/CardList.js';
import Notice from '../common/Notice.js';
import OptionSheet from '../common/OptionSheet.js';
import SegmentedControl from '../common/SegmentedControl.js';
import StateMessage from '../common/StateMessage.js';
import MappingRow from './MappingRow.js';
import { listMappingSections } from './mappingSections.js';
import PreviewRecordRow from './PreviewRecordRow.js';
import PreviewSummaryCard from './PreviewSummaryCard.js';
import ProblemRow from './ProblemRow.js';

const EMPTY_STATES = {
  rows: {
    icon: 'list-outline',
    tone: 'neutral',
    title: 'Nothing to import',
    message: 'See the problems, or check the mapping.',
  },
  problems: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'No problems',
    message: 'Every row can be imported as it is.',
  },
};

function buildSection(key, title, entries) {
  return { key, title, items: entries.map((entry, index) => ({ ...entry, id: index })) };
}

function listViewOptions({ errors, warnings }) {
  const problemCount = errors.length + warnings.length;
  return [
    { value: 'mapping', label: 'Mapping' },
    { value: 'rows', label: 'Rows' },
    { value: 'problems', label: problemCount > 0 ? `Problems · ${problemCount}` : 'Problems' },
  ];
}

/** Shows what an import will write, and the guesses behind it. `sentRowCount` is that of a failed attempt. */
export default function PreviewList({ importer, preview, sentRowCount, onChangeSetting }) {
  const { members, getMember } = useMembers(useCurrentProject().id);
  const moneyOptions = useMoneyOptions();
  const [view, setView] = useState('mapping');
  const [openSetting, setOpenSetting] = useState(null);

  const sectionsByView = {
    mapping: listMappingSections(preview, { columnLabels: importer.columnLabels, members }),
    rows: [buildSection('rows', undefined, preview.rows)],
    problems: [
      buildSection('errors', 'Left out', preview.errors),
      buildSection('warnings', 'Adjusted', preview.warnings),
    ],
  };
  const [firstError] = preview.errors;
  const requiredSetting = sectionsByView.mapping
    .flatMap(({ items }) => items)
    .find(({ id }) => id === firstError?.optionName);

  function renderItem(item, sectionKey) {
    if (view === 'mapping') {
      return <MappingRow setting={item} onPress={() => setOpenSetting(item)} />;
    }
    if (view === 'problems') return <ProblemRow problem={item} isError={sectionKey === 'errors'} />;
    return (
      <PreviewRecordRow {...importer.describeRecord(item.fields, { getMember, moneyOptions })} />
    );
  }

  const header = requiredSetting ? (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      message={firstError.message}
      actionLabel="Choose"
      onAction={() => setOpenSetting(requiredSetting)}
    />
  ) : (
    <>
      {sentRowCount > 0 && (
        <Notice
          tone="danger"
          message={`The import stopped after ${formatCount(sentRowCount, 'row')}. Import again to finish it. Nothing is added twice.`}
        />
      )}
      <PreviewSummaryCard importer={importer} preview={preview} />
      <SegmentedControl options={listViewOptions(preview)} value={view} onChange={setView} />
    </>
  );

  return (
    <>
      <CardList
        header={header}
        sections={sectionsByView[view]}
        renderItem={renderItem}
        emptyState={<StateMessage {...EMPTY_STATES[view]} />}
      />
      {openSetting && (
        <OptionSheet
          title={openSetting.title}
          options={openSetting.options}
          value={openSetting.value}
          onSelect={(value) => onChangeSetting(openSetting, value)}
          onClose={() => setOpenSetting(null)}
        />
      )}
    </>
  );
}
