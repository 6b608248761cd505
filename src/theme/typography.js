import { Platform } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const TEXT_STYLES = {
  heroFigure: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  pageTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  tileFigure: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  tabTitle: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  detailTitle: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.monospace, fontSize: 12, lineHeight: 19 },
};

// Has no lineHeight, which misaligns single-line input text on iOS. The input's box shows the focus.
export const INPUT_TEXT_STYLE = {
  fontFamily: FONTS.regular,
  fontSize: 15,
  paddingHorizontal: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
