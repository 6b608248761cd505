import QueryBoundary from '../common/QueryBoundary.js';
import Screen from '../common/Screen.js';
import FormSkeleton from './FormSkeleton.js';

/** Replaces a form while the `queryResult` of its initial values is loading, or has failed. */
export default function FormLoadingScreen({ title, queryResult }) {
  return (
    <Screen title={title}>
      <QueryBoundary queryResult={queryResult} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
