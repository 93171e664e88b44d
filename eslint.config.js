import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A server module may import those in earlier rows, and none in its own or a later one. */
const SERVER_LAYERS = [
  ['app-links', 'covers', 'health', 'regions'],
  ['members'],
  ['auth', 'notifications', 'media'],
  ['trust'],
  ['chat'],
  ['meetups', 'questions', 'posts', 'listings', 'magazine'],
  ['audiences', 'blocks', 'profiles', 'social', 'passwords', 'policies', 'support'],
  ['moderation', 'home', 'account'],
];

const unplaced = readdirSync(new URL('server/src/modules', import.meta.url)).filter(
  (name) => !SERVER_LAYERS.flat().includes(name),
);
if (unplaced.length > 0) throw new Error(`Add these modules to SERVER_LAYERS: ${unplaced.join(', ')}`);

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/test/**'];
const forbidImports = (regex, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] });
const HERMES = 'Hermes lacks this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android}', 'data', 'test-results']),
  { files: ['mobile/**'], extends: [expo] },
  {
    // The compiler checks what these rules do, and much faster.
    files: ['mobile/**'],
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx,js,mjs}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['contract/**'],
    ignores: TESTS,
    rules: forbidImports('^node:|^@hanin/|^\\.\\./', 'The contract does no I/O and imports no other workspace.'),
  },
  {
    files: ['contract/src/*/*.ts'],
    ignores: TESTS,
    rules: forbidImports('^node:|^@hanin/|^(\\.\\./){2}', 'The contract does no I/O and imports no other workspace.'),
  },
  {
    files: ['mobile/src/**'],
    ignores: TESTS,
    rules: forbidImports('@hanin/server|/server/|^node:', 'The app and the server share only the contract.'),
  },
  {
    files: ['server/**'],
    ignores: TESTS,
    rules: forbidImports('@hanin/mobile|/mobile/', 'The app and the server share only the contract.'),
  },
  {
    files: ['server/src/platform/**'],
    ignores: TESTS,
    rules: forbidImports('/modules|/mobile/', 'The platform knows no module.'),
  },
  SERVER_LAYERS.flatMap((layer, level) =>
    layer.map((name) => ({
      files: [`server/src/modules/${name}/**`],
      ignores: TESTS,
      rules: forbidImports(
        `^(\\.\\./)+(${SERVER_LAYERS.slice(level)
          .flat()
          .filter((other) => other !== name)
          .join('|')})/|/mobile/`,
        'Imports point down the layers in eslint.config.js.',
      ),
    })),
  ),
  {
    files: ['mobile/src/**', 'contract/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES })),
        {
          object: 'Alert',
          property: 'alert',
          message: 'It does nothing on the web. Use `confirm` from components/overlays.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXAttribute[name.name="maxLength"]', message: 'It breaks Hangul input. Show a counter.' },
      ],
    },
  },
);
