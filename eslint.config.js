const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const ENTRY_ONLY_IMPORTS = {
  regex: '^(@/|(\\.\\./)+|\\./)(dev|test|server)/',
  message: 'The app never imports dev/, test/ or server/. Inject a stand-in through Services.',
};

const PLATFORM_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react-native|@shopify|@gorhom|@/src/(components|context|hooks|services))',
  allowTypeImports: true,
  message: 'Pure modules run in plain Node. Take ids, clocks and I/O as parameters.',
};

const CHART_DEPENDENT_IMPORTS = {
  regex: '^@/src/(data|engraving|formats|playback|storage|sync)',
  message: 'These modules depend on src/chart, never the reverse.',
};

const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "The index bundles every icon. Import 'lucide-react-native/icons/<name>'.",
};

const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|take|drop|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: 'Hermes has no iterator helpers. Convert the iterator with Array.from.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Colour literals belong in src/theme/.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [ENTRY_ONLY_IMPORTS, ICON_INDEX_IMPORT, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  // server/ has its own configuration.
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/dist/',
    '**/generated/',
    '**/.expo/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['dev/index.web.tsx'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.wasm$'] }] },
  },
  // These packages are installed only by `npm run bench:peers`.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/jest/*.js'],
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'FinalizationRegistry',
        'Iterator',
        'Temporal',
      ],
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, COLOR_LITERAL],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL] } },
  restrictImports(['index.ts', '{app,src}/**/*.{ts,tsx}']),
  restrictImports(
    ['src/{api,data,engraving,formats,playback,storage,sync}/**/*.ts'],
    PLATFORM_IMPORTS,
  ),
  restrictImports(['src/chart/**/*.ts'], PLATFORM_IMPORTS, CHART_DEPENDENT_IMPORTS),
]);
