import { describeReport } from './reportContent.js';

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function formatBullet(text, ...details) {
  const detailText = details.filter(Boolean).join(' · ');
  return detailText ? `• ${text} (${detailText})` : `• ${text}`;
}

/** Returns the report as the body of one message. */
export function formatReportAnnouncement(report, locale) {
  const {
    periodText,
    healthBadge,
    causeTexts,
    progress,
    deliveryText,
    metrics,
    highlights,
    lists,
  } = describeReport(report, locale);

  const paragraphs = [
    [
      `Status report, ${periodText}: ${healthBadge.label}`,
      ...causeTexts.map((text) => formatBullet(text)),
    ],
    [report.note?.text],
    [highlights.join(' ')],
    [
      formatBullet(`Progress: ${progress.value}`, progress.caption),
      formatBullet(deliveryText),
      ...metrics.map(({ label, value, badge }) => formatBullet(`${label}: ${value}`, badge?.label)),
    ],
    ...lists
      .filter(({ rows }) => rows.length > 0)
      .map(({ heading, rows }) => [
        heading,
        ...rows.map(({ title, badge }) => formatBullet(title, badge.label)),
      ]),
  ];
  return paragraphs.map(joinLines).filter(Boolean).join('\n\n');
}
