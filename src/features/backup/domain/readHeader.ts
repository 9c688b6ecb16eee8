import { z } from 'zod';

import { forEachKind, FORMAT } from '@/features/records/domain/kinds';
import { parsePlainly } from '@/shared/records/plainIssues';
import type { RecordKind, Stamp } from '@/shared/records/record';
import { stampSchema } from '@/shared/records/schemas';

import { InvalidBackup } from './backup';
import { sizeFault, totalOf } from './limits';
import { NOT_A_BACKUP, type Outline, type Piece } from './outline';

/** The lists of kinds that came later may be left out. */
const REQUIRED_LISTS: readonly RecordKind[] = ['profiles', 'readings', 'medicines', 'doseEvents'];

const listPosition = z.custom<number[]>(Array.isArray, 'The list is missing');
const headerSchema = z.object({
  version: z
    .number('It must be a number')
    .refine(
      (version) => version === 1 || version === FORMAT,
      `This app reads versions 1 and ${FORMAT} only. If a newer app made the file, update this one`,
    ),
  exportedAt: stampSchema,
  ...forEachKind((kind) =>
    REQUIRED_LISTS.includes(kind) ? listPosition : listPosition.default([]),
  ),
});

/** Refuses the file with the place and cause of the first fault. */
export function parseAt<Value>(place: string, schema: z.ZodType<Value>, input: unknown): Value {
  const result = parsePlainly(schema, input);
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path.length ? ` in “${issue.path.join('.')}”` : '';
  throw new InvalidBackup(`${place} has a fault${field}. ${issue?.message}.`);
}

interface Header {
  version: number;
  exportedAt: Stamp;
  pieces: Record<RecordKind, Piece[]>;
}

export function readHeader({ fields, lists }: Outline): Header {
  if (!(fields instanceof Object && 'version' in fields)) throw new InvalidBackup(NOT_A_BACKUP);
  const header = parseAt('The file', headerSchema, fields);
  const pieces = forEachKind((kind) => header[kind].flatMap((position) => lists[position] ?? []));
  const fault = sizeFault(forEachKind((kind) => totalOf(pieces[kind])));
  if (fault) throw new InvalidBackup(fault);
  return { version: header.version, exportedAt: header.exportedAt, pieces };
}
