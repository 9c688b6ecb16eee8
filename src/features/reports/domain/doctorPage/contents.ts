import type { Figures } from '@/features/charts/domain/figures';
import type { Chart } from '@/features/charts/domain/lane';
import type { Food } from '@/features/foods/domain/food';
import type { DosingPeriod } from '@/features/medicines/domain/adherence';
import type { DatedChange } from '@/features/medicines/domain/datedChanges';
import type { CurrentMedicine } from '@/features/medicines/domain/medicine';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import type { LogbookGrid } from '@/features/sugar/domain/logbookGrid';
import type { Day } from '@/shared/utils/days';

/** What every printed document needs. */
export interface Printing {
  profile: Profile;
  filter: ReadingFilter & DayRange;
  includeNotes: boolean;
  today: Day;
  /** The list that names a meal's foods. */
  foods: readonly Food[];
}

export interface ListedMedicine {
  medicine: CurrentMedicine;
  /** One for each strength and amount that it had. None when it had no dose in the period. */
  periods: DosingPeriod[];
  /** Up to the end of the period, oldest first. */
  changes: DatedChange[];
}

/** A day with too many readings of one type to list, such as a sensor's, and their average. */
export interface CrowdedDay {
  type: ReadingType;
  day: Day;
  count: number;
  amount: number | null;
  secondAmount: number | null;
}

/** Everything that the doctor's document shows. */
export interface DoctorPage extends Printing {
  /** Of all the matching readings, listed or not. */
  count: number;
  /** Oldest first. */
  readings: LoggedReading[];
  crowded: CrowdedDay[];
  figures: Figures[];
  charts: Partial<Record<ReadingType, Chart>>;
  grid?: LogbookGrid;
  medicines: ListedMedicine[];
}
