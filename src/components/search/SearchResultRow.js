import { useMemo } from 'react';
import { buildExcerpt } from '../../../domain/searchHighlights.js';
import { SEARCH_SOURCES } from '../../config/search.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import HighlightedText from './HighlightedText.js';

/** `match` comes from useRecordSearch. */
export default function SearchResultRow({ match: { collectionName, record }, query }) {
  const { openDetail, selectedParams } = useScreenFrame();
  const { routeName, idParameterName, getAppearance, getText, getCaption } =
    SEARCH_SOURCES[collectionName];
  const { icon, tone } = getAppearance(record);
  const { title, body } = getText(record, useCurrentProject());
  const excerpt = useMemo(() => buildExcerpt(body, query), [body, query]);

  return (
    <ListRow
      title={<HighlightedText text={title} query={query} />}
      subtitle={
        <>
          {getCaption(record)}
          {excerpt !== '' && <HighlightedText text={`\n${excerpt}`} query={query} />}
        </>
      }
      subtitleLineCount={3}
      leading={<IconBox icon={icon} tone={tone} />}
      isSelected={selectedParams[idParameterName] === record.id}
      onPress={() => openDetail(routeName, { [idParameterName]: record.id })}
    />
  );
}
