import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const HERMES_GAPS = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  typescriptEslint.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-empty-pattern': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    name: 'CommonJS configuration and Jest module mocks',
    files: ['frontend/**/*.js', 'frontend/testing/**', 'frontend/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'code that runs on Hermes',
    files: ['core/src/**/*.ts', 'frontend/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'core/src/api/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_GAPS.map((gap) => ({ ...gap, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: MISSING_IN_HERMES },
        { selector: 'Property[key.name="signDisplay"]', message: MISSING_IN_HERMES },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', '@expo/vector-icons', 'date-fns', 'date-fns/locale'].map(
            (name) => ({
              name,
              allowTypeImports: true,
              message: 'Metro does not tree-shake. Import the single module.',
            }),
          ),
          patterns: [
            {
              regex: '^zod|/api/\\w+Schemas?(\\.ts)?$',
              allowTypeImports: true,
              message: 'Import only types, which keeps zod out of the app bundle.',
            },
          ],
        },
      ],
    },
  },
  {
    name: 'React components',
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next, 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'hint',
              'error',
              'placeholder',
              'alt',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
);
