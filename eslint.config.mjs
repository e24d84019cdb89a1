import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/test/**', 'e2e/**'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Forbids `files` from importing the given directories of frontend/, except for their types. */
function forbidImports(files, directories) {
  const group = [...directories, ...DEVELOPMENT_DIRECTORIES].flatMap((name) => [
    `@/${name}/**`,
    `**/../${name}/**`,
    `./${name}/**`,
  ]);
  return {
    files,
    ignores: [...TEST_FILES, 'frontend/dev/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, allowTypeImports: true }] }] },
  };
}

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
  forbidImports(['frontend/**/*.{ts,tsx}'], ['app']),
  forbidImports(['frontend/store/**'], ['app', 'components']),
  forbidImports(['frontend/services/**'], ['app', 'components/features', 'store']),
  forbidImports(
    ['frontend/{constants,utils}/**', 'frontend/components/{ui,layout,navigation}/**'],
    ['app', 'components/features', 'store', 'services'],
  ),
);
