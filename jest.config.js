const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@testing/(.*)$': '<rootDir>/testing/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/testing'];

const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'victory',
  '@shopify/flash-list',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/testing/setupScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which doubles the run on a two-core machine.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
