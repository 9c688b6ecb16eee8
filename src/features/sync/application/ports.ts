import { Refusal } from '@/shared/utils/errors';
import { createPort } from '@/shared/utils/port';

import type { GoogleProof, SignInReply, SyncReply, SyncRequest } from '../domain/protocol';

/** The server no longer accepts the token. */
export class SessionEnded extends Refusal {
  constructor(
    message = 'This phone was signed out of sync. Your logbook is still here. Sign in to sync again.',
  ) {
    super(message);
  }
}

/** The server lacks something that this phone believes it has sent. */
export class OutOfStep extends Refusal {
  constructor() {
    super('The sync could not be finished. Try again later.');
  }
}

/** The server is out of reach or busy, which may pass by itself. */
export class Unavailable extends Refusal {}

export interface SyncClient {
  signIn(proof: GoogleProof): Promise<SignInReply>;
  sync(token: string, request: SyncRequest): Promise<SyncReply>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export const syncClient = createPort<SyncClient>('sync client');
