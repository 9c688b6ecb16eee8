import { z } from 'zod';

import type { Stored } from '@/shared/records/record';
import {
  idSchema,
  markerSchema,
  notDeletedSchema,
  optional,
  stampSchema,
  textSchema,
} from '@/shared/records/schemas';

import type { Medicine } from './medicine';
import { reschedule } from './schedule';

const MOST_TIMES = 48;

const clockSchema = z.iso.time({ precision: -1, error: 'A time must be written as HH:mm' });

const course = {
  days: z.array(z.int().min(0).max(6)).max(MOST_TIMES),
  startDate: z.iso.date(),
  endDate: optional(z.iso.date()),
  active: z.boolean(),
};

const scheduleSchema = z.object({
  from: z.iso.datetime({ local: true, precision: -1 }).length(16),
  slots: z
    .array(z.object({ id: idSchema, time: clockSchema }))
    .max(MOST_TIMES)
    .refine(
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
    times: z.array(clockSchema).max(MOST_TIMES),
    ...course,
    schedules: optional(z.array(scheduleSchema)),
    updatedAt: stampSchema,
    deleted: notDeletedSchema,
  })
  .transform(({ schedules = [], ...medicine }): Medicine => {
    const from =
      schedules.length > 0 ? medicine.updatedAt.slice(0, 16) : `${medicine.startDate}T00:00`;
    const times = medicine.times.map((time) => ({ time }));
    return { ...medicine, ...reschedule(schedules, medicine, times, from) };
  });

export const storedMedicineSchema: z.ZodType<Stored<Medicine>> = z.discriminatedUnion('deleted', [
  medicineSchema,
  markerSchema,
]);
