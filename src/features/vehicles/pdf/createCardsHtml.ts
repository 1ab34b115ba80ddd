import escapeHtml from 'escape-html';

import type { Vehicle } from '@/api';
import { createTranslator, type Language, type TranslationKey } from '@/locales';
import { fixedColors, lightColors } from '@/theme';

import { createQrSvg } from './createQrSvg';
import { formatShortCode } from '../common/formatShortCode';

export const A4_ASPECT_RATIO = 210 / 297;
const A4_WIDTH_PX = 794;
const LARGE_CARD_COUNT = 2;
const SMALL_CARD_COUNT = 3;

/** `--unit` is 1 mm on paper, 1/210 of the width in a preview, and scaled down in a small card. */
function toLength(millimetres: number): string {
  return `calc(${millimetres} * var(--unit))`;
}

// The 180 × 238 mm sheet fits inside the margins of both A4 (210 × 297) and Letter (216 × 279).
const STYLES = `
@page { margin: 10mm }
* { box-sizing: border-box; margin: 0 }
html { --page-unit: 1mm; --unit: var(--page-unit); background: ${fixedColors.white};
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
@media screen { html { --page-unit: calc(100vw / 210) } body { padding-top: ${toLength(22)} } }
body { width: ${toLength(180)}; margin: 0 auto; color: ${fixedColors.ink};
  font-family: Roboto, -apple-system, "Helvetica Neue", Arial, sans-serif; line-height: 1.25 }
header { height: ${toLength(29)}; padding-top: ${toLength(4)}; overflow: hidden }
h1 { font-size: ${toLength(7)}; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
header p { margin-top: ${toLength(1.5)}; font-size: ${toLength(3.7)}; color: ${lightColors.textSecondary} }
section { display: flex; justify-content: space-between; break-inside: avoid }
section + section { margin-top: ${toLength(6)}; --unit: calc(0.65 * var(--page-unit)) }
article { width: ${toLength(87)}; height: ${toLength(123)}; padding: ${toLength(2.5)};
  border: 1px dashed ${lightColors.control}; border-radius: ${toLength(6)} }
.card { height: 100%; display: flex; flex-direction: column; align-items: center; overflow: hidden;
  border: ${toLength(0.8)} solid ${lightColors.primary}; border-radius: ${toLength(4)}; text-align: center }
h2 { width: 100%; height: ${toLength(21)}; flex: none; display: flex; align-items: center; justify-content: center;
  padding: 0 ${toLength(5)}; font-size: ${toLength(6.4)}; line-height: 1.1;
  color: ${lightColors.onPrimary}; background: ${lightColors.primary} }
svg { width: ${toLength(70)}; height: ${toLength(70)}; flex: none }
.card p { padding: 0 ${toLength(4)}; font-size: ${toLength(4.4)} }
footer { width: 100%; display: flex; justify-content: space-between; margin-top: auto;
  padding: 0 ${toLength(6)} ${toLength(3)}; font-size: ${toLength(4)} }
footer b { color: ${lightColors.primary} }
footer span { letter-spacing: 0.1em }`;

/** Returns one page of cut-out windscreen cards. It holds no plate and no owner detail. */
export function createCardsHtml(
  { nickname, qrUrl, shortCode }: Pick<Vehicle, 'nickname' | 'qrUrl' | 'shortCode'>,
  language: Language,
): string {
  const t = createTranslator(language);
  const getText = (key: TranslationKey): string => escapeHtml(t(key, { nickname }));
  const card = `<article><div class="card">
<h2>${getText('vehicles.pdf.cardTitle')}</h2>
${createQrSvg(qrUrl)}
<p>${getText('vehicles.pdf.cardMessage')}</p>
<footer><b>Kerbnote</b><span>${escapeHtml(formatShortCode(shortCode))}</span></footer>
</div></article>`;

  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${A4_WIDTH_PX}">
<title>Kerbnote</title>
<style>${STYLES}</style>
</head>
<body>
<header><h1>${getText('vehicles.pdf.heading')}</h1><p>${getText('vehicles.pdf.instructions')}</p></header>
<section>${card.repeat(LARGE_CARD_COUNT)}</section>
<section>${card.repeat(SMALL_CARD_COUNT)}</section>
</body>
</html>`;
}
