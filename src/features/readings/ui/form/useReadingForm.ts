import { useEffect, useRef, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { sameData } from '@/shared/utils/canonicalJson';

import { draftLife, type DraftLife } from '../../application/draftLife';
import type { FormStart } from '../../application/openForm';
import { hasContent, withTypingTime, type ReadingDraft } from '../../domain/draft';
import type { KeptDraft } from '../../domain/keptDraft';

type Changes = Partial<ReadingDraft>;

export interface FieldProps {
  draft: ReadingDraft;
  /** A function gets the draft as it is at that instant, which may be ahead of what is drawn. */
  change: (changes: Changes | ((draft: ReadingDraft) => Changes)) => void;
}

interface Contents extends Pick<KeptDraft, 'request' | 'opened' | 'draft'> {
  /** The draft was left from an earlier visit. */
  resumed: boolean;
  /** Counts each fresh start, so that the fields can forget what they hold. */
  round: number;
}

export interface ReadingFormState extends FieldProps, Contents {
  unsaved: boolean;
  life: DraftLife;
  latest: () => ReadingDraft;
  /** Begins afresh from `opened`, with whatever `draft` has beyond it. */
  begin: (opened: ReadingDraft, draft?: ReadingDraft) => void;
}

/** The form's contents. Each change is stored, so that they outlive the app being closed. */
export function useReadingForm({
  draftId,
  request,
  fresh,
  kept,
  stored,
}: FormStart): ReadingFormState {
  const db = useDb();
  const profileId = useOpenProfile().id;
  const [life] = useState(() => draftLife(db, profileId, draftId));
  useEffect(() => life.hold(), [life]);
  const [contents, setContents] = useState<Contents>({
    request: kept?.request ?? request,
    opened: kept?.opened ?? fresh,
    draft: kept?.draft ?? fresh,
    resumed: kept !== undefined,
    round: 0,
  });
  const latest = useRef(contents);

  const isUnsaved = ({ opened, draft }: Contents): boolean =>
    stored ? !sameData(opened, draft) : hasContent(opened, draft);

  function show(next: Contents): void {
    if (!life.takesChanges()) return;
    latest.current = next;
    setContents(next);
    const { request, opened, draft } = next;
    life.keep(
      isUnsaved(next) ? { id: draftId, request, opened, draft, keptAt: Date.now() } : undefined,
    );
  }

  return {
    ...contents,
    unsaved: isUnsaved(contents),
    life,
    latest: () => latest.current.draft,
    change(changes) {
      const before = latest.current.draft;
      const draft = { ...before, ...(typeof changes === 'function' ? changes(before) : changes) };
      show({ ...latest.current, draft: stored ? draft : withTypingTime(draft, Date.now()) });
    },
    begin: (opened, draft = opened) =>
      show({ request, opened, draft, resumed: false, round: latest.current.round + 1 }),
  };
}
