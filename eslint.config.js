const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer of app/src may import only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'state', 'services', 'utils'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./app/src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./app/src/${upperLayer}`),
}));

// Node and Chromium have these, so only a phone would show that Hermes does not.
const MISSING_ON_HERMES = [
  ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['formatRange', 'formatToParts'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on every platform.' }));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'app/src/services/generated/', 'e2e/results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['./app/src', './app/App.js', './app/index.js'],
              from: ['./dev', './e2e', './app/test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/constants/theme.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      // These browser globals would hide a missing import or variable of the same name.
      'no-restricted-globals': [
        'error',
        'Image',
        'Keyboard',
        'StyleSheet',
        'Text',
        'event',
        'location',
        'name',
        'navigation',
        'status',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a color of the theme.' },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start or End property, which follows the layout direction.',
        },
      ],
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
]);
