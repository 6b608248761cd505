export const DOC_ROUTES = [
  {
    name: 'Docs',
    path: 'docs',
    detailPlaceholder: {
      icon: 'document-text-outline',
      title: 'No doc selected',
      message: 'Choose a doc to read it here.',
    },
    getComponent: () => require('../../screens/docs/DocsScreen.js').default,
  },
  {
    name: 'Doc',
    path: 'docs/:docId',
    isDetail: true,
    listRoute: { name: 'Docs' },
    getComponent: () => require('../../screens/docs/DocScreen.js').default,
  },
  {
    name: 'DocEditor',
    path: 'docs/edit/:docId?',
    isDetail: true,
    listRoute: { name: 'Docs' },
    getComponent: () => require('../../screens/docs/DocEditorScreen.js').default,
  },
];
