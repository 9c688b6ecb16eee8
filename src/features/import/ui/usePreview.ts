import { useEffect, useRef, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { explainError } from '@/shared/utils/errors';

import { previewImport, type Preview } from '../application/previewImport';
import type { Answering } from '../domain/questions';
import type { Sheet } from '../domain/sheet';

interface Previewing {
  /** The latest finished preview. It is out of date while `rowsRead` is set. */
  preview?: Preview;
  rowsRead?: number;
  problem?: string;
}

/** Reads the sheet, and again after each answer. */
export function usePreview(sheet: Sheet, answering: Answering): Previewing {
  const db = useDb();
  const profile = useRef(useOpenProfile());
  const [state, setState] = useState<Previewing & { of?: Answering }>({});

  useEffect(() => {
    let wanted = true;
    previewImport(db, profile.current, sheet, answering, (rowsRead) => {
      if (!wanted) throw new Error('This preview is no longer wanted');
      setState((old) => ({ ...old, rowsRead }));
    }).then(
      (preview) => wanted && setState({ of: answering, preview }),
      (error: unknown) => wanted && setState({ of: answering, problem: explainError(error) }),
    );
    return () => void (wanted = false);
  }, [db, sheet, answering]);

  return state.of === answering ? state : { rowsRead: 0, ...state };
}
