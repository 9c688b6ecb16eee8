import type { Trx } from '@/shared/db/tables';

export interface Migration {
  statements: readonly string[];
  /**
   * What SQL cannot do. These use today's code, so they run once the statements of every later
   * version have given the tables today's shape.
   */
  rewrites?: readonly ((trx: Trx) => Promise<void>)[];
}
