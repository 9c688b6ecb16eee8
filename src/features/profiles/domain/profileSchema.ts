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
} from '@/shared/records/schemas';

import { PIN_HASH_PATTERN } from './pinHash';
import type { Profile } from './profile';
import { PROFILE_PARTS } from './profileParts';
import { DEFAULT_TARGETS, sugarTargetFaults } from './targets';

const positive = z.number().positive();

const targetsSchema = z
  .object({
    sysMax: positive.default(DEFAULT_TARGETS.sysMax),
    diaMax: positive.default(DEFAULT_TARGETS.diaMax),
    glucoseFastingMin: positive.default(DEFAULT_TARGETS.glucoseFastingMin),
    glucoseFastingMax: positive.default(DEFAULT_TARGETS.glucoseFastingMax),
    glucosePostMax: positive.default(DEFAULT_TARGETS.glucosePostMax),
    glucoseBeforeMealMax: optional(positive),
    glucoseTwoHourMax: optional(positive),
    glucoseBedtimeMax: optional(positive),
    hba1cMax: optional(positive),
    weightGoal: optional(positive),
    waterGoalMl: positive.default(DEFAULT_TARGETS.waterGoalMl),
  })
  .refine(
    (targets) => Object.keys(sugarTargetFaults(targets)).length === 0,
    'Sugar targets must lie between 54 and 250 mg/dL, and each maximum must be above the minimum',
  );

export const profileSchema = z
  .object({
    id: idSchema,
    name: textSchema(200).refine((name) => name.trim() !== '', 'A profile needs a name'),
    unitGlucose: z.enum(['mgdl', 'mmol']),
    unitWeight: z.enum(['kg', 'lb']),
    locked: z.boolean().default(false),
    pinHash: optional(z.string().regex(PIN_HASH_PATTERN, 'Its PIN was not saved by this app')),
    lockFamily: optional(idSchema),
    targets: targetsSchema.prefault({}),
    createdAt: stampSchema,
    updatedAt: stampSchema,
    stamps: partStampsSchema(PROFILE_PARTS),
    deleted: notDeletedSchema,
  })
  .refine(
    ({ locked, pinHash, lockFamily }) =>
      pinHash ? locked && lockFamily !== undefined : !(locked && lockFamily),
    'Part of its PIN lock is missing',
  )
  .transform((profile): Profile => withTidyStamps(PROFILE_PARTS, profile));

export const storedProfileSchema: z.ZodType<Stored<Profile>> = z.discriminatedUnion('deleted', [
  profileSchema,
  markerSchema
    .omit({ profileId: true })
    .transform((marker) => ({ ...marker, profileId: marker.id })),
]);
