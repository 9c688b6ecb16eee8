import { z } from 'zod';

import { withTidyStamps } from '@/shared/records/parts';
import type { Stored } from '@/shared/records/record';
import {
  idSchema,
  markerSchema,
  notDeletedSchema,
  optional,
  partStampsSchema,
  stampSchema,
  textSchema,
  zonedTimeSchema,
} from '@/shared/records/schemas';
import { clockOf, dayOf, offsetOf, toZonedTime } from '@/shared/utils/days';

import { ANSWERS, doseId, type DoseEvent } from './dose';
import type { Medicine } from './medicine';
import { DOSE_PARTS } from './medicineParts';
import { planOn, timelineOf } from './schedule';

/** A dose event as another program may write it, with no profile, day, slot or stamp. */
export const plainDoseEventSchema = z.object({
  id: idSchema,
  medicineId: idSchema,
  scheduledAt: zonedTimeSchema,
  status: z.enum([...ANSWERS, 'pending', 'missed']),
  actedAt: optional(stampSchema),
  snoozeUntil: optional(stampSchema),
  updatedAt: optional(stampSchema),
  deleted: notDeletedSchema,
});

type PlainDoseEvent = z.infer<typeof plainDoseEventSchema>;

export const doseEventSchema = plainDoseEventSchema
  .extend({
    profileId: idSchema,
    day: z.iso.date(),
    slotId: idSchema,
    status: z.enum(ANSWERS),
    takenAt: optional(zonedTimeSchema),
    dosingId: optional(idSchema),
    amount: optional(textSchema(200)),
    note: optional(textSchema(2000)),
    notedAt: optional(stampSchema),
    updatedAt: stampSchema,
    stamps: partStampsSchema(DOSE_PARTS),
  })
  .transform((event): DoseEvent => withTidyStamps(DOSE_PARTS, event));

export const storedDoseEventSchema: z.ZodType<Stored<DoseEvent>> = z.discriminatedUnion('deleted', [
  doseEventSchema,
  markerSchema,
]);

/**
 * Finds the dose that a plain event answers, and gives the event that dose's id.
 * Pending and missed give nothing, as they follow from the schedule.
 */
export function adoptDoseEvent(plain: PlainDoseEvent, medicine: Medicine): DoseEvent | undefined {
  const { status, scheduledAt: written, actedAt, snoozeUntil } = plain;
  if (status === 'pending' || status === 'missed') return undefined;
  const instant = Date.parse(written);
  // A time in UTC does not say where the person was, so the phone's own clock is tried first.
  const [likeliest, other] =
    offsetOf(written) === 0 ? [toZonedTime(instant), written] : [written, toZonedTime(instant)];
  const slotAt = (at: string): string | undefined =>
    planOn(timelineOf(medicine.history), dayOf(at)).doses.find(({ time }) => time === clockOf(at))
      ?.slotId;
  const scheduledAt = [likeliest, other].find(slotAt) ?? likeliest;
  const key = {
    medicineId: medicine.id,
    day: dayOf(scheduledAt),
    slotId: slotAt(scheduledAt) ?? clockOf(scheduledAt),
  };
  return {
    ...key,
    id: doseId(key),
    profileId: medicine.profileId,
    scheduledAt,
    status,
    actedAt,
    snoozeUntil,
    updatedAt: plain.updatedAt ?? actedAt ?? new Date(instant).toISOString(),
    deleted: false,
  };
}
