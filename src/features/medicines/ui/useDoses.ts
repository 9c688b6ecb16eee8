import type { UseQueryResult } from '@tanstack/react-query';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { DayRange } from '@/features/readings/domain/period';

import { loadDoses, type MedicinesAndDoses } from '../application/loadDoses';

/** The open profile's medicines, or only one, and their doses on these days. */
export const useDoses = (
  { from, to }: DayRange,
  medicineId?: string,
): UseQueryResult<MedicinesAndDoses> =>
  useProfileQuery(['doses', from, to, medicineId], (db, profile) =>
    loadDoses(db, profile.id, { from, to }, medicineId ? [medicineId] : undefined),
  );
