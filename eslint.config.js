import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

// Each layer may import only the layers after it.
const APP_LAYERS = ['app', 'modules', 'components', 'state', 'lib', 'schemas'];
const TOOLING = ['dev', 'tests', 'scripts'];
const TESTS = ['**/tests/**', '{jest,vitest,playwright}.config.*'];

const zones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), ...TOOLING],
  })),
  { target: ['index.tsx', 'AppRoot.tsx'], from: TOOLING },
  { target: 'backend', from: [...APP_LAYERS.slice(0, -1), ...TOOLING] },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'android', 'ios', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  {
    files: ['*.tsx', ...APP_LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/backend/**'],
              allowTypeImports: true,
              message: 'The app takes only the route types from the backend.',
            },
          ],
        },
      ],
    },
  },
  prettier
);
