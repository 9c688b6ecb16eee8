import { secureStorage } from '@/shared/secrets/secureStorage';

const KEY = 'sync.token';

export const tokenStore = {
  read: (): Promise<string | null> => secureStorage.getItem(KEY),
  write: (token: string): Promise<void> => secureStorage.setItem(KEY, token),
  clear: (): Promise<void> => secureStorage.removeItem(KEY),
};
