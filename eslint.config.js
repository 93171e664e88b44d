import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A server module may import those in earlier rows, and none in its own or a later one. */
const SERVER_LAYERS = [
  ['app-links', 'covers', 'health', 'regions'],
  ['maps', 'members'],
  ['auth'],
  ['notifications', 'media'],
  ['trust'],
  ['chat'],
  ['meetups', 'questions', 'posts', 'listings', 'magazine'],
  [
    'alerts',
    'audiences',
    'bills',
    'blocks',
    'companions',
    'follows',
    'polls',
    'profiles',
    'saved',
    'search',
    'social',
    'passwords',
    'policies',
    'support',
  ],
  ['moderation', 'home', 'account'],
];

/** The same rule for the folders of mobile/src. */
const APP_LAYERS = [
  ['theme', 'i18n'],
  ['services'],
  ['lib'],
  ['components', 'navigation'],
  ['features'],
  ['screens'],
  ['shell'],
];

/** The same rule for the folders of mobile/src/features. */
const FEATURE_LAYERS = [
  ['media', 'notifications', 'settings', 'blocks', 'saved'],
  ['members'],
  ['regions'],
  ['safety', 'plans'],
  ['trust'],
  ['meetups', 'questions', 'posts', 'listings', 'magazine', 'companions'],
  ['chat'],
  ['alerts', 'auth', 'profiles', 'moderation'],
  ['home'],
];

function requireLayerForEach(folder, layers) {
  const unplaced = readdirSync(new URL(folder, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !layers.flat().includes(entry.name))
    .map((entry) => `${folder}/${entry.name}`);
  if (unplaced.length > 0) throw new Error(`Give these a layer in eslint.config.js: ${unplaced.join(', ')}`);
}
requireLayerForEach('server/src/modules', SERVER_LAYERS);
requireLayerForEach('mobile/src', APP_LAYERS);
requireLayerForEach('mobile/src/features', FEATURE_LAYERS);

/** A pattern for the folders that `name` may not import: the rest of its row, and all later rows. */
function notBelow(name, layers) {
  const others = layers.slice(layers.findIndex((layer) => layer.includes(name))).flat();
  return `(${others.filter((other) => other !== name).join('|')})`;
}

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/test/**'];
const forbidImports = (regex, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] });
const SERVER_CODE = '@hanin/server|/server/|^node:';
const layerRule = (folder, regex) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: forbidImports(
    regex,
    'Imports point down the layers in eslint.config.js, and the app and the server share only the contract.',
  ),
});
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
    rules: forbidImports(SERVER_CODE, 'The app and the server share only the contract.'),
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
  SERVER_LAYERS.flat().map((name) =>
    layerRule(`server/src/modules/${name}`, `^(\\.\\./)+${notBelow(name, SERVER_LAYERS)}/|/mobile/`),
  ),
  APP_LAYERS.flat().map((name) =>
    layerRule(`mobile/src/${name}`, `^(@/|(\\.\\./)+)${notBelow(name, APP_LAYERS)}/|${SERVER_CODE}`),
  ),
  FEATURE_LAYERS.flat().map((name) =>
    layerRule(
      `mobile/src/features/${name}`,
      `^(@/features/|(\\.\\./)+)${notBelow(name, FEATURE_LAYERS)}/|^(@/|(\\.\\./)+)${notBelow('features', APP_LAYERS)}/|${SERVER_CODE}`,
    ),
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
