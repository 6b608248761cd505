export const MEMBER_ROUTES = [];
