export const DESIGN_SCENES = [];
