module.exports = {
  ...require('./jest.node'),
  displayName: 'backend',
  testMatch: ['<rootDir>/__tests__/backend/**/*.test.ts'],
  globalSetup: '<rootDir>/__tests__/backend/support/start.ts',
  testTimeout: 120_000,
  // One server, one push outbox and one log serve every file.
  maxWorkers: 1,
};
