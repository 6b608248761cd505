export const SPRINT_SCENES = [];
