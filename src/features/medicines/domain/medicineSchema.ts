import { z } from 'zod';

import { withTidyStamps } from '@/shared/records/parts';
import type { Stored } from '@/shared/records/record';
import {
  idSchema,
  listSchema,
  markerSchema,
  notDeletedSchema,
  optional,
  partStampsSchema,
  stampSchema,
  textSchema,
} from '@/shared/records/schemas';

import type { Medicine } from './medicine';
import { MEDICINE_PARTS } from './medicineParts';
import { reschedule } from './schedule';

const MOST_TIMES = 48;
const MOST_SCHEDULES = 5000;

const clockSchema = z.iso.time({ precision: -1, error: 'A time must be written as HH:mm' });

const course = {
  days: listSchema(z.int().min(0).max(6), MOST_TIMES),
  startDate: z.iso.date(),
  endDate: optional(z.iso.date()),
  active: z.boolean(),
};

const scheduleSchema = z.object({
  from: z.iso.datetime({ local: true, precision: -1 }).length(16),
  slots: listSchema(z.object({ id: idSchema, time: clockSchema }), MOST_TIMES).refine(
    (slots) => new Set(slots.map(({ id }) => id)).size === slots.length,
    'Two times of a medicine share a slot',
  ),
  ...course,
});

/** Where the plain fields differ from the history, or there is none, they are the newest schedule. */
export const medicineSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    name: textSchema(200).refine((name) => name.trim() !== '', 'A medicine needs a name'),
    strength: textSchema(200).default(''),
    times: listSchema(clockSchema, MOST_TIMES),
    ...course,
    schedules: optional(listSchema(scheduleSchema, MOST_SCHEDULES)),
    updatedAt: stampSchema,
    stamps: partStampsSchema(MEDICINE_PARTS),
    deleted: notDeletedSchema,
  })
  .transform(({ schedules = [], ...medicine }): Medicine => {
    const from =
      schedules.length > 0 ? medicine.updatedAt.slice(0, 16) : `${medicine.startDate}T00:00`;
    const times = medicine.times.map((time) => ({ time }));
    return withTidyStamps(MEDICINE_PARTS, {
      ...medicine,
      ...reschedule(schedules, medicine, times, from),
    });
  });

export const storedMedicineSchema: z.ZodType<Stored<Medicine>> = z.discriminatedUnion('deleted', [
  medicineSchema,
  markerSchema,
]);
