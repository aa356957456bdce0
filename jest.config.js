module.exports = {
  // On a cold cache, the first test of a file also transforms React Native.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/setup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupAfterEnv.js'],
    moduleNameMapper: {
      // The package exports ES modules to React Native, and Jest loads CommonJS.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // Metro bundles this source too. Babel cannot find the worklets in the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  })),
};
