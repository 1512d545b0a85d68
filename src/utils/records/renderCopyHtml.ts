import type { TFunction } from 'i18next';

import { brandColors, lightTheme } from '@/theme';

import type { LabelledValue } from './describeReceipt';

/** A document that the phone lays out from cached figures. Every string is plain text. */
export interface OfflineCopy {
  fileName: string;
  title: string;
  headline: LabelledValue;
  fields: LabelledValue[];
  /** The last column holds amounts. */
  table?: { columns: string[]; rows: string[][]; total?: LabelledValue };
  note?: string;
}

export const PAGE_MARGIN_POINTS = 40;

const { colors, foreground } = lightTheme;

// The copy uses the phone's fonts: Android and iOS both include an Ethiopic one.
const STYLE_SHEET = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
body { margin: 0; font: 10pt/1.5 'Noto Sans Ethiopic', sans-serif; color: ${foreground.default}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
header { padding: 20pt; border-radius: 10pt; border-bottom: 4pt solid ${brandColors.gold}; background: ${brandColors.green}; color: ${brandColors.white}; }
h1 { display: flex; justify-content: space-between; margin: 0; font-size: 16pt; }
header p { margin: 0 0 14pt; text-align: right; }
header strong { display: block; font-size: 24pt; }
dl { display: flex; flex-wrap: wrap; margin: 16pt 0; padding: 8pt; border-radius: 10pt; background: ${colors.page}; }
dl div { box-sizing: border-box; width: 50%; padding: 8pt; }
dd { margin: 0; font-weight: bold; }
dt, th, footer { font-size: 9pt; color: ${foreground.muted}; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 5pt 8pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th:last-child, td:last-child { text-align: right; white-space: nowrap; }
td:nth-last-child(n + 4) { white-space: nowrap; }
.total { background: ${brandColors.mint}; font-weight: bold; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only way in which text enters the document, so that none of it is read as markup. */
function renderText(tag: string, text: string, attributes = ''): string {
  return `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;
}

function renderRow(tag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((cell) => renderText(tag, cell)).join('')}</tr>`;
}

function renderTable({ columns, rows, total }: NonNullable<OfflineCopy['table']>): string {
  const totalRow = total
    ? `<tr class="total">${renderText('td', total.label, ` colspan="${columns.length - 1}"`)}${renderText('td', total.value)}</tr>`
    : '';
  const bodyRows = rows.map((cells) => renderRow('td', cells)).join('');
  return `<table><thead>${renderRow('th', columns)}</thead><tbody>${bodyRows}${totalRow}</tbody></table>`;
}

export function renderCopyHtml(t: TFunction, copy: OfflineCopy): string {
  const fields = copy.fields.map(
    ({ label, value }) => `<div>${renderText('dt', label)}${renderText('dd', value)}</div>`,
  );
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">${renderText('title', copy.title)}<style>${STYLE_SHEET}</style></head>
<body>
<header>
<h1>${renderText('span', t('common.appName'))}${renderText('span', copy.title)}</h1>
${renderText('p', t('receipts.copy'))}
${renderText('span', copy.headline.label)}${renderText('strong', copy.headline.value)}
</header>
<dl>${fields.join('')}</dl>
${copy.table ? renderTable(copy.table) : ''}
<footer>${copy.note ? renderText('p', copy.note) : ''}${renderText('p', t('receipts.copyNote'))}</footer>
</body></html>`;
}
