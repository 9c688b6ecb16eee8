import { secureStorage } from '@/shared/secrets/secureStorage';

import type { TokenStore } from '../application/ports';

const KEY = 'sync.token';

export const secureTokenStore: TokenStore = {
  read: () => secureStorage.getItem(KEY),
  write: (token) => secureStorage.setItem(KEY, token),
  clear: () => secureStorage.removeItem(KEY),
};
