import type { UseQueryResult } from '@tanstack/react-query';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { addDays, type Day } from '@/shared/utils/days';

import { loadDoses, type MedicinesAndDoses } from '../application/loadDoses';

/** The open profile's medicines, and their doses on the `days` days that end on `to`. */
export function useDoses(days: number, to: Day): UseQueryResult<MedicinesAndDoses> {
  const from = addDays(to, 1 - days);
  return useProfileQuery(['doses', from, to], (db, profile) =>
    loadDoses(db, profile.id, { from, to }),
  );
}
