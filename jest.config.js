const path = require('node:path');

const LUCIDE_CJS_DIRECTORY = path.dirname(require.resolve('lucide-react-native'));
const PURE_MODULES = 'src/(api|chart|data|engraving|formats|playback|storage|sync)';
const PURE_TEST_PATTERNS = [`<rootDir>/${PURE_MODULES}/`, '<rootDir>/test/'];
/** Packages that publish untranspiled ES modules, in addition to those that jest-expo lists. */
const ESM_PACKAGES = '@shopify|@gorhom|immer';

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }] };
}

function createPlatformProject(platform, directories) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: PURE_TEST_PATTERNS,
    testEnvironment: '<rootDir>/test/jest/skia-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, ...createBabelTransform(platform) },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': path.join(LUCIDE_CJS_DIRECTORY, 'icons/$1'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/jest/native-mocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/fail-on-console-error.js'],
  };
}

module.exports = {
  // The first render of the router transforms every route.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testRegex: [`/${PURE_MODULES}/.*\\.test\\.ts$`, '/test/__tests__/.*\\.test\\.ts$'],
      transform: { '\\.ts$': '<rootDir>/test/jest/esbuild-transformer.js' },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFilesAfterEnv: ['<rootDir>/test/jest/fail-on-console-error.js'],
    },
    createPlatformProject('ios', ['src']),
    // The screens reach platform differences through these modules, so they run under one preset.
    createPlatformProject('android', ['src/components/controls', 'src/hooks', 'src/services']),
  ],
};
