// Lint rules for all code. The import rules keep the layers and stand-ins apart.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const OUTSIDE_THE_PRODUCT = [
  {
    regex: '(^|/)(dev|test|bench)/|^@ohtli/dev',
    message: 'The product works with dev/, test/ and bench/ deleted.',
  },
  {
    regex:
      '^@ohtli/(api|passenger|web|admin)(/|$)|/apps/|\\.\\./(passenger|web|admin|api/src)/',
    message: 'No app imports another. Share through packages/.',
  },
];

/** Each layer may import only those listed after it. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    files: layer.map((folder) => `${root}/${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...OUTSIDE_THE_PRODUCT,
            {
              regex: `\\.\\./(${layers
                .slice(0, index + 1)
                .flat()
                .join('|')})(/|$)`,
              message: 'Imports only run downward.',
            },
          ],
        },
      ],
    },
  }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Tests are not type-checked, so a missing import must be caught here.
    files: ['test/**', '**/*.test.ts'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-undef': 'error' },
  },
  {
    // Expo loads its configs as CommonJS.
    files: ['**/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.tsx', '**/hooks/**', '**/use[A-Z]*.ts'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: OUTSIDE_THE_PRODUCT }],
    },
  },
  layered('apps/api/src', [
    ['routes', 'realtime', 'jobs', 'cli'],
    ['controllers'],
    ['middleware'],
    ['services'],
    ['maps', 'gateways'],
    ['database'],
  ]),
  layered('apps/passenger', [
    ['navigation'],
    ['screens'],
    ['sections'],
    ['layout'],
    ['components'],
    ['hooks'],
    ['api', 'store', 'contexts'],
    ['utils', 'themes', 'translations', 'types'],
  ]),
  {
    files: ['apps/api/src/services/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Services read the clock that they are handed.',
        },
      ],
    },
  },
  {
    files: ['apps/passenger/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='tz']:not([callee.object.name='dayjs'])",
          message:
            "dayjs(x).tz() is wrong on Hermes. Add the server's offset to UTC.",
        },
      ],
    },
  }
);
