/** What every suite that runs under plain Node shares. */
module.exports = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.builds', '<rootDir>/dist'],
};
