export const RISK_ROUTES = [
  {
    name: 'Risks',
    path: 'risks',
    getComponent: () => require('../../screens/risks/RisksScreen.js').default,
  },
  {
    name: 'RiskEditor',
    path: 'risks/edit/:riskId?',
    isDetail: true,
    getComponent: () => require('../../screens/risks/RiskEditorScreen.js').default,
  },
];
