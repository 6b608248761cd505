import { pressButtons } from '../../browser.js';
import { DEMO_USERS } from '../../demo/users.js';

const BACKLOG_FILE = {
  name: 'Jira.csv',
  text: `Summary,Issue key,Status,Assignee,Custom field (Story Points)
Gift cards at checkout,PAY-11,In Progress,Mina Okafor,8
Split a payment over two cards,PAY-12,To Do,,13
Remember the last address,PAY-13,Done,jonas@example.com,3
Fraud check before capture,PAY-14,Parked,Priya Nair,5
Fix the VAT label,PAY-15,To Do,,0.5
Apple Pay on the web,PAY-16,To Do,,large
,PAY-17,To Do,,2`,
};

const SPEND_FILE = {
  name: 'statement.csv',
  text: `Date;Description;Category;Amount
02/03/2026;Staging cluster;Hosting;-3.120,40
05/03/2026;Accessibility audit;Contractors;-6.400,00
09/03/2026;Device testing refund;Licenses;180,00
11/03/2026;Workshop in Berlin;Travel;-940,00 €`,
};

const DEBIT_CREDIT_FILE = {
  name: 'account.csv',
  text: `Booked,Cleared,Description,Debit,Credit
2026-03-02,2026-03-03,Staging cluster,3120.40,
2026-03-09,2026-03-10,Device testing refund,,180.00`,
};

const WORKBOOK_FILE = { name: 'backlog.xlsx', text: 'PK\u0003\u0004\u0000' };

function chooseFile({ name, text }, ...nextSteps) {
  return async (page) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButtons('Choose a file')(page),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
    for (const runStep of nextSteps) await runStep(page);
  };
}

function pressControl(role, name) {
  return (page) => page.getByRole(role, { name }).click();
}

/** Starts the import without letting it reach the server. Without `totals`, it stays in progress. */
function startInterceptedImport(totals) {
  return async (page) => {
    // Replaces fetch, because an unanswered page.route sends its request when the page closes.
    await page.evaluate((result) => {
      const sendRequest = window.fetch;
      window.fetch = (resource, options) => {
        if (!String(resource).endsWith('api-importRecords')) return sendRequest(resource, options);
        return new Promise((resolve) => result && resolve(Response.json({ result })));
      };
    }, totals);
    await pressButtons(/^Import \d/)(page);
  };
}

function defineBacklogScene(name, ...steps) {
  return {
    name: `import-backlog-${name}`,
    path: 'import/backlog',
    prepare: chooseFile(BACKLOG_FILE, ...steps),
  };
}

export const IMPORT_SCENES = [
  { name: 'import-backlog', path: 'import/backlog' },
  defineBacklogScene('mapping'),
  defineBacklogScene('column', pressButtons(/^Title:/)),
  defineBacklogScene('status', pressButtons(/^Parked:/)),
  defineBacklogScene('rows', pressControl('tab', 'Rows')),
  defineBacklogScene('problems', pressControl('tab', 'Problems')),
  defineBacklogScene('progress', startInterceptedImport()),
  defineBacklogScene('complete', startInterceptedImport({ createdCount: 4, updatedCount: 1 })),
  {
    name: 'import-backlog-error',
    path: 'import/backlog',
    prepare: chooseFile(WORKBOOK_FILE),
    isPhoneOnly: true,
  },
  {
    name: 'import-backlog-restricted',
    path: 'import/backlog',
    user: DEMO_USERS.jonas,
    isPhoneOnly: true,
  },
  { name: 'import-spend', path: 'import/spend' },
  { name: 'import-spend-question', path: 'import/spend', prepare: chooseFile(SPEND_FILE) },
  {
    name: 'import-spend-credits',
    path: 'import/spend',
    prepare: chooseFile(DEBIT_CREDIT_FILE, pressControl('tab', 'Problems')),
    isPhoneOnly: true,
  },
  {
    name: 'import-spend-rows',
    path: 'import/spend',
    prepare: chooseFile(
      SPEND_FILE,
      pressButtons('Choose'),
      pressControl('radio', 'Day first'),
      pressControl('tab', 'Rows'),
    ),
  },
];
