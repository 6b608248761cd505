export const SPACING = { gutter: 16, card: 14, gap: 10 };
export const RADII = { hero: 20, card: 16, control: 12, iconBox: 10, pill: 999 };

export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 56;

export const LARGE_TEXT_MIN_SCALE = 1.5;
export const REGULAR_PHONE_MIN_WIDTH = 360;
export const TABLET_MIN_WIDTH = 600;
export const TWO_PANE_MIN_WIDTH = 900;
export const LIST_PANE_WIDTH = 380;
export const READING_MAX_WIDTH = 680;
export const DASHBOARD_MAX_WIDTH = 1280;
