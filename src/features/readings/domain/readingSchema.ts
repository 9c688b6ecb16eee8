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
import { roundTo } from '@/shared/utils/numbers';

import { KINDS } from './kinds';
import type { NumberField, ReadingKind } from './kinds/kind';
import {
  CONTEXTS,
  MAX_KIND_LENGTH,
  MEALS,
  READING_TYPES,
  timingFor,
  SOURCES,
  type Meal,
  type Reading,
  type ReadingValues,
  type SugarContext,
} from './reading';
import { READING_PARTS } from './readingParts';
import { tidyTags } from './tags';

// The stored schema is looser than entry, and has no clock check, so the app never refuses its own data.
const CONVERSION_MARGIN = 0.05;

const LONGEST_TAG = 200;

const EXTRAS = {
  offScale: optional(z.enum(['HI', 'LO'])),
  typedIn: optional(z.enum(['mmolMol', 'mmol'])),
  kind: textSchema(MAX_KIND_LENGTH).default(''),
  foodIds: listSchema(idSchema, 200).default([]),
};

function numberSchema({ key, label, scale }: NumberField): z.ZodType<number> {
  const { min, max, typedDecimals, decimals } = scale({ unitGlucose: 'mgdl', unitWeight: 'kg' });
  const tooFar = `${label} is outside its possible range`;
  const number = z
    .number(`${label} must be a number`)
    .min(min * (1 - CONVERSION_MARGIN), tooFar)
    .max(max * (1 + CONVERSION_MARGIN), tooFar);
  if (key === 'mgdl') return number.transform((mgdl) => roundTo(mgdl, 2));
  return (typedDecimals ?? decimals) === 0 ? number.int(`${label} must be a whole number`) : number;
}

function valuesSchema({
  fields,
  extras = [],
  conflict,
  label,
}: ReadingKind): z.ZodType<ReadingValues> {
  const hasOffScale = extras.includes('offScale');
  const shape = Object.fromEntries([
    ...fields.map((field) => [
      field.key,
      field.optional || hasOffScale ? optional(numberSchema(field)) : numberSchema(field),
    ]),
    ...extras.map((key) => [key, EXTRAS[key]]),
  ]);
  return (z.object(shape) as z.ZodType<ReadingValues>).check(({ value, issues }) => {
    const ambiguous =
      hasOffScale && (value[fields[0].key] === undefined) === (value.offScale === undefined);
    const message = ambiguous
      ? `${label} needs either a number or HI or LO`
      : conflict?.(value)?.message;
    if (message) issues.push({ code: 'custom', message, input: value });
  });
}

export const contextSchema = z.enum(Object.keys(CONTEXTS) as SugarContext[]);
export const mealSchema = z.enum(Object.keys(MEALS) as Meal[]);

const common = z.object({
  id: idSchema,
  profileId: idSchema,
  takenAt: zonedTimeSchema,
  context: optional(contextSchema),
  meal: optional(mealSchema),
  hoursAfter: optional(z.literal([1, 2])),
  note: optional(textSchema(10_000)),
  tags: optional(listSchema(textSchema(LONGEST_TAG), 100)),
  foodsOffered: optional(z.literal(true)),
  source: z.enum(SOURCES).default('manual'),
  sourceId: optional(textSchema(500)),
  updatedAt: stampSchema,
  stamps: partStampsSchema(READING_PARTS),
  deleted: notDeletedSchema,
});

const [firstType, ...otherTypes] = READING_TYPES;
const ofType = (type: Reading['type']) =>
  common.extend({ type: z.literal(type), values: valuesSchema(KINDS[type]) });

/** Every reading passes this on its way in, whether typed, restored, imported, synced or measured. */
export const readingSchema = z
  .discriminatedUnion('type', [ofType(firstType), ...otherTypes.map(ofType)])
  .transform((reading): Reading =>
    withTidyStamps(READING_PARTS, {
      ...reading,
      ...timingFor(reading.type, reading),
      note: reading.note || undefined,
      tags: tidyTags(reading.tags ?? []),
    }),
  )
  // Normalising can make a tag longer.
  .refine(({ tags }) => tags.every((tag) => tag.length <= LONGEST_TAG), 'A tag is too long');

export const storedReadingSchema: z.ZodType<Stored<Reading>> = z.discriminatedUnion('deleted', [
  readingSchema,
  markerSchema,
]);
