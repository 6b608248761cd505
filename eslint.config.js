import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const DEV = { regex: '(^|/)(dev|tests)/', message: 'Product code must not import dev/ or tests/.' };
const FIREBASE = {
  regex: '^@?firebase',
  message: 'Import Firebase only in src/services/ and functions/.',
};
const REACT = { regex: '^(react|expo)', message: 'domain/ must load in plain Node.' };

function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/', 'dev/.data/', 'android/', 'ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['functions/**', 'dev/**', 'tests/**', 'benchmarks/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  restrictImports(['index.js', 'src/**/*.js'], [DEV, FIREBASE, forbidDirectories('functions')]),
  restrictImports(
    ['src/{components,hooks}/**/*.js'],
    [DEV, FIREBASE, forbidDirectories('functions', 'screens')],
  ),
  restrictImports(
    ['src/store/**/*.js'],
    [DEV, FIREBASE, forbidDirectories('functions', 'screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['src/services/**/*.js'],
    [DEV, forbidDirectories('functions', 'screens', 'components', 'hooks', 'store')],
  ),
  restrictImports(['functions/**/*.js'], [DEV, forbidDirectories('src')]),
  restrictImports(
    ['domain/**/*.js'],
    [DEV, FIREBASE, REACT, forbidDirectories('src', 'functions')],
  ),
]);
