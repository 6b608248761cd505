// Usage: node dev/evaluation/evaluateDocs.js DIR
// Renders each Markdown file under DIR, and each `markdown` example of its JSON files, with the
// app's components. It runs in Jest, which provides the React Native environment.
import { resolve } from 'node:path';
import jest from 'jest';
import jestConfig from '../../jest.config.js';

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) throw new Error('Usage: node dev/evaluation/evaluateDocs.js DIR');

const config = {
  ...jestConfig.projects.find(({ displayName }) => displayName === 'components'),
  rootDir: resolve(import.meta.dirname, '../..'),
  testMatch: ['<rootDir>/dev/evaluation/renderDocs.js'],
};
process.env.DOCS_DIRECTORY = resolve(inputDirectory);
await jest.run(['--config', JSON.stringify(config), '--verbose=false']);
