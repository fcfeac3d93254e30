import { formatDate } from '../dates/formatDate';
import type { IsoDate } from '../dates/isoDate';
import { t } from '../i18n/i18n';
import { joinDetails } from '../i18n/joinDetails';
import { A4_PAGE } from '../services/printServices';
import { lightColors as colors } from '../theme/colors';
import type { Markup } from './markup';

export interface EmbeddedFont {
  family: 'Inter' | 'Inter Tight';
  weight: number;
  base64: string;
}

const IS_IOS = '(-webkit-touch-callout: none)';
const SYSTEM_FONTS = '-apple-system, Roboto, sans-serif';
const DISPLAY_FONTS = `'Inter Tight', ${SYSTEM_FONTS}`;

const CONTENT_CSS = `
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { font: 9pt/1.4 Inter, ${SYSTEM_FONTS}; color: ${colors.text}; overflow-wrap: anywhere; }
  h1 { font: 700 26pt/1.15 ${DISPLAY_FONTS}; letter-spacing: -0.4pt; }
  h2 { font: 700 13pt/1.2 ${DISPLAY_FONTS}; margin-bottom: 4pt; }
  section { margin-top: 20pt; }
  .unbroken, tr { break-inside: avoid; }

  .introduction { margin-top: 6pt; color: ${colors.textMuted}; }
  dl { display: flex; flex-wrap: wrap; gap: 8pt 0; margin-top: 14pt; padding: 12pt 14pt;
    border-radius: 10pt; background: ${colors.background}; }
  dl > div { flex: 1; }
  dt { font-size: 7.5pt; color: ${colors.textMuted}; }
  dd, .strong { font-weight: 600; }
  dl > .name { flex-basis: 100%; }
  .name dd { font: 700 15pt/1.25 ${DISPLAY_FONTS}; }
  .name dd:empty { height: 20pt; border-bottom: 0.5pt solid ${colors.textMuted}; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th, td { padding: 3.5pt 8pt 3.5pt 0; text-align: left; vertical-align: baseline;
    border-bottom: 0.5pt solid ${colors.border}; }
  th { font-size: 7.5pt; font-weight: 400; color: ${colors.textMuted}; border-color: ${colors.text}; }
  th:last-child, td:last-child { padding-right: 0; }
  thead { break-inside: avoid; break-after: avoid; }
  .label { width: 25%; }
  .narrow { width: 15%; }
  .days { width: 8%; }
  .article { width: 30%; }
  .number, .status { text-align: right; }
  td.number { font-variant-numeric: tabular-nums; }
  .year { margin-top: 10pt; }
  .year-label { width: 8%; font: 700 10pt/1.2 ${DISPLAY_FONTS}; color: ${colors.accent}; }
  .total { display: flex; justify-content: space-between; align-items: baseline; padding-top: 4pt;
    font-weight: 600; break-before: avoid; break-inside: avoid; }
  .total b { font: 700 17pt/1.2 ${DISPLAY_FONTS}; color: ${colors.accent}; }

  .muted, .footnote { color: ${colors.textMuted}; }
  .assumed, .remark { color: ${colors.warning}; }
  .footnote, .remark { font-size: 8pt; }
  .remark { font-weight: 600; }
  p.footnote, p.remark { margin-top: 5pt; }`;

function buildFontCss({ family, weight, base64 }: EmbeddedFont): string {
  return `
    @font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap;
      src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * Android takes its margins from `@page`, and iOS from the print options. WebKit does not repeat a
 * `thead` after a page break, so on iOS each year's table stays on one page where it fits.
 */
function buildPageCss(today: IsoDate): string {
  const { top, right, bottom, left } = A4_PAGE.margins;
  const footer = joinDetails(t('statement.title'), formatDate(today), t('statement.kind'));
  const footerStyle = `font: 7.5pt Inter, ${SYSTEM_FONTS}; color: ${colors.textMuted};`;
  return `
    @supports not ${IS_IOS} {
      @page {
        size: A4;
        margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
        @bottom-left { content: ${JSON.stringify(footer)}; ${footerStyle} }
        @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
      }
    }
    @supports ${IS_IOS} { .year + .year { break-inside: avoid; } }`;
}

/** Nothing here is escaped, so the style sheet must contain no user text. */
export function renderStyles(fonts: readonly EmbeddedFont[], today: IsoDate): Markup {
  const css = [...fonts.map(buildFontCss), buildPageCss(today), CONTENT_CSS].join('');
  return { source: `<style>${css}</style>` };
}
