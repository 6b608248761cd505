export const MESSAGE_SCENES = [];
