import { lightColors as colors, SKY_COLORS } from '@/theme/colors';

import { markup } from './markup';

/**
 * A4 inside the margins is 697 × 1026 px in Chromium. WebKit lays a page out
 * narrower, but scales a wider body to fit, which gives the same proportions.
 */
export const PAGE_WIDTH = 696;
const PAGE_HEIGHT = 1000;

// Older Android WebViews lack `gap` in flex layouts, so this uses grids and margins.
export const STYLESHEET = markup`
@page { margin: 36pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
html {
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  width: ${PAGE_WIDTH}px;
  background: ${colors.surface};
  color: ${colors.onSurface};
  font: 11.5px/1.35 -apple-system, Roboto, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
svg { display: block }
svg text { font-size: 10px; fill: ${colors.onSurfaceVariant} }
h1 { font-size: 28px; line-height: 1.15; letter-spacing: -0.4px }
h2 { font-size: 15px }
small, dt, footer, thead { color: ${colors.onSurfaceVariant} }
small { font-size: 10.5px; font-weight: 400 }

.page { position: relative; min-height: ${PAGE_HEIGHT}px; padding-bottom: 32px }
.page + .page { page-break-before: always }
header, footer, .row { display: flex; align-items: center; justify-content: space-between }
header { padding-bottom: 10px; border-bottom: 1px solid ${colors.outlineVariant} }
header b { flex: 1 0 auto; margin: 0 16px 0 8px; font-size: 15px }
header small { text-align: right }
header svg { flex: none }
footer { position: absolute; right: 0; bottom: 0; left: 0; font-size: 10px }
section { margin-top: 22px; page-break-inside: avoid }
section > * + * { margin-top: 10px }
.subtitle { margin-top: 4px; font-size: 15px; color: ${colors.onSurfaceVariant} }

.figures { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)) minmax(max-content, 1fr); grid-gap: 12px 16px }
.figures div { align-self: end }
.figures dd { font-size: 18px; font-weight: 700 }
.figures dd + dd { font-size: 11.5px; font-weight: 400 }
.details div:last-child { grid-column: span 2 }
.details dd { font-size: 13px; font-weight: 600 }
.card { padding: 14px 20px; border-radius: 14px; background: ${colors.background} }
.hero { grid-template-columns: repeat(3, auto); padding: 18px 20px; color: ${SKY_COLORS.onSky}; background: ${SKY_COLORS.navy} }
.hero div { align-self: start }
.hero dd { font-size: 30px; line-height: 1.25 }
.hero div:first-child dt + dd { color: ${SKY_COLORS.sun} }
.hero dt, .hero small, .hero dd + dd { color: ${SKY_COLORS.onSkyVariant} }
.hero small { font-size: 15px }
.saved { color: ${colors.success} }
.amount { font-size: 26px; font-weight: 700 }
.badge { padding: 4px 12px; border-radius: 12px; font-weight: 700; background: ${colors.successContainer} }
.track, .track div { height: 10px; border-radius: 5px; background: ${colors.outlineVariant} }
.track { margin: 6px 0 8px }
.track div { background: ${colors.battery} }
.notice { padding: 9px 20px; border-radius: 10px }
.notice, .missing { color: ${colors.warning}; background: ${colors.warningContainer} }
.notes { display: grid; grid-template-columns: 160px 1fr; grid-gap: 4px 16px; font-size: 10.5px }

.legend { text-align: right }
.legend span { display: inline-block; margin-left: 14px }
.legend svg { display: inline-block; margin-right: 5px; vertical-align: -1px }

table { width: 100%; border-collapse: collapse; font-size: 10.5px }
th, td { height: 23px; padding: 3px 5px; border-bottom: 1px solid ${colors.surfaceVariant}; text-align: right }
th { width: 23%; font-size: 9.5px; font-weight: 600; vertical-align: bottom; border-color: ${colors.outline} }
th + th { width: 11% }
.tariffs th { width: auto }
td { white-space: nowrap }
th:first-child, td:first-child, .tariffs th, .tariffs td { text-align: left }
.tariffs td { padding: 5px; white-space: normal; vertical-align: top }
td em { margin-left: 6px; font-size: 9.5px; line-height: 1; font-style: normal; color: ${colors.warning} }
.total td { height: 28px; border: 0; font-weight: 700; background: ${colors.background} }
`;
