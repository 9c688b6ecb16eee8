import { z } from 'zod';

import { countRecords, forEachKind, FORMAT } from '@/features/records/domain/kinds';
import { pageSchema, RECORDS_PER_REQUEST, type SyncRequest } from '@/features/sync/domain/protocol';
import { RECORD_KINDS } from '@/shared/records/record';

import { ApiError, parseBody } from '../apiError';

const versionSchema = z.object({ version: z.int().min(1).default(1) });
const anyList = z.custom<unknown[]>(Array.isArray, 'It must be a list').default([]);
const outlineSchema = z.object(forEachKind(() => anyList));
const FIELDS = new Set<string>(['version', 'cursor', 'state', ...RECORD_KINDS]);
const SCHEMAS = new Map(
  [1, FORMAT].map((format) => [format, pageSchema(format, RECORDS_PER_REQUEST)]),
);

/** Gives the records in the current format. They are counted first, so too many are refused quickly. */
export function readSyncRequest(body: unknown): SyncRequest {
  const { version } = parseBody(versionSchema, body);
  const schema = SCHEMAS.get(version);
  if (!schema) throw new ApiError(501, `This server knows versions up to ${FORMAT}; update it`);

  // A misspelt list must not pass for an empty one.
  const unknown = Object.keys(body as object).find((field) => !FIELDS.has(field));
  if (unknown !== undefined) throw new ApiError(400, `Unknown field "${unknown.slice(0, 64)}"`);
  const lists = parseBody(outlineSchema, body);
  if (countRecords(lists) > RECORDS_PER_REQUEST) {
    throw new ApiError(400, `A request can hold at most ${RECORDS_PER_REQUEST} records`);
  }

  const request = parseBody(schema, { ...(body as object), ...lists, version });
  for (const kind of RECORD_KINDS) {
    const ids = new Set(request[kind].map(({ id }) => id));
    if (ids.size < request[kind].length) throw new ApiError(400, `${kind} holds the same id twice`);
  }
  return request;
}
