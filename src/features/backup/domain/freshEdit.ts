import type { RecordOf } from '@/features/sync/domain/recordRules';
import { isLive, markDeleted, nextStamp, type Stamp } from '@/shared/records/record';
import { sameData } from '@/shared/utils/canonicalJson';

type Tagged = RecordOf & { tags?: string[]; tagsUpdatedAt?: Stamp };

const contentOf = ({ updatedAt, tags, tagsUpdatedAt, ...content }: Tagged): object => content;

/** When any part of the record last changed. */
export const lastStampOf = ({ updatedAt, tagsUpdatedAt = '' }: Tagged): Stamp =>
  updatedAt > tagsUpdatedAt ? updatedAt : tagsUpdatedAt;

/**
 * The wanted version, stamped as if a person had just made it out of the local one, so that sync
 * carries it to other phones. A part that does not differ keeps its stamp.
 */
export function asFreshEdit<Version extends Tagged>(
  local: Version | undefined,
  wanted: Version,
): Version {
  if (wanted.deleted)
    return local?.deleted === false ? (markDeleted(local) as Version) : (local ?? wanted);
  const stampOf = (same: boolean, previous?: Stamp): Stamp =>
    same && previous ? previous : nextStamp(previous);

  const live = isLive(local as RecordOf | undefined) ? local : undefined;
  const sameContent = live !== undefined && sameData(contentOf(live), contentOf(wanted));
  const edit = { ...wanted, updatedAt: stampOf(sameContent, local?.updatedAt) };
  if (wanted.tags) {
    const previous = live?.tagsUpdatedAt ?? local?.updatedAt;
    edit.tagsUpdatedAt = stampOf(sameData(live?.tags, wanted.tags), previous);
  }
  return edit;
}
