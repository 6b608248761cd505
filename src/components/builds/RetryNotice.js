import { describeRetryFailure } from '../../config/builds.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import Notice from '../common/Notice.js';

/** Says what a queued retry is waiting for, or why it has not started. */
export default function RetryNotice({ retryRun, currentTime }) {
  const openUrl = useOpenUrl();
  if (retryRun.status !== 'queued' || !retryRun.retryOf) return null;

  const failureMessage = describeRetryFailure(retryRun, currentTime);
  const linkProps = Boolean(retryRun.url) && {
    actionLabel: 'Open in CI',
    onAction: () => openUrl(retryRun.url),
  };

  if (failureMessage) {
    return <Notice tone="warning" icon="alert-circle" message={failureMessage} {...linkProps} />;
  }
  if (retryRun.retryState === 'manual') {
    return (
      <Notice
        tone="primary"
        message="This pipeline has no retry address, so the run must be started in your CI."
        {...linkProps}
      />
    );
  }
  return <Notice icon="time-outline" message="Waiting for your CI to start the retry." />;
}
