import {
  createLongestReport,
  createTestReport,
  THIS_WEEK,
} from '../../../tests/support/statusReports.js';
import { formatReportAnnouncement } from './reportAnnouncement.js';

test('opens with the health, its causes and the note', () => {
  const report = createTestReport({
    summary: { openRiskCounts: { high: 1 } },
    notes: [{ text: 'We need an auditor.', updatedAt: THIS_WEEK }],
  });

  expect(formatReportAnnouncement(report, 'en-US').split('\n').slice(0, 4)).toEqual([
    'Status report, Jan 7 – Jan 13: Off track',
    '• 1 high risk is open',
    '',
    'We need an auditor.',
  ]);
});

test('fits the longest report into one message', () => {
  expect(formatReportAnnouncement(createLongestReport('a'), 'en-US').length).toBeLessThanOrEqual(
    4000,
  );
});
