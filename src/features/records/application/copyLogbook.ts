import { doseId } from '@/features/medicines/domain/dose';
import { append } from '@/features/medicines/domain/editHistory';
import { historyFields } from '@/features/medicines/domain/history';
import { MEDICINE_PARTS } from '@/features/medicines/domain/medicineParts';
import { listMedicines } from '@/features/medicines/infrastructure/medicineTable';
import { tagSpeller } from '@/features/readings/application/storeReadings';
import { listRoutine } from '@/features/routine/infrastructure/routineTable';
import type { Trx } from '@/shared/db/tables';
import { derivedId } from '@/shared/records/derivedId';
import { revise } from '@/shared/records/parts';
import { isLive, type RecordKind } from '@/shared/records/record';
import { toZonedTime } from '@/shared/utils/days';
import { foldCase } from '@/shared/utils/text';

import type { LiveOfKind } from '../domain/kinds';
import { RECORD_TABLES } from '../infrastructure/recordTables';

/** Gives one profile the records of another, under new ids. A second run adds nothing. */
export async function copyLogbook(trx: Trx, fromId: string, profileId: string): Promise<void> {
  const copyId = (id: string): string => derivedId(profileId, 'copy', id);

  function copy<Kind extends RecordKind>(
    kind: Kind,
    adapt: (record: LiveOfKind[Kind]) => LiveOfKind[Kind],
  ): Promise<void> {
    const table = RECORD_TABLES[kind];
    return table.eachBatch(trx, fromId, async (records) => {
      const copies = records.filter(isLive).map((record) => ({ ...adapt(record), profileId }));
      const held = await table.find(
        trx,
        copies.map(({ id }) => id),
      );
      await table.put(
        trx,
        copies.filter(({ id }) => !held.has(id)),
      );
    });
  }

  const spell = await tagSpeller(trx, profileId);
  await copy('readings', (reading) => ({
    ...reading,
    // A meter's or the health app's reading gets the id that reading it again would give it.
    id: reading.sourceId
      ? derivedId(profileId, reading.source, reading.sourceId)
      : copyId(reading.id),
    tags: reading.tags.map((tag) => spell(tag)),
  }));

  const names = new Set((await listMedicines(trx, profileId)).map(({ name }) => foldCase(name)));
  await copy('medicines', (medicine) => {
    const moved = { ...medicine, id: copyId(medicine.id) };
    // A medicine that is in both must not ring twice.
    return names.has(foldCase(medicine.name))
      ? revise(
          MEDICINE_PARTS,
          moved,
          historyFields(append(moved.history, { state: 'paused' }, toZonedTime(Date.now()))),
        )
      : moved;
  });
  await copy('doseEvents', (event) => {
    const moved = { ...event, medicineId: copyId(event.medicineId) };
    return { ...moved, id: doseId(moved) };
  });

  // Two routines would ask for each test twice.
  if ((await listRoutine(trx, profileId)).length === 0) {
    await copy('routineTests', (test) => ({ ...test, id: copyId(test.id) }));
  }
}
