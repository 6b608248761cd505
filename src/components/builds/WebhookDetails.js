import { useState } from 'react';
import { formatWebhookExample, getWebhookUrl } from '../../../domain/builds/pipelines.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useServices } from '../../hooks/useServices.js';
import { useTimeOptions } from '../../hooks/useTimeOptions.js';
import { formatRelativeTime } from '../../utils/dateFormat.js';
import DestructiveButton from '../common/DestructiveButton.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import RowGroup from '../common/RowGroup.js';
import ScrollContent from '../common/ScrollContent.js';
import SectionHeader from '../common/SectionHeader.js';
import CopyableCard from './CopyableCard.js';

const CI_INSTRUCTIONS = [
  {
    title: 'GitHub Actions',
    icon: 'logo-github',
    subtitle:
      'Add a repository webhook with the token as its secret, for Workflow runs and Workflow jobs.',
  },
  {
    title: 'GitLab CI',
    icon: 'logo-gitlab',
    subtitle:
      'Add a project webhook with the token as its secret, for Pipeline events and Job events.',
  },
  {
    title: 'Any other CI',
    icon: 'terminal-outline',
    subtitle: 'Post each run from a build step, as in the example.',
  },
];

const ROTATION_CONFIRMATION = {
  title: 'Rotate the token?',
  message:
    'The current token stops working at once. Your CI can’t report runs until it has the new one.',
  confirmLabel: 'Rotate',
};

/** The server returns a token only when it creates one, so `initialToken` is set only after that. */
export default function WebhookDetails({ pipeline, initialToken }) {
  const { callFunction, functionsUrl } = useServices();
  const timeOptions = useTimeOptions();
  const [token, setToken] = useState(initialToken);
  const pipelineIds = { projectId: useCurrentProject().id, pipelineId: pipeline.id };
  const webhookUrl = getWebhookUrl(functionsUrl, pipelineIds);

  async function rotateToken() {
    const response = await callFunction('rotatePipelineToken', pipelineIds);
    setToken(response.token);
  }

  return (
    <ScrollContent>
      <RowGroup>
        {pipeline.lastDeliveryAt ? (
          <ListRow
            title="Connected"
            subtitle={`Last delivery: ${formatRelativeTime(pipeline.lastDeliveryAt, timeOptions)}`}
            leading={<IconBox icon="checkmark" tone="success" />}
          />
        ) : (
          <ListRow
            title="Waiting for your CI"
            subtitle="No delivery has arrived yet"
            leading={<IconBox icon="time-outline" tone="warning" />}
          />
        )}
      </RowGroup>
      <CopyableCard label="Webhook address" text={webhookUrl} />
      {token ? (
        <>
          <CopyableCard label="Source token" text={token} />
          <Notice
            tone="warning"
            icon="key-outline"
            message="Copy the token now. It won’t be shown again."
          />
        </>
      ) : (
        <>
          <Notice
            icon="key-outline"
            message="The source token was shown once. If it’s lost or has leaked, rotate it to get a new one."
          />
          <DestructiveButton
            label="Rotate token"
            confirmation={ROTATION_CONFIRMATION}
            onConfirm={rotateToken}
          />
        </>
      )}

      <SectionHeader title="In your CI" />
      <RowGroup>
        {CI_INSTRUCTIONS.map(({ icon, ...rowProps }) => (
          <ListRow
            key={icon}
            {...rowProps}
            subtitleLineCount={8}
            leading={<IconBox icon={icon} tone="neutral" />}
          />
        ))}
      </RowGroup>
      <CopyableCard
        label="Example"
        text={formatWebhookExample({
          webhookUrl,
          token: token ?? 'YOUR_TOKEN',
          branch: pipeline.defaultBranch,
        })}
        hint={
          token
            ? 'Run it in a terminal to post a test run.'
            : 'Replace YOUR_TOKEN, then run it in a terminal to post a test run.'
        }
      />
    </ScrollContent>
  );
}
