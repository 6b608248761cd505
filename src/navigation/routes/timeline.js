export const TIMELINE_ROUTES = [];
