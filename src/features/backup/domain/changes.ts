import type { RecordOf } from '@/features/records/domain/kinds';
import type { RecordKind } from '@/shared/records/record';
import { countOf } from '@/shared/utils/numbers';

export type RestoreMode = 'replace' | 'merge';

export interface Change<Kind extends RecordKind = RecordKind> {
  before: RecordOf<Kind> | undefined;
  after: RecordOf<Kind>;
}

export interface ChangeCounts {
  added: number;
  changed: number;
  removed: number;
  /** In the file, but deleted here since. */
  leftDeleted: number;
}

export const noChanges = (): ChangeCounts => ({ added: 0, changed: 0, removed: 0, leftDeleted: 0 });

export function countChange(counts: ChangeCounts, { before, after }: Change): void {
  const existed = before?.deleted === false;
  if (!after.deleted) counts[existed ? 'changed' : 'added'] += 1;
  else if (existed) counts.removed += 1;
}

const changesNothing = ({ added, changed, removed }: ChangeCounts): boolean =>
  added + changed + removed === 0;

export const restoredNothing = (counts: ChangeCounts): boolean =>
  changesNothing(counts) && counts.leftDeleted > 0;

export function describeRestore(counts: ChangeCounts, mode: RestoreMode): string {
  const { added, changed, removed, leftDeleted } = counts;
  const named = Object.entries({ added, changed, removed });
  const parts = named.flatMap(([what, count]) =>
    count > 0 ? `${countOf(count, 'record')} ${what}` : [],
  );
  const outcome = restoredNothing(counts)
    ? 'Nothing was restored.'
    : `Backup restored: ${parts.join(', ') || 'nothing needed to change'}.`;
  if (mode === 'replace' || leftDeleted === 0) return outcome;
  return `${outcome} Merge left out ${countOf(leftDeleted, 'record')} that you deleted. Replace brings back what was deleted.`;
}

/** `hasUndo` says that an earlier Replace can still be undone. */
export function describeReplace(counts: ChangeCounts, hasUndo: boolean): string {
  if (changesNothing(counts)) return 'Replace will change nothing.';
  const { added, changed, removed } = counts;
  const removal = removed > 0 ? countOf(removed, 'newer record') : 'nothing';
  const changing =
    changed > 0 ? ` It will change ${countOf(changed, 'record')} to match the backup.` : '';
  const adding = added > 0 ? ` It will add ${countOf(added, 'record')}.` : '';
  const undo = hasUndo
    ? 'You can undo it afterwards, but you will no longer be able to undo the earlier Replace.'
    : 'You can undo it afterwards.';
  return `Replace will remove ${removal}.${changing}${adding} ${undo}`;
}
