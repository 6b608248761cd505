import { isFinished } from '../../../domain/builds/runs.js';
import StateMessage from '../common/StateMessage.js';

export default function MissingLog({ run }) {
  const text = isFinished(run)
    ? { title: 'No log', message: 'Your CI didn’t send a log for this run.' }
    : { title: 'No log yet', message: 'It appears here as soon as your CI sends it.' };
  return <StateMessage icon="terminal-outline" tone="neutral" {...text} />;
}
