const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'gifted-charts-core',
  'lucide-react-native',
  'country-to-currency',
];

/** The platform presets omit the Babel preset and do not transform `.mjs`. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.[jt]sx?$': ['babel-jest', getBabelOptions(platform)],
      '\\.mjs$': ['babel-jest', getBabelOptions(platform)],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      // The Node build reaches the test server on loopback.
      '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    },
    setupFilesAfterEnv: ['<rootDir>/testing/setUpTests.ts'],
  };
}

function getBabelOptions(platform) {
  return {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/testing/startBackend.js',
  globalTeardown: '<rootDir>/testing/stopBackend.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
