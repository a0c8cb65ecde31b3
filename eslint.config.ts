import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { join } from 'node:path';
import typescript from 'typescript-eslint';
import { noFeatureCycle } from './tools/lint/noFeatureCycle';
import { root } from './tools/support/root';

const tests = ['**/*.test.{ts,tsx}', 'e2e/*.spec.ts', '*/test/**'];
type Folders = string | string[];
const forbid = (target: Folders, from: Folders, message: string): object => ({ target, from, message });

const layers = [
  forbid('domain', ['server', 'mobile', 'tools', 'e2e'], 'The rules depend on nothing else.'),
  forbid('server/src', ['mobile', 'tools', 'e2e'], 'The server shares code only through domain.'),
  forbid('mobile', ['server', 'tools', 'e2e'], 'The app shares code only through domain.'),
  forbid(['server/src/platform', 'server/src/schema'], 'server/src/features', 'This layer knows no feature.'),
  forbid(
    ['services', 'store', 'utils'].map((folder) => `mobile/${folder}`),
    ['mobile/app', 'mobile/components'],
    'This layer knows no screen.',
  ),
  forbid(['mobile/components', 'mobile/hooks'], 'mobile/app', 'Nothing imports a route.'),
];

const resolveWith = (project: string): Record<string, unknown> => ({
  'import/resolver': { typescript: { project: join(root, project) } },
  // The rules below concern our own files, and reading every library would take most of the run.
  'import/ignore': ['node_modules'],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'data-demo*', 'test-results', '**/{expo-env,openapi}.d.ts']),
  expo,
  {
    settings: resolveWith('tsconfig.json'),
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: root, zones: layers }],
      // The type checker covers these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
    },
  },
  { files: ['mobile/**'], settings: resolveWith('mobile/tsconfig.json') },
  { files: ['mobile/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro and Jest load assets and mocks with require.
      '@typescript-eslint/no-require-imports': 'off',
      // A schema and its type may share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: tests, rules: { '@typescript-eslint/explicit-function-return-type': 'off', 'max-lines': 'off' } },
  {
    files: ['domain/src/**'],
    ignores: tests,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['server/src/features/**'],
    ignores: tests,
    plugins: { local: { rules: { 'no-feature-cycle': noFeatureCycle } } },
    rules: { 'local/no-feature-cycle': 'error' },
  },
  {
    ignores: ['mobile/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  // Playwright reads a fixture's needs from its object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
