import { z } from 'zod';

import { offsetOf, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { MAIN, type Parts } from './parts';
import { parsePlainly } from './plainIssues';
import type { DeletionMarker, LiveRecord } from './record';

const isoTime = z.iso.datetime({ offset: true });

export const idSchema = z.string().regex(/^[\w.:-]{1,64}$/, 'The app cannot read this id');
/** An offset can carry a time out of the four-digit years, where it neither sorts nor reads back. */
export const stampSchema = isoTime
  .transform((time) => new Date(time).toISOString())
  .refine((stamp) => stamp >= '0001' && stamp < '9999', 'The year must be from 1 to 9998');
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

/**
 * Checks the length first and stops at the first bad item. zod's own array would read every item
 * and keep a message for each, which lets a small input fill the memory.
 */
export const listSchema = <Item>(item: z.ZodType<Item>, most: number): z.ZodType<Item[]> =>
  z.custom<unknown[]>(Array.isArray, 'It must be a list').transform((list, { issues }) => {
    if (list.length > most) {
      issues.push({
        code: 'custom',
        message: `The list can hold at most ${most} items`,
        input: list,
      });
      return z.NEVER;
    }
    const items: Item[] = [];
    for (const input of list) {
      const result = parsePlainly(item, input);
      if (!result.success) {
        const { message, path = [] } = result.error.issues[0] ?? {};
        issues.push({ code: 'custom', message, path: [items.length, ...path], input });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });

/** The `stamps` field of a record with these parts. Pass the record through `withTidyStamps`. */
export const partStampsSchema = <Live>(
  parts: Parts<Live>,
): z.ZodOptional<z.ZodType<LiveRecord['stamps']>> =>
  optional(
    z.object(
      Object.fromEntries(
        [MAIN, ...Object.keys(parts)].map((name) => [name, optional(stampSchema)]),
      ),
    ),
  );

/** Drops whatever else a deleted record still carries. */
export const markerSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  updatedAt: stampSchema,
  deleted: z.literal(true),
}) satisfies z.ZodType<DeletionMarker>;

/** Parses a record on its way into the database, refusing it in the schema's words. */
export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = parsePlainly(schema, input);
  if (result.success) return result.data;
  throw new Refusal(result.error.issues[0]?.message);
}
