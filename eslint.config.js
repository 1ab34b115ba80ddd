const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureNames = readdirSync('src/features');

// A layer may import only the layers after it. Directories in one layer may import each other.
const layers = [
  ['app'],
  ['features'],
  ['components'],
  ['api', 'store'],
  ['services'],
  ['theme', 'locales', 'utils'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: layer,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports go from routes to features, components, api and store, then services.',
  })),
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
    message: 'Import another feature only through its index.ts.',
  })),
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './tests', './scripts'],
    message: 'Production code must not import development code.',
  },
];

// Metro does not tree-shake, so importing one of these entry points bundles the whole package.
const barrelImports = [
  { name: 'date-fns', message: "Import by subpath, such as 'date-fns/format'." },
  { name: 'date-fns/locale', message: "Import by subpath, such as 'date-fns/locale/de'." },
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/MaterialCommunityIcons'." },
  {
    name: '@expo-google-fonts/roboto',
    message: "Import by weight, such as '@expo-google-fonts/roboto/400Regular'.",
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'server', 'src/api/generated.ts']),
  expoConfig,
  {
    rules: {
      // tsc reports these, and the rules are slow because they parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
