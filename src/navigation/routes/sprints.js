export const SPRINT_ROUTES = [];
