const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro resolves this to the source, whose worklets Babel then compiles.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/setupNativeMocks.tsx'],
    testMatch: ['<rootDir>/{components,hooks,services}/**/__tests__/*.test.{ts,tsx}'],
  };
}

module.exports = {
  // The first screen test of a run also compiles the app.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'Node',
      // This package ships only as an ES module.
      transformIgnorePatterns: ['/node_modules/(?!approx-string-match/)'],
      testMatch: ['<rootDir>/{constants,lib,plugins,store}/**/__tests__/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
