import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import regexp from 'eslint-plugin-regexp';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { LAYER_RESTRICTIONS } from './eslint.layers.js';

/** Imports run `test -> dev -> server, app -> rules` and never back. */
const FORBIDDEN_IMPORTS = {
  rules: ['server', 'app', 'dev', 'test'],
  server: ['app', 'dev', 'test'],
  app: ['server', 'dev', 'test'],
  dev: ['test'],
};

/** These directories are bundled into the phone app, where Node's modules do not exist. */
const PHONE_DIRECTORIES = ['rules', 'app'];

/** TypeScript's DOM library declares these, but they are absent or incomplete on Hermes. */
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'What only a browser needs is handed in from dev/app/browser.',
  },
  { selector: "JSXAttribute[name.name='aria-live']", message: 'iOS ignores aria-live. Use LiveRegion.' },
];

const LUCIDE_INDEX_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The index adds every icon to the bundle. Import lucide-react-native/icons/NAME.',
};

const IMPORT_ORDER = {
  groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', 'sibling'],
  alphabetize: { order: 'asc' },
};

function createImportRule([directory, forbiddenDirectories]) {
  const patterns = [
    {
      regex: `^(@egx/|(\\.\\./)+)(${forbiddenDirectories.join('|')})(-app)?(/|$)`,
      message: `${directory}/ must not import from ${forbiddenDirectories.join(', ')}.`,
    },
  ];
  if (PHONE_DIRECTORIES.includes(directory)) {
    patterns.push({ regex: '^node:', message: `${directory}/ runs on the phone, without Node's modules.` });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [LUCIDE_INDEX_RESTRICTION] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,.expo,android,ios,test-results,playwright-report}/', '**/*-env.d.ts']),
  js.configs.recommended,
  { linterOptions: { reportUnusedDisableDirectives: 'error' }, rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })] },
    rules: {
      'import-x/no-restricted-paths': ['error', LAYER_RESTRICTIONS],
      'import-x/order': ['error', IMPORT_ORDER],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{rules,server,app,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    plugins: { regexp },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'regexp/no-super-linear-backtracking': ['error', { report: 'potential' }],
      'regexp/no-super-linear-move': ['error', { report: 'potential' }],
    },
  },
  { files: ['{app,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: PHONE_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  Object.entries(FORBIDDEN_IMPORTS).map(createImportRule),
);
