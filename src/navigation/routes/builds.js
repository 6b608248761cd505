export const BUILD_ROUTES = [];
