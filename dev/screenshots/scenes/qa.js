export const QA_SCENES = [];
