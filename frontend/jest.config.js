const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  '@reduxjs/toolkit',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    setupFiles: ['<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/resetBetweenTests.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // expo-router's test library substitutes Reanimated's mock, which lacks hooks that the reorderable list uses.
      '^react-native-reanimated/mock$': '<rootDir>/test/actualReanimated.js',
    },
  };
}

// With a cold cache, each worker's first test transforms the whole app.
module.exports = { testTimeout: 300_000, projects: ['ios', 'android'].map(createProject) };
