import { z } from 'zod';

import { offsetOf, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import type { DeletionMarker } from './record';

const isoTime = z.iso.datetime({ offset: true });

export const idSchema = z.string().regex(/^[\w.:-]{1,64}$/, 'Not a valid id');
export const stampSchema = isoTime.transform((time) => new Date(time).toISOString());
export const zonedTimeSchema = isoTime.transform((time) =>
  toZonedTime(Date.parse(time), offsetOf(time)),
);
export const notDeletedSchema = z.literal(false).default(false);

/** A person's text, less the NUL and lone surrogates that databases cut or garble. */
export const textSchema = (maxLength: number): z.ZodType<string> =>
  z
    .string()
    .max(maxLength)
    .transform((text) => text.replace(/[\0\ud800-\udfff]/gu, ''));

/** A field that a file may leave out or set to null. */
export const optional = <Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> =>
  schema
    .nullish()
    .transform((value) => value ?? undefined)
    .optional();

/** Drops whatever else a deleted record still carries. */
export const markerSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  updatedAt: stampSchema,
  deleted: z.literal(true),
}) satisfies z.ZodType<DeletionMarker>;

/** Parses a record on its way into the database, refusing it in the schema's words. */
export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal(result.error.issues[0]?.message);
}
