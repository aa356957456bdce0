const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  variations: ['domain'],
  storage: ['domain'],
  services: ['storage', 'theme', 'domain'],
  stores: ['services', 'storage', 'domain'],
  i18n: ['services', 'variations', 'domain'],
  hooks: ['stores', 'i18n', 'services', 'storage', 'domain'],
  components: ['hooks', 'stores', 'i18n', 'services', 'theme', 'variations', 'domain'],
};

const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
];

// TypeScript and Node accept these, and Hermes lacks them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const TEST_FILES = ['**/*.test.{ts,tsx,js}', 'test/**'];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    rules: {
      // styled-components exports `styled` both ways and documents the default import.
      'import/no-named-as-default': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'The package index adds 2.6 MB. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
];
