import { expect, test } from '@playwright/test';
import { buildReportPdf } from '../../src/utils/reports/reportPdf.js';
import { createLongestReport } from '../support/statusReports.js';

const POINTS_PER_INCH = 72;
const PIXELS_PER_POINT = 4 / 3;
const LOCALES_BY_PAPER = { Letter: 'en-US', A4: 'de-DE' };
const FILLERS = {
  'wide letters': 'W',
  'Chinese text': '请重启服务器',
  'many short lines': 'a\n',
  'five long lines': `${'W'.repeat(125)}\n`,
};

async function openReport(page, filler, locale) {
  const { html, pageSize } = buildReportPdf(createLongestReport(filler), {
    locale,
    noteAuthorName: ''.padEnd(60, filler),
  });
  await page.setViewportSize({
    width: Math.floor(pageSize.width * PIXELS_PER_POINT),
    height: Math.floor(pageSize.height * PIXELS_PER_POINT),
  });
  await page.setContent(html);
  return pageSize;
}

for (const [paperName, locale] of Object.entries(LOCALES_BY_PAPER)) {
  test(`the longest report prints on one ${paperName} page`, async ({ page }) => {
    const { width, height } = await openReport(page, 'W', locale);

    const pdf = await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

for (const [description, filler] of Object.entries(FILLERS)) {
  test(`the page cuts nothing off the longest report of ${description}`, async ({ page }) => {
    await openReport(page, filler, LOCALES_BY_PAPER.A4);

    await expect(page.getByText(/Made with Milepost/)).toBeInViewport({ ratio: 1 });
  });
}

test('markup in a user’s text stays text', async ({ page }) => {
  await openReport(page, '</title><img src=x>"&lt;', 'en-US');

  await expect(page.locator('img')).toHaveCount(0);
  await expect(page.getByRole('heading', { level: 1 })).toContainText('</title><img src=x>"&lt;');
});
