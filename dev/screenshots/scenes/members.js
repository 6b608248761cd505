export const MEMBER_SCENES = [];
