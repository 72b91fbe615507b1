import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.*', 'frontend/tests/**'];

/** Each directory of the app, with the directories that it must not import from. */
const FORBIDDEN_DIRECTORIES = {
  app: [],
  components: ['app'],
  hooks: ['app', 'components'],
  services: ['app', 'components', 'hooks'],
  stores: ['app', 'components', 'hooks'],
  locales: ['app', 'components', 'hooks', 'services', 'stores'],
  theme: ['app', 'components', 'hooks', 'services', 'stores'],
  utils: ['app', 'components', 'hooks', 'services', 'stores', 'locales', 'theme'],
  config: ['app', 'components', 'hooks', 'services', 'stores', 'locales', 'theme'],
};

/** The types and limits of the API contract, which every directory may import. */
const CONTRACT_MODULES = 'services/api/(types|\\w+\\.gen)$';

const FLASH_LIST_IMPORT = {
  name: '@shopify/flash-list',
  allowTypeImports: true,
  message: 'Use List or PagedList from components/ui/, which handle late layout events and animate insertions.',
};

function restrictImports(files, directories, { paths = [FLASH_LIST_IMPORT], patterns = [] } = {}) {
  const forbiddenDirectories = [...directories, 'dev', 'tests'];
  const layerPattern = {
    regex: `^(\\.\\.?/)+(?!${CONTRACT_MODULES})(${forbiddenDirectories.join('|')})/`,
    message: `${files} must not import from ${forbiddenDirectories.join(', ')}.`,
  };
  return {
    files: [`frontend/${files}`],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns: [layerPattern, ...patterns] }],
    },
  };
}

const FEATURE_COMPONENT_IMPORT = { regex: '^\\.\\./\\w', message: 'components/ui/ must not import from a feature.' };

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
  restrictImports('index.ts', []),
  ...Object.entries(FORBIDDEN_DIRECTORIES).map(([directory, forbiddenDirectories]) =>
    restrictImports(`${directory}/**/*.{ts,tsx}`, forbiddenDirectories),
  ),
  restrictImports('components/ui/*.{ts,tsx}', ['app'], { patterns: [FEATURE_COMPONENT_IMPORT] }),
  restrictImports('components/ui/List.tsx', ['app'], { paths: [], patterns: [FEATURE_COMPONENT_IMPORT] }),
]);
