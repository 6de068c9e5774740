const node = require('./jest.node');

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/screens/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/screens/support/setup.ts'],
  moduleNameMapper: node.moduleNameMapper,
  modulePathIgnorePatterns: node.modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...node,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/(screens|backend|browser)/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
