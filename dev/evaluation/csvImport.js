// Usage: node dev/evaluation/csvImport.js backlog|spend PATH… [--currency USD] [--locale en-US] [--records]
// Prints what the importer reads from each CSV file, or from each one in a directory.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { parseBacklogCsv } from '../../domain/csv/backlogCsv.js';
import { parseSpendCsv } from '../../domain/csv/spendCsv.js';

const {
  values: { records: printsRecords, ...moneyOptions },
  positionals: [importKind, ...inputPaths],
} = parseArgs({
  allowPositionals: true,
  options: {
    currency: { type: 'string', default: 'USD' },
    locale: { type: 'string', default: 'en-US' },
    records: { type: 'boolean', default: false },
  },
});

const parseCsv = { backlog: parseBacklogCsv, spend: parseSpendCsv }[importKind];
if (!parseCsv) {
  throw new Error(`the first argument must be backlog or spend, received ${importKind}`);
}

function listFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath).map((fileName) => join(inputPath, fileName));
}

function printProblems(severity, problems) {
  for (const { rowNumber = '-', columnName = '-', message } of problems) {
    console.error(`  ${severity}, row ${rowNumber}, column ${columnName}: ${message}`);
  }
}

for (const filePath of inputPaths.flatMap(listFiles)) {
  const { items, entries, rows, errors, warnings } = parseCsv(
    readFileSync(filePath, 'utf8'),
    moneyOptions,
  );
  const records = items ?? entries;
  if (printsRecords) {
    records.forEach((record) => console.log(JSON.stringify(record)));
  } else {
    console.log(
      `${basename(filePath)}: ${records.length} read, ${rows.length} to store, ${errors.length} errors`,
    );
  }
  printProblems('error', errors);
  printProblems('warning', warnings);
  if (errors.length > 0) process.exitCode = 1;
}
