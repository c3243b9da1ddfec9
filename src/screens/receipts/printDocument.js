import {i18n} from '../../i18n';
import {html} from './html';

// Black and grey on white with system fonts, so that a document needs no network and little ink.
const STYLE = html`<style>
  @page {
    margin: 12mm 0;
  }
  body {
    margin: 0;
    color: #1b2130;
    font:
      14px/1.45 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  article {
    padding: 16px 48px;
  }
  article + article {
    page-break-before: always;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1,
  h2 {
    font-size: 24px;
    line-height: 1.25;
    margin-bottom: 6px;
  }
  h3,
  th {
    color: #525a6e;
    font-size: 12px;
    font-weight: 600;
  }
  h3 {
    margin-bottom: 4px;
  }
  header,
  section {
    display: flex;
    margin-bottom: 24px;
  }
  header {
    padding-bottom: 20px;
    border-bottom: 2px solid #1b2130;
  }
  header > div,
  section > div {
    flex: 1;
    min-width: 0;
  }
  header > div + div,
  section > div + div {
    margin-left: 32px;
  }
  table {
    width: 100%;
    margin-bottom: 16px;
    border-collapse: collapse;
  }
  tr {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 9px 0;
    border-bottom: 1px solid #d9dde9;
    text-align: left;
    vertical-align: top;
    word-break: break-word;
  }
  footer {
    margin-top: 32px;
    color: #525a6e;
    text-align: center;
  }
  .line {
    white-space: pre-line;
  }
  .right {
    text-align: right;
  }
  .number {
    padding-left: 24px;
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
  .totals {
    width: 55%;
    margin-left: auto;
    page-break-inside: avoid;
  }
  .totals td {
    padding-top: 4px;
    padding-bottom: 4px;
    border: 0;
  }
  .totals .total td {
    padding-top: 10px;
    padding-bottom: 10px;
    font-size: 20px;
    font-weight: 700;
  }
  .large {
    font-size: 17px;
  }
  .checkbox {
    display: inline-block;
    width: 14px;
    height: 14px;
    margin-right: 10px;
    border: 1.5px solid #525a6e;
    border-radius: 3px;
    vertical-align: -3px;
  }
</style>`;

/** Renders a paragraph for each of `lines`, and keeps the line breaks that the user typed. */
function renderLines(lines) {
  return lines.map(line => html`<p class="line">${line}</p>`);
}

/** Renders a titled block, or null if `lines` is empty. */
export function renderBlock(title, lines, className) {
  return lines.length > 0
    ? html`<div class="${className}">
        <h3>${title}</h3>
        ${renderLines(lines)}
      </div>`
    : null;
}

/** Renders the business at the left, and the document's `title` and `referenceLines` at the right. */
export function renderHeader(business, title, referenceLines) {
  return html`<header>
    <div>
      <h1>${business.name}</h1>
      ${renderLines(business.lines)}
    </div>
    <div class="right">
      <h2>${title}</h2>
      ${renderLines(referenceLines)}
    </div>
  </header>`;
}

/** Returns a self-contained HTML document in which each of `articles` starts a new page. */
export function renderDocument(title, articles) {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${articles.map(article => html`<article>${article}</article>`)}
      </body>
    </html>`.source;
}
