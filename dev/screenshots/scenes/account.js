export const ACCOUNT_SCENES = [];
