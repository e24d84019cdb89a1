import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/test/**', 'e2e/**'];
const PRIMITIVE_DIRECTORIES = ['components/ui', 'components/layout', 'components/navigation'];
/** A feature imports only the features listed after it. */
const FEATURE_DIRECTORIES = [
  'app-shell',
  'learner-mode',
  'learner-phone',
  'progress',
  'routines',
  'schedule',
  'settings',
  'account',
  'members',
  'device-link',
  'pin',
  'alerts',
  'pictures',
  'learners',
  'auth',
  'about',
  'access-codes',
  'requests',
].map((name) => `components/features/${name}`);

/** Builds a zone of import/no-restricted-paths. It exempts the generated API module, for its types. */
function forbidImports(importers, directories) {
  return {
    target: importers,
    from: directories.map((directory) => `${directory}/**`),
    except: ['**/services/api/generated.ts'],
  };
}

const IMPORT_ZONES = [
  forbidImports(['.'], ['dev', 'test', 'app']),
  forbidImports(['hooks'], ['components']),
  forbidImports(['store'], ['components', 'hooks']),
  forbidImports(['services'], ['components/features', 'store']),
  forbidImports(PRIMITIVE_DIRECTORIES, ['components/features', 'store', 'services']),
  forbidImports(['constants', 'utils'], ['components', 'hooks', 'store', 'services']),
  ...FEATURE_DIRECTORIES.slice(1).map((feature, index) =>
    forbidImports([feature], FEATURE_DIRECTORIES.slice(0, index + 1)),
  ),
];

export default defineConfig(
  globalIgnores(['backend', '**/dist', '**/.expo', '**/*generated.ts', '**/expo-env.d.ts', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'frontend/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  { files: ['frontend/**'], rules: { 'no-console': 'error' } },
  {
    files: ['frontend/components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[String.raw`JSXText[value=/\S/]`, 'JSXExpressionContainer > Literal[value=/./]'].map((text) => ({
          selector: `JSXElement[openingElement.name.name=/View$|^Surface$|^Touchable$/] > ${text}`,
          message: 'React Native renders strings only inside Text.',
        })),
      ],
    },
  },
  // Playwright names its fixture callback `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/dev/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: `${import.meta.dirname}/frontend`, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [...PRIMITIVE_DIRECTORIES, 'constants', 'utils'].map((directory) => `frontend/${directory}/**`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/api/generated'], allowTypeImports: true }] },
      ],
    },
  },
);
