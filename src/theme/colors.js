// `…Text` is for text and icons, `…Tint` goes behind them, and the bare color is for fills.

// Logs, code and image previews are dark in both themes.
const SHARED_COLORS = {
  transparent: 'transparent',
  backdrop: 'rgba(4, 8, 16, 0.6)',
  shadow: 'rgba(4, 8, 16, 0.3)',
  terminal: '#0B1220',
  terminalBorder: '#222D42',
  terminalText: '#D5DCE8',
  terminalTextSecondary: '#93A0B5',
  terminalError: '#FFB4B4',
  terminalErrorTint: '#3A1719',
  highlight: '#F6C453',
  onHighlight: '#111827',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F4F5F7',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF2',
  border: '#E3E6EB',
  inputBorder: '#858E9C',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryText: '#1D4ED8',
  primaryTint: '#E3ECFE',
  primaryTintStrong: '#C7D8FD',
  success: '#16A34A',
  successText: '#15703A',
  successTint: '#DCF7E5',
  warning: '#D97706',
  warningText: '#8A4B08',
  warningTint: '#FEF1D2',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FDE6E6',
  accentText: '#6D28D9',
  accentTint: '#EDE7FE',
  hero: '#0F172A',
  heroText: '#FFFFFF',
  heroTextSecondary: '#A5B1C4',
  heroTrack: '#2A3650',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0B0F14',
  surface: '#151B24',
  surfaceMuted: '#1F2733',
  border: '#28313F',
  inputBorder: '#667285',
  text: '#F3F5F8',
  textSecondary: '#9CA7B6',
  primary: '#2F6BF0',
  onPrimary: '#FFFFFF',
  primaryText: '#8AB4FF',
  primaryTint: '#16294A',
  primaryTintStrong: '#234078',
  success: '#22C55E',
  successText: '#5BDB8F',
  successTint: '#10301F',
  warning: '#F5A524',
  warningText: '#F6C453',
  warningTint: '#35270B',
  danger: '#DC2626',
  dangerText: '#FF9191',
  dangerTint: '#3A1719',
  accentText: '#C4B0FF',
  accentTint: '#291E4A',
  hero: '#16213A',
  heroText: '#FFFFFF',
  heroTextSecondary: '#A5B1C4',
  heroTrack: '#303E5C',
};

/** Returns the palette for content on a hero card, which is dark in both themes. */
export function createHeroColors(colors) {
  return {
    ...DARK_COLORS,
    surface: colors.hero,
    surfaceMuted: colors.heroTrack,
    border: colors.heroTrack,
    text: colors.heroText,
    textSecondary: colors.heroTextSecondary,
    primary: '#6FA0FF',
    primaryTint: '#213A6B',
    warning: DARK_COLORS.warningText,
    danger: DARK_COLORS.dangerText,
  };
}

/** Returns the palette for content on a selected row, whose own background is `primaryTint`. */
export function createSelectionColors(colors) {
  return { ...colors, primaryTint: colors.primaryTintStrong, surfaceMuted: colors.surface };
}

/** Maps each tone to the names of its colors. */
export const TONES = {
  neutral: { text: 'textSecondary', tint: 'surfaceMuted', fill: 'textSecondary' },
  primary: { text: 'primaryText', tint: 'primaryTint', fill: 'primary' },
  success: { text: 'successText', tint: 'successTint', fill: 'success' },
  warning: { text: 'warningText', tint: 'warningTint', fill: 'warning' },
  danger: { text: 'dangerText', tint: 'dangerTint', fill: 'danger' },
  accent: { text: 'accentText', tint: 'accentTint', fill: 'accentText' },
};
