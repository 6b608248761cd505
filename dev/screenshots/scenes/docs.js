export const DOC_SCENES = [];
