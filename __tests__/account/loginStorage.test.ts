import fc from 'fast-check';
import { loginStorage } from '@/lib/account/loginStorage';

function keychain() {
  const values = new Map();
  const life = { writesLeft: Infinity };
  const spend = () => {
    if (life.writesLeft-- <= 0) throw new Error('Killed');
  };
  return {
    values,
    life,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      spend();
      if (Buffer.byteLength(value) > 2048 || !/^[\w.-]+$/.test(key)) throw new Error('Refused');
      values.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      spend();
      values.delete(key);
    },
  };
}

test('a login of any length and script survives a restart, and leaves nothing when removed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'binary', maxLength: 2500, size: 'max' }), { minLength: 1, maxLength: 3 }),
      async (logins) => {
        const secure = keychain();
        for (const login of logins) await loginStorage(secure).setItem('login', login);
        expect(await loginStorage(secure).getItem('login')).toBe(logins.at(-1));
        await loginStorage(secure).removeItem('login');
        expect(secure.values.size).toBe(0);
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test('being killed at any point of a renewal leaves the old login or the new, whole', async () => {
  const [old, renewed] = ['a'.repeat(1800), 'b'.repeat(1300)];
  const found = new Set();
  for (let writes = 0; writes < 9; writes++) {
    const secure = keychain();
    await loginStorage(secure).setItem('login', old);
    secure.life.writesLeft = writes;
    await Promise.allSettled([loginStorage(secure).setItem('login', renewed)]);
    found.add(await loginStorage(secure).getItem('login'));
  }
  expect([...found]).toEqual([old, renewed]);
});
