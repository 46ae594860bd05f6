const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

module.exports = defineConfig([
  globalIgnores(['server/', 'dist/', 'coverage/', '**/.expo/', 'src/api/generated/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'import/order': ['error', { 'newlines-between': 'ignore', groups: [['builtin', 'external']] }],
      // tsc checks these, and the plugin parses every imported package to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'The index bundles every icon set. Use components/Icon.' },
            { name: '@expo-google-fonts/inter', message: 'The index bundles every weight. Use theme.' },
          ],
          patterns: [
            { regex: '^\\.{1,2}/(\\.\\./)*(dev|test)/', message: 'The release has no dev/ or test/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Define colors in src/theme.' },
      ],
    },
  },
]);
