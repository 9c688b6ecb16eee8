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
  const named = Object.entries({ added, changed, removed, 'left deleted': leftDeleted });
  const parts = named.flatMap(([what, count]) =>
    count > 0 ? `${countOf(count, 'record')} ${what}` : [],
  );
  const outcome = restoredNothing(counts) ? 'Nothing was restored' : 'Backup restored';
  const hint = mode === 'merge' && leftDeleted > 0 ? ' Replace brings back what was deleted.' : '';
  return `${outcome}: ${parts.join(', ') || 'nothing needed to change'}.${hint}`;
}

/** `hasUndo` says that an earlier Replace can still be undone. */
export function describeReplace(counts: ChangeCounts, hasUndo: boolean): string {
  if (changesNothing(counts)) return 'Replace will change nothing.';
  const { added, changed, removed } = counts;
  const removal = removed > 0 ? `remove ${countOf(removed, 'newer record')}` : 'remove nothing';
  const overwriting = changed > 0 ? ` and overwrite ${countOf(changed, 'changed record')}` : '';
  const adding = added > 0 ? ` It will add ${countOf(added, 'record')}.` : '';
  const undo = `You can undo it afterwards${hasUndo ? ', but no longer the Replace before it' : ''}.`;
  return `Replace will ${removal}${overwriting}.${adding} ${undo}`;
}
