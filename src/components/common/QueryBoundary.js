import { getErrorMessage } from '../../config/errorMessages.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import CardsSkeleton from './CardsSkeleton.js';
import StateMessage from './StateMessage.js';

/** Shows the state of a query until it has data. `children` can be a function of that data. */
export default function QueryBoundary({
  queryResult,
  skeleton = <CardsSkeleton />,
  emptyState,
  children,
}) {
  const { goBack } = useScreenFrame();
  const { status, data, errorCode, retry } = queryResult;
  const backAction = { tone: 'neutral', actionLabel: 'Go back', onAction: goBack };

  if (status === 'loading') return skeleton;
  if (status === 'offline') {
    return (
      <StateMessage
        isAnnounced
        icon="cloud-offline-outline"
        tone="neutral"
        title="Not available offline"
        message="This isn’t saved on your device yet. It will load when you’re back online."
      />
    );
  }
  if (status === 'missing') {
    return (
      <StateMessage
        isAnnounced
        icon="trash-outline"
        title="This no longer exists"
        message="Someone on the team may have deleted it."
        {...backAction}
      />
    );
  }
  if (errorCode === 'permission-denied') {
    return (
      <StateMessage
        isAnnounced
        icon="lock-closed-outline"
        title="You don’t have access"
        message="It was deleted, or you’re no longer a member of its project."
        {...backAction}
      />
    );
  }
  if (status === 'error') {
    return (
      <StateMessage
        isAnnounced
        icon="alert-circle-outline"
        tone="danger"
        title="This didn’t load"
        message={getErrorMessage({ code: errorCode })}
        actionLabel="Try again"
        onAction={retry}
      />
    );
  }
  if (emptyState && data.length === 0) return emptyState;
  return typeof children === 'function' ? children(data) : children;
}
