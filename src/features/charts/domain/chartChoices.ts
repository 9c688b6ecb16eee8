import type { TagFilter } from '@/features/readings/domain/filter';
import { PERIOD_DAYS, type Period } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';

type Sheet = 'logbook' | 'diary';

/** The types that have a table of days beside their chart. */
export const SHEETS: Partial<Record<ReadingType, Sheet>> = { glucose: 'logbook', bp: 'diary' };

/** What the person has chosen on the Charts tab. It stays when the type changes. */
export interface ChartChoices {
  period: Period;
  tags?: TagFilter;
  wantsSheet: boolean;
  leaveOutFirstDay: boolean;
}

export const FIRST_CHOICES: ChartChoices = {
  period: { days: PERIOD_DAYS.week },
  wantsSheet: false,
  leaveOutFirstDay: true,
};

export const sheetOf = (type: ReadingType, { wantsSheet }: ChartChoices): Sheet | undefined =>
  wantsSheet ? SHEETS[type] : undefined;
