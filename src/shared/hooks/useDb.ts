import { createContext, useContext } from 'react';

import type { Db } from '@/shared/db/tables';

export const DbContext = createContext<Db | undefined>(undefined);

export function useDb(): Db {
  const db = useContext(DbContext);
  if (!db) throw new Error('The database is not open');
  return db;
}
