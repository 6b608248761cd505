export const BUDGET_ROUTES = [
  {
    name: 'Budget',
    path: 'budget',
    getComponent: () => require('../../screens/budget/BudgetScreen.js').default,
  },
  {
    name: 'SpendEditor',
    path: 'budget/edit/:spendId?',
    isDetail: true,
    getComponent: () => require('../../screens/budget/SpendEditorScreen.js').default,
  },
];
