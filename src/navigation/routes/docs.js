export const DOC_ROUTES = [];
