import { useEffect, useRef, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { letScreenDraw } from '@/shared/utils/batches';
import { explainError } from '@/shared/utils/errors';

import { previewImport, type Preview } from '../application/previewImport';
import type { Choices } from '../domain/interpret';
import type { Sheet } from '../domain/sheet';

export interface Review {
  choices: Choices;
  change: (part: Choices) => void;
  /** The latest finished preview. It is out of date while `progress` is set. */
  preview?: Preview;
  progress?: { done: number; total: number };
  problem?: string;
}

/** Reads the sheet, and again after each change of the person's choices. */
export function useReview(sheet: Sheet): Review {
  const db = useDb();
  const profile = useRef(useOpenProfile());
  const [choices, setChoices] = useState<Choices>({});
  const [done, setDone] = useState(0);
  const [result, setResult] = useState<{ of: Choices; preview?: Preview; problem?: string }>();

  useEffect(() => {
    let wanted = true;
    const onProgress = (rows: number): void => {
      if (!wanted) throw new Error('This preview is no longer wanted');
      setDone(rows);
    };
    letScreenDraw()
      .then(() => previewImport(db, profile.current, sheet, choices, onProgress))
      .then(
        (preview) => ({ preview }),
        (error: unknown) => ({ problem: explainError(error) }),
      )
      .then((outcome) => wanted && setResult({ of: choices, ...outcome }));
    return () => {
      wanted = false;
    };
  }, [db, sheet, choices]);

  return {
    choices,
    change(part) {
      setDone(0);
      setChoices({ ...choices, ...part });
    },
    preview: result?.preview,
    problem: result?.problem,
    progress: result?.of === choices ? undefined : { done, total: sheet.rows.length },
  };
}
