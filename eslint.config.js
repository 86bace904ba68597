const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const { importZones } = require('./eslint.layout');

const missingFromHermes = 'Tests would pass, but the phone has no such thing.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev-data']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external', 'internal'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // These parse every library that is imported, to check what the compiler already does.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'catalogue/**/*.ts', 'domain/**/*.ts'],
    // The map's page runs in a web view, and the other two in Node.
    ignores: ['**/*.test.{ts,tsx}', 'app/map-page/**', 'app/app.config.ts', 'app/buildMapPage.ts'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'Temporal',
          'Buffer',
          '__dirname',
          '__DEV__',
          'crypto',
          'document',
          'localStorage',
          'navigator',
          'window',
        ].map((name) => ({ name, message: missingFromHermes })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingFromHermes },
        { property: 'formatToParts', message: missingFromHermes },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: missingFromHermes,
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'app/src/{catalogue,database,device,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['drizzle-orm*'], message: 'SQL lives in database/.' }] },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'app/src/database/bodyField.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TemplateElement[value.raw=/json_extract|->> *\\x27/]',
          message: 'Name the field with bodyField, which the compiler checks.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
]);
