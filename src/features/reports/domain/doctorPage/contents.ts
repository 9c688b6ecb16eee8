import type { Series } from '@/features/charts/domain/series';
import type { Food } from '@/features/foods/domain/food';
import type { DosingPeriod } from '@/features/medicines/domain/adherence';
import type { CurrentMedicine } from '@/features/medicines/domain/medicine';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { ContextFigures } from '@/features/sugar/domain/contextFigures';
import type { Day } from '@/shared/utils/days';

import type { Subject, TypeFigures } from '../figures';

export interface ListedMedicine {
  medicine: CurrentMedicine;
  /** One for each strength and amount that it had. None when it had no dose in the period. */
  periods: DosingPeriod[];
}

/** Everything that the doctor's document shows. */
export interface DoctorPage {
  profile: Profile;
  filter: ReadingFilter;
  includeNotes: boolean;
  today: Day;
  period: DayRange;
  /** From the first reading to the last, which is what the chart and the grid span. */
  logged: DayRange;
  /** Oldest first. */
  readings: LoggedReading[];
  types: TypeFigures[];
  contexts: ContextFigures[];
  chart: { subject: Subject; series: Series };
  medicines: ListedMedicine[];
  /** The list that names a meal's foods. */
  foods: readonly Food[];
}

/** Gives "3 Jun 2026". */
export type DateNamer = (day: Day) => string;
