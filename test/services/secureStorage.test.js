import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../../src/services/device/secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

describe('secureStorage', () => {
  it('returns the stored value', async () => {
    await secureStorage.setItem('session', 'token');

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('returns null after the key is removed', async () => {
    await secureStorage.setItem('session', 'token');

    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('keeps values out of backups', async () => {
    await secureStorage.setItem('session', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: 'after-first-unlock-this-device-only',
    });
  });
});
