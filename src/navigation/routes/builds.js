export const BUILD_ROUTES = [
  {
    name: 'Pipelines',
    path: 'builds',
    detailPlaceholder: {
      icon: 'hammer-outline',
      title: 'No pipeline selected',
      message: 'Choose a pipeline to see its latest run.',
    },
    getComponent: () => require('../../screens/builds/PipelinesScreen.js').default,
  },
  {
    name: 'NewPipeline',
    path: 'builds/new',
    isDetail: true,
    listRoute: { name: 'Pipelines' },
    getComponent: () => require('../../screens/builds/NewPipelineScreen.js').default,
  },
  {
    name: 'PipelineRuns',
    path: 'builds/pipelines/:pipelineId',
    isDetail: true,
    listRoute: { name: 'Pipelines' },
    getComponent: () => require('../../screens/builds/PipelineRunsScreen.js').default,
  },
  {
    name: 'PipelineSettings',
    path: 'builds/pipelines/:pipelineId/settings',
    isDetail: true,
    listRoute: { name: 'Pipelines' },
    getComponent: () => require('../../screens/builds/PipelineSettingsScreen.js').default,
  },
  {
    name: 'PipelineWebhook',
    path: 'builds/pipelines/:pipelineId/webhook',
    isDetail: true,
    listRoute: { name: 'Pipelines' },
    getComponent: () => require('../../screens/builds/PipelineWebhookScreen.js').default,
  },
  {
    name: 'BuildRun',
    path: 'builds/runs/:runId',
    isDetail: true,
    listRoute: { name: 'Pipelines' },
    getComponent: () => require('../../screens/builds/BuildRunScreen.js').default,
  },
  {
    name: 'BuildLog',
    path: 'builds/runs/:runId/log',
    isFullScreen: true,
    getComponent: () => require('../../screens/builds/BuildLogScreen.js').default,
  },
];
