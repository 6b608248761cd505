export const DESIGN_ROUTES = [
  {
    name: 'Designs',
    path: 'designs',
    detailPlaceholder: {
      icon: 'color-palette-outline',
      title: 'No design selected',
      message: 'Choose a design to zoom in and read its spec.',
    },
    getComponent: () => require('../../screens/design/DesignsScreen.js').default,
  },
  {
    name: 'DesignEditor',
    path: 'designs/edit/:designItemId?',
    isDetail: true,
    listRoute: { name: 'Designs' },
    getComponent: () => require('../../screens/design/DesignEditorScreen.js').default,
  },
  {
    name: 'Design',
    path: 'designs/:designItemId',
    isDetail: true,
    listRoute: { name: 'Designs' },
    getComponent: () => require('../../screens/design/DesignScreen.js').default,
  },
  {
    name: 'ImageViewer',
    path: 'images/:imageId',
    isFullScreen: true,
    getComponent: () => require('../../screens/design/ImageViewerScreen.js').default,
  },
];
