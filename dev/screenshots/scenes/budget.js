export const BUDGET_SCENES = [];
