import { boolean, object } from 'yup';
import { defineOptionalText, defineRequiredText } from '../validation.js';

// The host admits no placeholder and no credentials, so every request goes to the saved host.
const RETRY_URL_PATTERN = /^(https:\/\/([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?([/?][^\s\\#]*)?)?$/i;
const PLACEHOLDER_PATTERN = /\{(runId|number|attempt|commit)\}/g;

export const newPipelineSchema = object({
  name: defineRequiredText(80, 'Enter a pipeline name.'),
  defaultBranch: defineRequiredText(255, 'Enter a branch.').default('main'),
});

export const pipelineSettingsSchema = newPipelineSchema.shape({
  isDefault: boolean().default(false),
  workflowName: defineOptionalText(255),
  retryUrl: defineOptionalText(2000)
    .matches(RETRY_URL_PATTERN, 'Enter an https:// address, without a user name or password.')
    .test(
      'placeholders',
      'The placeholders are {runId}, {number}, {attempt} and {commit}.',
      (retryUrl) => !/[{}]/.test(retryUrl.replace(PLACEHOLDER_PATTERN, '')),
    ),
  retryAuthorization: defineOptionalText(4000).matches(
    /^[ -~]*$/,
    'Use one line of plain letters, digits and symbols.',
  ),
});

/** Fills the placeholders for `retryRun`. `{runId}` is the run's number if the CI reported no id. */
export function resolveRetryUrl(retryUrl, retryRun) {
  const values = { ...retryRun, runId: retryRun.externalId || retryRun.number };
  return retryUrl.replace(PLACEHOLDER_PATTERN, (placeholder, name) =>
    encodeURIComponent(values[name]),
  );
}

export function getWebhookUrl(functionsUrl, { projectId, pipelineId }) {
  return `${functionsUrl}/api-receiveBuildWebhook?project=${projectId}&pipeline=${pipelineId}`;
}

function quoteShellArgument(text) {
  return `'${text.replaceAll("'", "'\\''")}'`;
}

/** Returns a shell command that posts a passed run. Its number is 0, so real runs outrank it. */
export function formatWebhookExample({ webhookUrl, token, branch }) {
  const record = { number: 0, status: 'passed', branch, title: 'Test delivery', log: 'It works' };
  return [
    `curl ${quoteShellArgument(webhookUrl)}`,
    `-H ${quoteShellArgument(`Authorization: Bearer ${token}`)}`,
    `-H 'Content-Type: application/json'`,
    `--data-raw ${quoteShellArgument(JSON.stringify(record))}`,
  ].join(' \\\n  ');
}
