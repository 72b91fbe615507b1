import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.*', 'frontend/tests/**'];

/** Each layer of the app, with the layers above it, which it must not import. */
const FORBIDDEN_IMPORTS = {
  app: [],
  components: ['app'],
  hooks: ['app', 'components'],
  services: ['app', 'components', 'hooks'],
  stores: ['app', 'components', 'hooks'],
  locales: ['app', 'components', 'hooks', 'stores'],
  theme: ['app', 'components', 'hooks', 'services', 'stores'],
  utils: ['app', 'components', 'hooks', 'stores', 'theme'],
};

export default defineConfig([
  globalIgnores(['**/*.gen.*', '**/dist', '**/.expo', '.local', 'backend', 'frontend/android', 'frontend/ios']),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The compiler checks these, and faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.mts'],
    extends: [expoConfig.filter((config) => config.languageOptions?.parser).map(({ files, ...config }) => config)],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-namespace': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([layer, upperLayers]) => ({
    files: [`frontend/${layer}/**`],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(\\.\\./)+(${[...upperLayers, 'dev', 'tests'].join('|')})/`,
              message: `${layer}/ imports only from the layers below it, and never from dev/ or tests/.`,
            },
          ],
        },
      ],
    },
  })),
]);
