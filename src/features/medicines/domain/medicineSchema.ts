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
  zonedTimeSchema,
} from '@/shared/records/schemas';
import { changedFields } from '@/shared/utils/canonicalJson';
import { toZonedTime } from '@/shared/utils/days';

import { prescribe, restate } from './editHistory';
import {
  CHANGE_PARTS,
  historyFields,
  MOST_CHANGES,
  prescriptionOf,
  presentSchedule,
  tidyHistory,
} from './history';
import {
  FOOD_RULES,
  LONGEST_INTERVAL,
  STATES,
  type Change,
  type Medicine,
  type Prescription,
} from './medicine';
import { MEDICINE_PARTS } from './medicineParts';
import { historyFromVersion1, MOST_DOSES_A_DAY } from './version1Schedules';
import { MOST_DATINGS } from './wrongClock';

const MOST_TIMES = 48;

const text = textSchema(200);
const clock = z.iso.time({ precision: -1, error: 'A time must be written as HH:mm' });
const days = listSchema(z.int().min(0).max(6), MOST_TIMES).transform((list) =>
  [...new Set(list)].sort(),
);
const dates = z.object({ startDate: z.iso.date(), endDate: optional(z.iso.date()) });
const slotsUpTo = (most: number): z.ZodType<NonNullable<Change['times']>> =>
  listSchema(z.object({ id: idSchema, time: clock }), most).refine(
    (slots) => new Set(slots.map(({ id }) => id)).size === slots.length,
    'Two times of a medicine share a slot',
  );

const dating = z.object({
  from: zonedTimeSchema,
  dates: optional(dates),
  firstDay: optional(slotsUpTo(MOST_DOSES_A_DAY)),
});

const changeSchema = dating
  .extend({
    id: idSchema,
    serial: z.number(),
    strength: optional(text),
    amounts: optional(
      z.object({
        usual: text,
        bySlot: listSchema(z.object({ id: idSchema, amount: text }), 2 * MOST_TIMES),
      }),
    ),
    dosing: optional(
      z.object({
        food: optional(z.enum(FOOD_RULES)),
        days,
        everyDays: optional(z.int().min(2).max(LONGEST_INTERVAL)),
        whenNeeded: optional(z.literal(true)),
        slotIds: listSchema(idSchema, MOST_TIMES),
      }),
    ),
    times: optional(slotsUpTo(MOST_TIMES)),
    state: optional(z.enum(STATES)),
    supply: optional(z.object({ count: optional(z.number().min(0)) })),
    misdated: optional(listSchema(dating, MOST_DATINGS)),
    revisedAt: optional(stampSchema),
  })
  .refine(
    (change) => CHANGE_PARTS.some((part) => change[part] !== undefined),
    'A change must change something',
  ) satisfies z.ZodType<Change>;

const version1Schedule = dates.extend({
  from: z.iso.datetime({ local: true, precision: -1 }).length(16),
  slots: slotsUpTo(MOST_TIMES),
  days,
  active: z.boolean(),
});

const filedSchema = dates.extend({
  id: idSchema,
  profileId: idSchema,
  name: text.refine((name) => name.trim() !== '', 'A medicine needs a name'),
  strength: text.default(''),
  times: listSchema(clock, MOST_TIMES).transform((list) => [...new Set(list)].sort()),
  days,
  active: z.boolean(),
  history: optional(listSchema(changeSchema, CHANGE_PARTS.length * MOST_CHANGES)),
  schedules: optional(listSchema(version1Schedule, MOST_CHANGES)),
  updatedAt: stampSchema,
  stamps: partStampsSchema(MEDICINE_PARTS),
  deleted: notDeletedSchema,
});

type Filed = z.infer<typeof filedSchema>;

const savedAt = ({ updatedAt }: Filed): string => toZonedTime(Date.parse(updatedAt), 0);

/** The one schedule holds from the start date. It is said again when the record was saved, so that it beats older edits in a merge. */
function historyOfPlainFields(filed: Filed): Change[] {
  const slots = filed.times.map((time) => ({ id: time, time }));
  const from = `${filed.startDate}T00:00`;
  const history = historyFromVersion1([{ ...filed, slots, from }], filed);
  return restate(history, prescriptionOf(presentSchedule(history)), savedAt(filed));
}

/** Plain fields that differ from the end of the history are one more change. */
function withPlainFields(history: Change[], filed: Filed): Change[] {
  const { history: _, ...repeated } = historyFields(history);
  const { strength, times, days, startDate, endDate, active } = filed;
  const differing = changedFields(repeated, { strength, times, days, startDate, endDate, active });
  if (Object.keys(differing).length === 0) return history;
  const present = prescriptionOf(presentSchedule(history));
  const wanted: Prescription = {
    ...present,
    ...{ strength, days, startDate, endDate },
    ...(differing.times && { times: times.map((time) => ({ time })), whenNeeded: undefined }),
    ...('active' in differing && { state: active ? 'current' : 'paused' }),
  };
  return prescribe(history, wanted, savedAt(filed));
}

function historyOf(filed: Filed): Change[] {
  const { history = [], schedules = [] } = filed;
  const given = history.length > 0 ? history : historyFromVersion1(schedules, filed);
  return given.length > 0
    ? withPlainFields(tidyHistory(given), filed)
    : historyOfPlainFields(filed);
}

/** Reads a medicine with a history, with the schedules of format 1, or with its plain fields alone. */
export const medicineSchema = filedSchema.transform((filed): Medicine => {
  const { schedules, ...medicine } = filed;
  return withTidyStamps(MEDICINE_PARTS, { ...medicine, ...historyFields(historyOf(filed)) });
});

export const storedMedicineSchema: z.ZodType<Stored<Medicine>> = z.discriminatedUnion('deleted', [
  medicineSchema,
  markerSchema,
]);
