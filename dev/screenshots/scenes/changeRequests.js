export const CHANGE_REQUEST_SCENES = [];
