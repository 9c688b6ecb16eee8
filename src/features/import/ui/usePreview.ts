import { useEffect, useRef, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { letScreenDraw } from '@/shared/utils/batches';
import { explainError } from '@/shared/utils/errors';

import { previewImport, type Preview } from '../application/previewImport';
import type { Answering } from '../domain/questions';
import type { Sheet } from '../domain/sheet';

interface Previewing {
  /** The latest finished preview. It is out of date while `progress` is set. */
  preview?: Preview;
  progress?: { done: number; total: number };
  problem?: string;
}

/** Reads the sheet, and again after each answer. */
export function usePreview(sheet: Sheet, answering: Answering): Previewing {
  const db = useDb();
  const profile = useRef(useOpenProfile());
  const [done, setDone] = useState(0);
  const [result, setResult] = useState<Previewing & { of: Answering }>();

  useEffect(() => {
    let wanted = true;
    const onProgress = (rows: number): void => {
      if (!wanted) throw new Error('This preview is no longer wanted');
      setDone(rows);
    };
    letScreenDraw()
      .then(() => previewImport(db, profile.current, sheet, answering, onProgress))
      .then(
        (preview) => ({ preview }),
        (error: unknown) => ({ problem: explainError(error) }),
      )
      .then((outcome) => {
        if (!wanted) return;
        setResult({ of: answering, ...outcome });
        setDone(0);
      });
    return () => {
      wanted = false;
    };
  }, [db, sheet, answering]);

  return {
    ...result,
    progress: result?.of === answering ? undefined : { done, total: sheet.rows.length },
  };
}
