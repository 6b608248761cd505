export const BUILD_SCENES = [];
