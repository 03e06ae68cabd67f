const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'features', 'storage', 'platform', 'ui', 'i18n', 'scene', 'domain'];

/** Imports run one way. Each layer lists the layers that it may use. */
const MAY_IMPORT = {
  app: ['features'],
  features: ['storage', 'platform', 'ui', 'i18n', 'domain', 'scene/messages.ts'],
  storage: ['domain'],
  platform: ['storage/database.ts', 'domain'],
  ui: ['i18n', 'domain'],
  i18n: ['domain'],
  scene: ['domain'],
  domain: [],
};

module.exports = defineConfig([
  { ignores: ['dist', 'generated', '.expo', 'test-results'] },
  expo,
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./test', './tools'] },
            ...LAYERS.map((layer) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...MAY_IMPORT[layer]].map((path) => `./${path}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'three*', 'node:*'] }] },
  },
]);
