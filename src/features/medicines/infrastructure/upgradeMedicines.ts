import type { Trx } from '@/shared/db/tables';

import { historyFromVersion1, type Version1Schedule } from '../domain/version1Schedules';

/** For the upgrade from format 1, after which the column `history` still holds its schedules. */
export async function upgradeMedicines(trx: Trx): Promise<void> {
  for (const row of await trx.selectFrom('medicines').selectAll().execute()) {
    const history = historyFromVersion1(JSON.parse(row.history) as Version1Schedule[], row);
    await trx
      .updateTable('medicines')
      .set({ history: JSON.stringify(history) })
      .where('id', '=', row.id)
      .execute();
  }
}
