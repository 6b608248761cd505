export const WORKSPACE_SCENES = [];
