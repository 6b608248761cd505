export const INBOX_SCENES = [];
