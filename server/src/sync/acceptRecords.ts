import {
  isParentKind,
  mergeRecords,
  parentId,
  STORED_KINDS,
  type ParentKind,
  type RecordOf,
} from '@/features/records/domain/kinds';
import { ownerOf, type RecordKind } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

import { ApiError, parseBody } from '../apiError';
import type { Ledger, RecordEntry } from './ledger';
import { pullStampsBack } from './pullStampsBack';

/** Leaves out the children of a deleted parent, so that no orphan is ever stored. */
async function withLiveParents<Child extends RecordOf>(
  ledger: Ledger,
  kind: RecordKind,
  sent: Child[],
): Promise<{ children: Child[]; deletedParents: RecordEntry[] }> {
  let children = sent;
  const deletedParents: RecordEntry[] = [];
  for (const link of STORED_KINDS[kind].parents) {
    const parents = await ledger.find(
      link.kind,
      children.flatMap((child) => parentId(child, link) ?? []),
    );
    deletedParents.push(...[...parents.values()].filter(({ record }) => record.deleted));
    children = children.filter((child) => {
      const id = parentId(child, link);
      if (id === undefined) return true;
      const parent = parents.get(id);
      if (!parent)
        throw new ApiError(409, `${child.id} needs ${id} in ${link.kind}; send that first`);
      return !parent.record.deleted;
    });
  }
  return { children, deletedParents };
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

/**
 * Merges sent records into the ledger. Gives the settled version of each, or the deletion of the
 * parent for which it was dropped.
 */
export async function acceptRecords<Kind extends RecordKind>(
  ledger: Ledger,
  kind: Kind,
  sent: RecordOf<Kind>[],
  now: number,
): Promise<RecordEntry[]> {
  const { children, deletedParents } = await withLiveParents(ledger, kind, sent);
  const stored = await ledger.find(
    kind,
    children.map(({ id }) => id),
  );

  const settled = children.map((record) => {
    const held = stored.get(record.id);
    const entry = pullStampsBack({ kind, record }, held, now);
    return held ? { ...entry, record: mergeRecords(kind, held.record, entry.record) } : entry;
  });
  const changed = settled.filter((entry) => {
    const held = stored.get(entry.record.id);
    return !held || !sameData(held, entry);
  });
  // One record that a phone cannot read would make it refuse every reply.
  for (const { record } of changed) parseBody(STORED_KINDS[kind].schema, record);
  await ledger.append(changed);

  if (isParentKind(kind)) {
    for (const { record } of settled) {
      const held = stored.get(record.id);
      if (held) await followParent(ledger, kind, held.record, record);
    }
  }
  return [...deletedParents, ...settled];
}
