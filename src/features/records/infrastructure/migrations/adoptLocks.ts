import { pinIdOf } from '@/features/profiles/domain/pinHash';
import { VERSION_1 } from '@/features/profiles/domain/travellingLock';
import { readVersion1Pin, storePins } from '@/features/profiles/infrastructure/lockStore';
import type { Trx } from '@/shared/db/tables';

/**
 * Makes the PIN that version 1 kept for this phone the profile's own. No stamp changes, so sending
 * it cannot bring back a profile that was deleted elsewhere.
 */
export async function adoptLocks(trx: Trx): Promise<void> {
  for (const { id } of await trx.selectFrom('profiles').select('id').execute()) {
    const pin = await readVersion1Pin(id);
    if (!pin) continue;
    await storePins(id, [pin]);
    await trx
      .updateTable('profiles')
      .set({ locked: 1, lockFamily: VERSION_1, pinIds: pinIdOf(pin) })
      .where('id', '=', id)
      .execute();
  }
}
