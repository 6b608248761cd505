export const REPORT_SCENES = [];
