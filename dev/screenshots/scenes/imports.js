export const IMPORT_SCENES = [];
