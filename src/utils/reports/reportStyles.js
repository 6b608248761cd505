import { createHeroColors, LIGHT_COLORS as colors, TONES } from '../../theme/colors.js';

const heroColors = createHeroColors(colors);

const toneRules = Object.entries(TONES).map(
  ([tone, { text, tint }]) => `.${tone} { color: ${colors[text]}; background: ${colors[tint]}; }`,
);

// A Letter page is 1,056 CSS pixels high in Chromium, and fewer in WebKit, which prints at a larger
// scale. Line clamps keep the longest content under the max-height of main, so nothing is cut off.
// The text goes through renderHtml, so it must hold no quotation mark or angle bracket.
export const REPORT_STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; min-width: 0; margin: 0; padding: 0; }
  body { font: 11.5px/15px -apple-system, Inter, Roboto, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  main { display: grid; gap: 10px; align-content: start; max-height: 985px; overflow: hidden; padding: 32px 40px 0; }
  h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.4px; }
  h2 { margin-bottom: 4px; font-size: 9px; letter-spacing: 0.7px; text-transform: uppercase; }
  h2, .secondary { color: ${colors.textSecondary}; }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16px; }
  header .badge { flex: none; padding: 7px 14px; font-size: 14px; }
  footer { font-size: 9px; }
  .columns { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; gap: 10px; }
  .card { padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 12px; }
  .hero { gap: 28px; padding: 14px 18px; border-radius: 14px; color: ${heroColors.text}; background: ${colors.hero}; }
  .hero h2, .hero .secondary { color: ${heroColors.textSecondary}; }
  .hero .figure { margin-right: 4px; font-size: 32px; line-height: 36px; }
  .cause { line-height: 17px; }
  .figure { font-size: 21px; line-height: 25px; font-weight: 700; letter-spacing: -0.5px; }
  .track, .fill { height: 5px; border-radius: 3px; }
  .track { margin: 6px 0 8px; background: ${heroColors.surfaceMuted}; }
  .fill { background: ${heroColors.primary}; }
  .badge { display: inline-block; padding: 0 7px; border-radius: 99px; font-size: 9.5px; font-weight: 600; }
  .metric .badge, .highlight + .highlight { margin-top: 5px; }
  .note { border-color: ${colors.primaryTint}; background: ${colors.primaryTint}; }
  .note h2 { color: ${colors.primaryText}; }
  .row + .row { margin-top: 4px; padding-top: 4px; border-top: 1px solid ${colors.border}; }
  .one-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .row-title, .highlight { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; }
  .row-title { -webkit-line-clamp: 2; }
  .highlight { -webkit-line-clamp: 3; }
  svg { display: block; font-size: 9px; fill: ${colors.textSecondary}; }
  polygon { fill: ${colors.primary}; fill-opacity: 0.12; }
  polyline { fill: none; stroke-linejoin: round; }
  circle { fill: ${colors.primary}; }
  .grid { stroke: ${colors.border}; }
  .ideal { stroke: ${colors.textSecondary}; stroke-dasharray: 3 4; }
  .remaining { stroke: ${colors.primary}; stroke-width: 2; }
  ${toneRules.join('\n')}
`;
