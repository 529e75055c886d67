import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './token-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => tokenStore.writeTokens(TOKENS));

test('reads the tokens that were written', async () => {
  expect(await tokenStore.readTokens()).toEqual(TOKENS);
});

test('reads null after the tokens are cleared', async () => {
  await tokenStore.clearTokens();

  expect(await tokenStore.readTokens()).toBeNull();
});

test('stores the tokens so that they are readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
