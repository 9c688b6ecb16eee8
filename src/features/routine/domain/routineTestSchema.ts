import { z } from 'zod';

import { timingFor } from '@/features/readings/domain/reading';
import { contextSchema, mealSchema } from '@/features/readings/domain/readingSchema';
import type { Stored } from '@/shared/records/record';
import {
  idSchema,
  listSchema,
  markerSchema,
  notDeletedSchema,
  optional,
  stampSchema,
  zonedTimeSchema,
} from '@/shared/records/schemas';

import { TESTED_TYPES, type RoutineTest } from './routineTest';

const MOST_TIMES = 48;

const setOf = <Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> =>
  listSchema(item, most).transform((list) => [...new Set(list)].sort());

export const routineTestSchema = z
  .object({
    id: idSchema,
    profileId: idSchema,
    type: z.enum(TESTED_TYPES),
    context: optional(contextSchema),
    meal: optional(mealSchema),
    hoursAfter: optional(z.literal([1, 2])),
    times: setOf(
      z.iso.time({ precision: -1, error: 'A time must be written as HH:mm' }),
      MOST_TIMES,
    ),
    days: setOf(z.int().min(0).max(6), 7),
    endDate: optional(z.iso.date()),
    setAt: zonedTimeSchema,
    updatedAt: stampSchema,
    deleted: notDeletedSchema,
  })
  .transform((test): RoutineTest => ({
    ...test,
    ...timingFor(test.type, { ...test, context: test.context ?? 'random' }),
  }));

export const storedRoutineTestSchema: z.ZodType<Stored<RoutineTest>> = z.discriminatedUnion(
  'deleted',
  [routineTestSchema, markerSchema],
);
