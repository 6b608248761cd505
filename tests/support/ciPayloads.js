// Minimal bodies in the shapes that GitHub and GitLab document.

export function buildGithubRunEvent({ workflowName = 'CI', ...fields } = {}) {
  return {
    workflow: { name: workflowName },
    workflow_run: {
      id: 9001,
      run_number: 42,
      run_attempt: 1,
      status: 'completed',
      conclusion: 'failure',
      display_title: 'Round tax per line item',
      head_branch: 'main',
      head_sha: '9f2c1ab0',
      head_commit: { author: { name: 'Zoé Test' } },
      repository: { full_name: 'shop/web' },
      head_repository: { full_name: 'shop/web' },
      html_url: 'https://ci.example.test/runs/9001',
      run_started_at: '2027-01-04T10:00:00Z',
      updated_at: '2027-01-04T10:04:12Z',
      ...fields,
    },
  };
}

export function buildGithubJobEvent(fields) {
  return {
    workflow_job: {
      id: 501,
      run_id: 9001,
      run_attempt: 1,
      name: 'Test',
      status: 'completed',
      conclusion: 'failure',
      started_at: '2027-01-04T10:00:10Z',
      completed_at: '2027-01-04T10:01:00Z',
      steps: [
        { name: 'Install', conclusion: 'success' },
        { name: 'Run Jest', conclusion: 'failure' },
      ],
      ...fields,
    },
  };
}

export function buildGitlabPipelineEvent({ status = 'failed', jobId = 501, ...fields } = {}) {
  return {
    object_attributes: { id: 9001, iid: 42, status, ref: 'main', sha: '9f2c1ab0', ...fields },
    project: { web_url: 'https://ci.example.test/shop/web' },
    commit: { message: 'Round tax per line item\n\nDetails', author: { name: 'Zoé Test' } },
    builds: [{ id: jobId, name: 'Test', status }],
  };
}

export function buildGitlabJobEvent(fields) {
  return {
    build_id: 501,
    pipeline_id: 9001,
    build_name: 'Test',
    build_status: 'running',
    ...fields,
  };
}
