export const QA_ROUTES = [
  {
    name: 'Qa',
    path: 'qa',
    detailPlaceholder: {
      icon: 'bug-outline',
      title: 'Nothing selected',
      message: 'Choose a checklist or a bug to see it here.',
    },
    getComponent: () => require('../../screens/qa/QaScreen.js').default,
  },
  {
    name: 'NewChecklist',
    path: 'checklists/new',
    isDetail: true,
    listRoute: { name: 'Qa' },
    getComponent: () => require('../../screens/qa/NewChecklistScreen.js').default,
  },
  {
    name: 'ChecklistEditor',
    path: 'checklists/edit/:checklistId',
    isDetail: true,
    listRoute: { name: 'Qa' },
    getComponent: () => require('../../screens/qa/ChecklistEditorScreen.js').default,
  },
  {
    name: 'ChecklistItemEditor',
    path: 'checklists/items/:checklistItemId',
    isDetail: true,
    listRoute: { name: 'Qa' },
    getComponent: () => require('../../screens/qa/ChecklistItemEditorScreen.js').default,
  },
  {
    name: 'Checklist',
    path: 'checklists/:checklistId',
    isDetail: true,
    listRoute: { name: 'Qa' },
    getComponent: () => require('../../screens/qa/ChecklistScreen.js').default,
  },
  {
    name: 'BugEditor',
    path: 'bugs/edit/:bugId?',
    isDetail: true,
    listRoute: { name: 'Qa', params: { view: 'bugs' } },
    getComponent: () => require('../../screens/qa/BugEditorScreen.js').default,
  },
  {
    name: 'Bug',
    path: 'bugs/:bugId',
    isDetail: true,
    listRoute: { name: 'Qa', params: { view: 'bugs' } },
    getComponent: () => require('../../screens/qa/BugScreen.js').default,
  },
];
