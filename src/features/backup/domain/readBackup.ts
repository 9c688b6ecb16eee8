import { z } from 'zod';

import { adoptDoseEvent, plainDoseEventSchema } from '@/features/medicines/domain/doseEventSchema';
import type { Medicine } from '@/features/medicines/domain/medicine';
import {
  countRecords,
  FORMAT,
  noRecords,
  schemaFor,
  STORED_KINDS,
  type RecordOf,
} from '@/features/records/domain/kinds';
import { lastWrite } from '@/shared/records/lastWrite';
import { isLive, type RecordKind } from '@/shared/records/record';
import { stampSchema } from '@/shared/records/schemas';
import { BATCH_SIZE, letScreenDraw, type OnProgress } from '@/shared/utils/batches';

import { InvalidBackup, type Backup, type Logbook } from './backup';

// The records are checked one by one later, so that the first fault ends the work.
const list = z.custom<unknown[]>(Array.isArray, 'The list is missing');
const outlineSchema = z.object(
  {
    version: z
      .number('It must be a number')
      .refine(
        (version) => version === 1 || version === FORMAT,
        `This app reads versions 1 and ${FORMAT} only`,
      ),
    exportedAt: stampSchema,
    profiles: list,
    readings: list,
    medicines: list,
    doseEvents: list,
  },
  'Expected a version and four lists',
);

function parse<Value>(schema: z.ZodType<Value>, input: unknown, place: string): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path.length ? `, ${issue.path.join('.')}` : '';
  throw new InvalidBackup(`${place}${field}: ${issue?.message}.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackup('It is not JSON, or it was cut short.');
  }
}

const isPlainDose = (input: unknown): boolean =>
  input instanceof Object && !('slotId' in input) && !('deleted' in input && input.deleted);

/** Checks the whole file, and sorts its records by profile. */
export async function readBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  const file = parse(outlineSchema, parseJson(text), 'File');
  const total = countRecords(file);
  let done = 0;

  async function readList<Item extends { id: string }>(
    kind: RecordKind,
    read: (input: unknown, place: string) => Item,
  ): Promise<Map<string, Item>> {
    const items = new Map<string, Item>();
    for (const [index, input] of file[kind].entries()) {
      const place = `${STORED_KINDS[kind].noun} ${index + 1}`;
      const item = read(input, place);
      if (items.has(item.id)) throw new InvalidBackup(`${place}: Its id is used twice.`);
      items.set(item.id, item);
      if (++done % BATCH_SIZE > 0) continue;
      onProgress?.(done, total);
      await letScreenDraw();
    }
    return items;
  }

  const profileSchema = schemaFor('profiles', file.version);
  const profiles = await readList('profiles', (input, place) => parse(profileSchema, input, place));
  function owned<Item extends { profileId: string }>(schema: z.ZodType<Item>) {
    return (input: unknown, place: string): Item => {
      const item = parse(schema, input, place);
      if (profiles.has(item.profileId)) return item;
      throw new InvalidBackup(`${place}: Its profile is not in the file.`);
    };
  }
  const readings = await readList('readings', owned(schemaFor('readings', file.version)));
  const medicines = await readList('medicines', owned(schemaFor('medicines', file.version)));

  const doses = new Map<string, RecordOf<'doseEvents'>>();
  function keepDose(dose: RecordOf<'doseEvents'> | undefined): void {
    // Two plain events may answer the same dose.
    if (dose) doses.set(dose.id, lastWrite(doses.get(dose.id) ?? dose, dose));
  }
  /** Undefined when the medicine is deleted, as its doses are then. */
  function medicineFor(
    dose: { medicineId: string; profileId?: string },
    place: string,
  ): Medicine | undefined {
    const medicine = medicines.get(dose.medicineId);
    if (!medicine || (dose.profileId ?? medicine.profileId) !== medicine.profileId) {
      throw new InvalidBackup(`${place}: Its medicine is not in the file.`);
    }
    return isLive(medicine) ? medicine : undefined;
  }
  const readDose = owned(schemaFor('doseEvents', file.version));
  await readList('doseEvents', (input, place): { id: string } => {
    if (isPlainDose(input)) {
      const plain = parse(plainDoseEventSchema, input, place);
      const medicine = medicineFor(plain, place);
      keepDose(medicine && adoptDoseEvent(plain, medicine));
      return plain;
    }
    const dose = readDose(input, place);
    if (dose.deleted || medicineFor(dose, place)) keepDose(dose);
    return dose;
  });

  // A restore never deletes a profile, so a deleted one is passed over with its records.
  const logbooks = new Map<string, Logbook>();
  for (const profile of [...profiles.values()].filter(isLive)) {
    const records = { ...noRecords(), profiles: [profile] };
    logbooks.set(profile.id, { profile, records });
  }
  if (logbooks.size === 0) throw new InvalidBackup('It holds no profile.');
  for (const item of readings.values()) logbooks.get(item.profileId)?.records.readings.push(item);
  for (const item of medicines.values()) logbooks.get(item.profileId)?.records.medicines.push(item);
  for (const item of doses.values()) logbooks.get(item.profileId)?.records.doseEvents.push(item);
  return { exportedAt: file.exportedAt, logbooks: [...logbooks.values()] };
}
