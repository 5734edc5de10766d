const preset = require('jest-expo/jest-preset');

// The worked cases are in Korea time.
process.env.TZ = 'Asia/Seoul';

const ES_MODULES = ['d3-', 'internmap', 'lucide-react-native'];
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
};

module.exports = {
  passWithNoTests: false,
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.ts'],
      setupFiles: ['<rootDir>/tests/support/seed-properties.js'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/seed-properties.js',
        '<rootDir>/tests/support/native-modules.js',
      ],
    },
  ],
};
