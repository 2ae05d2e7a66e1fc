const path = require('node:path');

function getPackagePath(packageName, relativePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function createProject(platform) {
  const { transform, setupFiles } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/{src,dev,plugins}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/testing/timezoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/failOnConsoleOutput.ts', '<rootDir>/testing/setup.ts'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@reduxjs|@standard-schema|react-redux|immer|lucide-react-native|standard-navigation|color|axios|uuid))',
    ],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$': getPackagePath(
        'react-native-gesture-handler',
        'src/components/ReanimatedSwipeable',
      ),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Only ends a test that hangs. With an empty cache, a file's first render also compiles the
  // modules that React Native loads lazily.
  testTimeout: 240_000,
};
