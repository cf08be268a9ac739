// The time zone is fixed when a Jest worker starts, so test/runJest.mjs runs Jest once per zone.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'immer',
  'lucide-react-native',
  'react-redux',
  '@reduxjs/toolkit',
  'sonner-native',
  'standard-navigation',
  'unicode-segmenter',
  'uuid',
];

const sharedOptions = {
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(build|\\.build|ios|android)/'],
};

function createNodeProject(directory) {
  return {
    ...sharedOptions,
    displayName: directory,
    testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{js,jsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.js'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['logic', 'berlin', 'prebuild', 'simulation', 'e2e'].map(createNodeProject),
    ...['ios', 'android'].map(createPhoneProject),
  ],
};
