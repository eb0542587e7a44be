import { builtinModules } from 'node:module';
import { fileURLToPath } from 'node:url';

import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import tailwind from 'eslint-plugin-tailwindcss';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'mobile/tests/**', '*.config.ts'];
const TOOLING_DIRECTORIES = ['dev', 'phone', 'preview', 'e2e', 'bench', 'tests'];
const NODE_MODULE = `^(node:|(${builtinModules.join('|')})$)`;
const REACT_FILES = ['{mobile,dev/phone,dev/preview,dev/fakes/mobile}/**/*.{ts,tsx}'];

// NativeWind compiles these classes to nothing on a phone, or to something other than in a browser.
const BROWSER_ONLY_CLASS = String.raw`/(^|[\s:!])(-?space-[xy]-|divide-|grid(\s|$|-)|(sticky|fixed|truncate|block|inline(-\w+)?)(\s|$)|transition|cursor-|whitespace-|bg-gradient-|(hover|dark):)/`;
// Class lists are also held in constants, lookup tables and functions named after them.
const CLASS_LIST_OWNER = `:matches(${[
  'JSXAttribute[name.name=/[cC]lassName$/]',
  'Property[key.name=/[cC]lassName$/]',
  '[id.name=/([cC]lassName|CLASS_NAMES?)$/]',
  'CallExpression[callee.name="clsx"]',
].join(', ')})`;

/** Returns a config that forbids the source in `directory` to import `workspaces` or `modules`. */
function restrictImports(directory, workspaces, modules = []) {
  const workspaceNames = workspaces.join('|');
  const patterns = [String.raw`^(@cinque/|(\./)?(\.\./)+)(${workspaceNames})(/|$)`, ...modules].map(
    (regex) => ({
      regex,
      message: `Imports run one way; ${directory} must not depend on this module.`,
    }),
  );
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', '.data', 'screenshots', 'test-results']),
  { files: REACT_FILES, extends: [expo] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{mobile,dev/*}/*.js', 'mobile/tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Tests are not type-checked, so only this rule reports a missing import.
  { files: TEST_FILES, rules: { 'no-undef': 'error' } },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**/*.test.ts'], languageOptions: { globals: globals.browser } },
  restrictImports('core', ['server', 'mobile', ...TOOLING_DIRECTORIES], [NODE_MODULE]),
  restrictImports('server', ['mobile', ...TOOLING_DIRECTORIES]),
  restrictImports('mobile', ['server', ...TOOLING_DIRECTORIES], [NODE_MODULE, '^react-(dom|native-web)']),
  restrictImports('dev', ['e2e', 'bench']),
  {
    files: ['{core,server}/src/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/extensions': ['.ts'], 'import/resolver': { node: { extensions: ['.ts'] } } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: REACT_FILES,
    // The compiler reports the same faults.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'location'],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'Use ConfirmDialog.' },
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/constants/colors.ts', 'mobile/app.config.ts'],
    plugins: { tailwindcss: tailwind },
    settings: {
      tailwindcss: {
        config: fileURLToPath(new URL('mobile/tailwind.config.js', import.meta.url)),
        cssFiles: [],
      },
    },
    rules: {
      'tailwindcss/no-custom-classname': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `${CLASS_LIST_OWNER} :matches(Literal[value=${BROWSER_ONLY_CLASS}], TemplateElement[value.raw=${BROWSER_ONLY_CLASS}])`,
          message: 'This class has no effect, or another effect, on a phone.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a token from constants/colors.ts.',
        },
        {
          selector:
            'BinaryExpression[left.object.name="Platform"][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
          message: 'mobile targets iOS and Android only; give the preview a fake adapter.',
        },
      ],
    },
  },
);
