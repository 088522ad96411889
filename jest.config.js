const path = require('node:path');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/.build', '<rootDir>/bench/node_modules'];

const APP_DIRECTORIES = '{components,constants,hooks,modules,services,store,utils}';
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  'react-error-boundary',
];

function createNodeProject(displayName, testMatch) {
  const babelOptions = {
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  };
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.ts$': ['babel-jest', babelOptions] },
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createPhoneProject(platform, testMatch) {
  const babelOptions = {
    configFile: path.join(__dirname, 'babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    // `.test.ts` runs in Node; `.test.tsx` runs on the React Native presets.
    createNodeProject('unit', [
      `<rootDir>/${APP_DIRECTORIES}/**/*.test.ts`,
      '<rootDir>/{contract,plugins}/**/*.test.ts',
    ]),
    createNodeProject('backend', ['<rootDir>/{functions,operator,dev}/**/*.test.ts']),
    createPhoneProject('ios', [`<rootDir>/${APP_DIRECTORIES}/**/*.test.tsx`]),
    createPhoneProject('android', [
      `<rootDir>/${APP_DIRECTORIES}/**/*.{acceptance,native}.test.tsx`,
    ]),
    createNodeProject('e2e', ['<rootDir>/e2e/**/*.test.ts']),
  ],
};
