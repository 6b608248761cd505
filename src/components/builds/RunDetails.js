import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText.js';
import Notice from '../common/Notice.js';
import ScrollContent from '../common/ScrollContent.js';
import AttemptLinks from './AttemptLinks.js';
import LogViewer from './LogViewer.js';
import MissingLog from './MissingLog.js';
import RetryNotice from './RetryNotice.js';
import RunCards from './RunCards.js';

/** `originalRun` and `retryRun` are the previous and next attempts, if they exist. */
export default function RunDetails({ run, originalRun, retryRun, isRetryRestricted, currentTime }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useSearchText();
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // The log takes the cards' space during a search, or the keyboard would cover it.
  const areCardsShown = !run.log || !(isSearchFocused || searchText);

  return (
    <ScrollContent isWide>
      {areCardsShown && (
        <RunCards run={run}>
          <RetryNotice retryRun={retryRun ?? run} currentTime={currentTime} />
          {isRetryRestricted && <Notice message="Only managers and engineers retry builds." />}
          <AttemptLinks originalRun={originalRun} retryRun={retryRun} currentTime={currentTime} />
        </RunCards>
      )}
      {run.log ? (
        <LogViewer
          key={run.log.id}
          run={run}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSearchFocusChange={setIsSearchFocused}
          onExpand={() => navigation.navigate('BuildLog', { runId: run.id, query: searchText })}
        />
      ) : (
        <MissingLog run={run} />
      )}
    </ScrollContent>
  );
}
