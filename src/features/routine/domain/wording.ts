import { describeFrequency } from '@/features/medicines/domain/wording';
import { describeTiming } from '@/features/readings/domain/wording';
import { nameTimes, weekdayAndDate } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { Measurement } from './measurement';
import { hasEnded, type Tested, type TestedType, type TestPlan } from './routineTest';

/** Short enough for a line that names several. */
export const SHORT_NAMES: Record<TestedType, string> = {
  glucose: 'Sugar',
  bp: 'Pressure',
  weight: 'Weight',
};

/** "Fasting sugar", "Sugar after lunch", "Blood pressure". */
export function nameTested(tested: Tested): string {
  const { type, context = 'random' } = tested;
  if (type !== 'glucose') return type === 'bp' ? 'Blood pressure' : 'Weight';
  if (context === 'random') return 'Blood sugar';
  if (context === 'fasting' || context === 'bedtime') return `${describeTiming(tested)} sugar`;
  return `Sugar ${describeTiming(tested)?.toLowerCase().replace(' meal', ' a meal')}`;
}

export const nameMeasurement = ({ tested, timer }: Measurement): string =>
  timer && tested.context === 'random' ? 'Test sugar again' : nameTested(tested);

/** "Every day at 07:00, 19:00, until Tue 16 Jun". */
export function describeTest(test: TestPlan, today: Day): string {
  const { times, endDate } = test;
  const lastDay = endDate && weekdayAndDate(endDate, today);
  if (hasEnded(test, today)) return `Ended on ${lastDay}`;
  return `${describeFrequency(test)} at ${nameTimes(times)}${lastDay ? `, until ${lastDay}` : ''}`;
}
