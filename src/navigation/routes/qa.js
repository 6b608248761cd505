export const QA_ROUTES = [];
