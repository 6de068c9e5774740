/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import 'react-native-gesture-handler/jestSetup';
import '@/locales';

jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/lib/module/mock'),
  ...require('../fakes/workletRuntime'),
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo's own stubs for these two answer with nothing, so real implementations stand behind them.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID: () => randomUUID(),
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    digest: async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  };
});
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const driver = require('@/dev/nodeDriver').openNodeDriver();
    return {
      getAllAsync: driver.all,
      runAsync: async (sql, params) => ({ changes: await driver.run(sql, params) }),
      execAsync: driver.script,
    };
  }),
}));
