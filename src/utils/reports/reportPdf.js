import { calculateProgressPercent } from '../../../domain/summary.js';
import { formatFullDate } from '../dateFormat.js';
import { renderBurndownSvg } from './burndownSvg.js';
import { renderHtml } from './html.js';
import { describeReport } from './reportContent.js';
import { REPORT_STYLES } from './reportStyles.js';

const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_LOCALE_PATTERN = /-(US|CA|MX)\b/;
const MAX_NOTE_LINE_COUNT = 5;

function renderBadge(badge) {
  return badge && renderHtml`<span class="badge ${badge.tone}">${badge.label}</span>`;
}

function renderHero({ summary }, { progress, deliveryText, healthBadge, causeTexts }) {
  return renderHtml`<section class="hero columns">
    <div>
      <h2>Progress</h2>
      <p>
        <span class="figure">${progress.value}</span>
        <span class="secondary">${progress.caption}</span>
      </p>
      <div class="track">
        <div class="fill" style="width: ${calculateProgressPercent(summary) ?? 0}%"></div>
      </div>
      <p class="secondary">${deliveryText}</p>
    </div>
    <div>
      <h2>Why it’s ${healthBadge.label}</h2>
      ${causeTexts.map((text) => renderHtml`<p class="cause one-line">• ${text}</p>`)}
      ${causeTexts.length === 0 && 'Risks, builds, milestones and budget raise no concern.'}
    </div>
  </section>`;
}

function renderMetric({ label, value, caption, badge }) {
  return renderHtml`<section class="card metric">
    <h2>${label}</h2>
    <p class="figure one-line">${value}</p>
    <p class="secondary">${caption}</p>
    ${renderBadge(badge)}
  </section>`;
}

function renderNote({ text }, authorName) {
  const lines = text.split(/\n+/);
  // A note of many short lines runs on as one paragraph, so that it fits the page whole.
  const paragraphs = lines.length > MAX_NOTE_LINE_COUNT ? [text] : lines;
  return renderHtml`<section class="card note">
    <h2 class="one-line">Note from ${authorName}</h2>
    ${paragraphs.map((paragraph) => renderHtml`<p dir="auto">${paragraph}</p>`)}
  </section>`;
}

function renderBurndown({ period, burndown }) {
  return renderHtml`<section class="card">
    <h2 class="one-line">Burndown · ${period.sprint.name}</h2>
    ${renderBurndownSvg(burndown)}
  </section>`;
}

function renderRow({ title, detail, badge }) {
  return renderHtml`<div class="row">
    <p class="row-title" dir="auto">${title}</p>
    <p class="secondary one-line">${renderBadge(badge)} ${detail}</p>
  </div>`;
}

function renderList({ heading, rows, emptyText }) {
  return renderHtml`<section class="card">
    <h2 class="one-line">${heading}</h2>
    ${rows.length > 0 ? rows.map(renderRow) : renderHtml`<p class="secondary">${emptyText}</p>`}
  </section>`;
}

function renderPage(report, content, noteAuthorName) {
  return renderHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${report.project.name} status report</title>
        <style>
          ${REPORT_STYLES}
        </style>
      </head>
      <body>
        <main>
          <header>
            <div>
              <h1 class="one-line">${report.project.name}</h1>
              <p class="secondary one-line">Status report · ${content.periodText}</p>
            </div>
            ${renderBadge(content.healthBadge)}
          </header>
          ${renderHero(report, content)} ${report.note && renderNote(report.note, noteAuthorName)}
          <div class="columns">${content.metrics.map(renderMetric)}</div>
          <div class="columns">
            <section class="card">
              <h2>Highlights</h2>
              ${content.highlights.map((text) => renderHtml`<p class="highlight">${text}</p>`)}
            </section>
            ${report.burndown && renderBurndown(report)}
          </div>
          <div class="columns">${content.lists.map(renderList)}</div>
          <footer class="secondary">
            Made with Milepost on ${formatFullDate(report.currentDate)}. Health, progress, spend,
            milestones and risks are as of that day. Changes compare with the period before.
          </footer>
        </main>
      </body>
    </html>`;
}

/** Returns the `{ fileName, html, pageSize }` that the file service prints and shares. */
export function buildReportPdf(report, { locale, noteAuthorName }) {
  return {
    fileName: `${report.project.keyPrefix}-status-${report.currentDate}.pdf`,
    html: renderPage(report, describeReport(report, locale), noteAuthorName).source,
    pageSize: LETTER_LOCALE_PATTERN.test(locale) ? LETTER_SIZE : A4_SIZE,
  };
}
