import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a token refresh in the background can be saved, and
// left out of backups, so that a session is never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @type {import('../interfaces').SecureStorage} */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
