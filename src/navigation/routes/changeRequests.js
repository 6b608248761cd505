export const CHANGE_REQUEST_ROUTES = [];
