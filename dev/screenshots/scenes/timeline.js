export const TIMELINE_SCENES = [];
