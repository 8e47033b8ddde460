const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_IMPORTS = ['@dev/*', '@testing/*', '**/dev/**', '**/testing/**'];
const UI_LAYERS = ['screens', 'navigation', 'components'];

/** Imports point one way: screens → stores → storage, sync, services → domain. */
function restrictImports(files, layers, packages = []) {
  const group = [...TOOLING_IMPORTS, ...layers.flatMap((layer) => [`@/${layer}`, `@/${layer}/*`])];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group, message: 'This import crosses a layer boundary. See docs/architecture.md.' },
            ...packages.map((regex) => ({ regex, message: 'This layer must run without this package.' })),
          ],
        },
      ],
    },
  };
}

// Physical sides do not mirror in Arabic; NativeWind drops or miscompiles the others on a phone.
const DIRECTION_UNSAFE_CLASS =
  '/(^|\\s)-?(m[lr]-|p[lr]-|left-|right-|border-[lrse](-|\\s|$)|rounded-([lr]|[tb][lr])(-|\\s|$)|text-(start|end|left|right)|rtl:|ltr:|space-x-)/';
const DIRECTION_MESSAGE = 'Use ms-, me-, ps-, pe-, start-, end-, rounded-s- or the align prop of Text.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'screenshots', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and the rules misread the default exports of big.js, axios and i18next.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/components/ui/**'], ['screens', 'navigation', 'stores', 'domain', 'storage', 'sync']),
  restrictImports(['src/stores/**'], UI_LAYERS),
  restrictImports(['src/{storage,sync,services,api}/**'], [...UI_LAYERS, 'stores']),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, 'stores', 'storage', 'sync', 'services', 'i18n', 'theme'],
    ['^(react|expo|zustand|axios)'],
  ),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '^(title|subtitle|label|message|placeholder|hint|accessibilityLabel|accessibilityHint)$',
            ],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['^(title|subtitle|label|message)$'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${DIRECTION_UNSAFE_CLASS}]`,
          message: DIRECTION_MESSAGE,
        },
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] TemplateElement[value.raw=${DIRECTION_UNSAFE_CLASS}]`,
          message: DIRECTION_MESSAGE,
        },
        {
          selector: 'MemberExpression[object.name="I18nManager"][property.name="isRTL"]',
          message: 'I18nManager.isRTL is stale until the next launch. Use useDirection().',
        },
      ],
    },
  },
]);
