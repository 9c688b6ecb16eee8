import { z } from 'zod';

import { forEachKind, FORMAT, schemaFor, type RecordLists } from '@/features/records/domain/kinds';
import { idSchema, listSchema } from '@/shared/records/schemas';

export const RECORDS_PER_REQUEST = 1000;
export const BYTES_PER_REQUEST = 4 * 1024 * 1024;

/** Where a phone's browser hands a sign-in back to the app. The scheme is the app's id. */
export const APP_RETURN_URL = 'org.bpsugarlogbook.app:/oauthredirect';
/** The server's page that passes Google's answer on to `APP_RETURN_URL`. */
export const RELAY_PATH = '/auth/google/return';

export interface SyncRequest extends RecordLists {
  /** The format of the records. */
  version: number;
  /** The cursor of the last reply that the phone stored, or 0 for everything. */
  cursor: number;
  /** The name of the account's state in that reply. A server put back to an older copy lacks it. */
  state?: string;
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

export const MOST_PROFILES_NAMED = 1000;

export const signInReplySchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string().optional(),
  profiles: listSchema(z.object({ id: idSchema, name: z.string() }), MOST_PROFILES_NAMED).default(
    [],
  ),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** What a request and a reply have in common, with the records written in this format. */
export const pageSchema = (format: number, mostOfAKind: number): z.ZodType<SyncRequest> =>
  z.object({
    version: z.literal(format),
    cursor: z.int().min(0),
    state: idSchema.optional(),
    ...forEachKind((kind) => listSchema(schemaFor(kind, format), mostOfAKind)),
  }) as z.ZodType<SyncRequest>;

// A page, the sent records that were corrected, and the parents of both stay well under this.
const MOST_IN_REPLY = 10 * RECORDS_PER_REQUEST;

export const syncReplySchema: z.ZodType<SyncReply> = pageSchema(FORMAT, MOST_IN_REPLY).and(
  z.object({ more: z.boolean(), revived: listSchema(idSchema, MOST_IN_REPLY) }),
);
