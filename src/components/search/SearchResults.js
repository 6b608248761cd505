import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/slices/connection.js';
import AppText from '../common/AppText.js';
import CardList from '../common/CardList.js';
import NoMatches from '../common/NoMatches.js';
import Notice from '../common/Notice.js';
import SearchResultRow from './SearchResultRow.js';

const MAX_RESULT_COUNT = 100;

/** Lists the matches of a useRecordSearch result that satisfy `isIncluded`. */
export default function SearchResults({ searchResult, isIncluded, onClearFilter, onClearSearch }) {
  const isOnline = useSelector(selectIsOnline);
  const { query } = searchResult;
  const matches = searchResult.data.filter(isIncluded);

  const emptyState =
    searchResult.data.length > 0 ? (
      <NoMatches isFilter criterion={query} onClear={onClearFilter} />
    ) : (
      <NoMatches criterion={query} clearLabel="Start over" onClear={onClearSearch} />
    );

  return (
    <CardList
      // A new query starts at its best match, not at the previous scroll position.
      key={query}
      queryResult={{ ...searchResult, data: matches.slice(0, MAX_RESULT_COUNT) }}
      header={!isOnline && <Notice message="Searching only what’s saved on this device." />}
      renderItem={(match) => <SearchResultRow match={match} query={query} />}
      footer={
        matches.length > MAX_RESULT_COUNT && (
          <AppText variant="secondary" isCentered>
            These are the best {MAX_RESULT_COUNT} matches. Add a word to narrow them down.
          </AppText>
        )
      }
      emptyState={emptyState}
    />
  );
}
