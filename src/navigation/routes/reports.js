export const REPORT_ROUTES = [
  {
    name: 'StatusReport',
    path: 'report',
    isDetail: true,
    getComponent: () => require('../../screens/reports/StatusReportScreen.js').default,
  },
  {
    name: 'ReportNoteEditor',
    path: 'report/notes/:periodId/:noteId?',
    isDetail: true,
    getComponent: () => require('../../screens/reports/ReportNoteEditorScreen.js').default,
  },
];
