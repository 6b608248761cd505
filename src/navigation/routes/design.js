export const DESIGN_ROUTES = [];
