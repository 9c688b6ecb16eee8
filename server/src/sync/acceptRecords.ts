import { medicineOf } from '@/features/sync/domain/protocol';
import { RECORD_RULES, type RecordOf } from '@/features/sync/domain/recordRules';
import { ownerOf, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import { ApiError } from '../apiError';
import type { Ledger, ParentKind, RecordEntry } from './ledger';
import { pullStampsBack } from './pullStampsBack';

/** Leaves out the children of a deleted parent, so that no orphan is ever stored. */
async function withLiveParent<Child extends RecordOf>(
  ledger: Ledger,
  kind: ParentKind,
  children: Child[],
  parentOf: (child: Child) => string | undefined,
): Promise<Child[]> {
  const parents = await ledger.find(
    kind,
    children.flatMap((child) => parentOf(child) ?? []),
  );
  return children.filter((child) => {
    const id = parentOf(child);
    if (id === undefined) return true;
    const parent = parents.get(id);
    if (!parent) throw new ApiError(409, `${child.id} needs ${id} in ${kind}; send that first`);
    return !parent.record.deleted;
  });
}

/** Keeps a parent's children in step with what has just happened to it. */
async function followParent(
  ledger: Ledger,
  kind: ParentKind,
  before: RecordOf,
  after: RecordOf,
): Promise<void> {
  const { id } = after;
  if (after.deleted) {
    if (!before.deleted) await ledger.removeChildren(kind, id);
  } else if (before.deleted) {
    await ledger.append([{ kind: 'revivals', record: { id, profileId: ownerOf(after) } }]);
  } else if (kind === 'medicines') {
    // The sender may have dropped the doses with a deletion that lost, or that a restore undid.
    await ledger.append(await ledger.dosesOf(id));
  }
}

/** Merges sent records into the ledger. Gives the settled version of each that was accepted. */
export async function acceptRecords<Kind extends RecordKind>(
  ledger: Ledger,
  kind: Kind,
  sent: RecordOf<Kind>[],
  now: number,
): Promise<RecordEntry<Kind>[]> {
  const owned =
    kind === 'profiles' ? sent : await withLiveParent(ledger, 'profiles', sent, ownerOf);
  const records = await withLiveParent(ledger, 'medicines', owned, medicineOf);
  const stored = await ledger.find(
    kind,
    records.map(({ id }) => id),
  );

  const settled = records.map((record) => {
    const held = stored.get(record.id);
    const entry = pullStampsBack({ kind, record }, held, now);
    return held ? { ...entry, record: RECORD_RULES[kind].merge(held.record, entry.record) } : entry;
  });
  await ledger.append(
    settled.filter((entry) => {
      const held = stored.get(entry.record.id);
      return !held || !sameData(held, entry);
    }),
  );

  if (kind === 'profiles' || kind === 'medicines') {
    for (const { record } of settled) {
      const held = stored.get(record.id);
      if (held) await followParent(ledger, kind, held.record, record);
    }
  }
  return settled;
}
