import type { SecretStore } from '@/src/services/secret-store';

const KEY_PREFIX = 'secret:';

/** Unencrypted: the browser preview holds only sessions of the development server. */
export function createBrowserSecretStore(): SecretStore {
  return {
    getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  };
}
