import { z } from 'zod';

import type { RecordKind } from '@/shared/records/record';
import { idSchema } from '@/shared/records/schemas';

import { RECORD_KINDS, RECORD_RULES, type RecordLists, type RecordOf } from './recordRules';

export const RECORDS_PER_REQUEST = 1000;
export const BYTES_PER_REQUEST = 4 * 1024 * 1024;

/** Where a phone's browser hands a sign-in back to the app. The scheme is the app's id. */
export const APP_RETURN_URL = 'org.bpsugarlogbook.app:/oauthredirect';
/** The server's page that passes Google's answer on to `APP_RETURN_URL`. */
export const RELAY_PATH = '/auth/google/return';

export interface SyncRequest extends RecordLists {
  /** The cursor of the last reply that the phone stored, or 0 for everything. */
  cursor: number;
}

export interface SyncReply extends SyncRequest {
  more: boolean;
  /** Profiles and medicines that came back after a deletion, whose children the server lacks. */
  revived: string[];
}

/** `secret` is the text whose SHA-256 the app gave Google as the nonce. */
export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  secret: z.string().max(256).optional(),
});
export type GoogleProof = z.infer<typeof signInRequestSchema>;

export const signInReplySchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string().optional(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const noRecords = (): RecordLists => ({
  profiles: [],
  readings: [],
  medicines: [],
  doseEvents: [],
});

export const countRecords = (lists: Record<RecordKind, unknown[]>): number =>
  RECORD_KINDS.reduce((count, kind) => count + lists[kind].length, 0);

/** The medicine that a record cannot exist without. */
export const medicineOf = (record: RecordOf): string | undefined =>
  'medicineId' in record ? record.medicineId : undefined;

const page = {
  cursor: z.int().min(0),
  profiles: z.array(RECORD_RULES.profiles.schema),
  readings: z.array(RECORD_RULES.readings.schema),
  medicines: z.array(RECORD_RULES.medicines.schema),
  doseEvents: z.array(RECORD_RULES.doseEvents.schema),
};

const anyList = z.array(z.unknown()).default([]);

/** The records are counted before they are read, so that too many are refused quickly. */
export const syncRequestSchema: z.ZodType<SyncRequest> = z
  .strictObject({
    cursor: page.cursor,
    profiles: anyList,
    readings: anyList,
    medicines: anyList,
    doseEvents: anyList,
  })
  .refine((lists) => countRecords(lists) <= RECORDS_PER_REQUEST, {
    error: `A request can hold at most ${RECORDS_PER_REQUEST} records`,
    abort: true,
  })
  .pipe(z.object(page))
  .refine(
    (lists) =>
      RECORD_KINDS.every(
        (kind) => new Set(lists[kind].map(({ id }) => id)).size === lists[kind].length,
      ),
    'A list holds the same id twice',
  );

export const syncReplySchema: z.ZodType<SyncReply> = z.object({
  ...page,
  more: z.boolean(),
  revived: z.array(idSchema),
});
