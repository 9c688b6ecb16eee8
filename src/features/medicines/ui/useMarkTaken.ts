import { useAction, type Action } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { localDay } from '@/shared/utils/days';

import type { Dose } from '../domain/dose';
import { describeDoseTime, nameDose } from '../domain/wording';
import { answerWithUndo } from './answerWithUndo';

export function useMarkTaken(doses: readonly Dose[]): Action<[]> {
  const db = useDb();
  return useAction(() => answerWithUndo(db, doses, 'taken'));
}

/** What a screen reader calls one dose's button, since a list has several. */
export const nameMarkTaken = (dose: Dose, now: number): string =>
  `Mark taken: ${nameDose(dose)}, ${describeDoseTime(dose, localDay(now))}`;
