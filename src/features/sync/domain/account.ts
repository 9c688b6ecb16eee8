/** What this phone knows about its account. It outlives a sign-out; the token is kept apart. */
export interface Account {
  userId: string;
  email?: string;
  /** New at each sign-in and absent after a sign-out, so that a late reply can be told. */
  signInId?: string;
  cursor: number;
  /** Whether each profile syncs, by id. A deleted one stays here, so that its marker is sent. */
  choices: Record<string, boolean>;
  lastSyncAt?: number;
}

export type SignedInAccount = Account & { signInId: string };

export const syncedProfileIds = ({ choices }: Account): string[] =>
  Object.keys(choices).filter((id) => choices[id]);
