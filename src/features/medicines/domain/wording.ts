import {
  formatDay,
  nameMomentFrom,
  nameTime,
  nameTimes,
  nameDay,
  nameDayRange,
} from '@/shared/utils/dateWords';
import { daysBetween, localDay, type Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import type { DosingPeriod } from './adherence';
import type { Dose } from './dose';
import {
  EVERY_DAY,
  type Dates,
  type FoodRule,
  type Frequency,
  type Prescription,
} from './medicine';
import type { Supply } from './supply';

/** Monday first, as a week is read. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ day: (index + 1) % 7, name, short: name.slice(0, 3) }));

export const FOOD_LABELS: Record<FoodRule, string> = {
  before: 'Before food',
  with: 'With food',
  after: 'After food',
};

type Detail = string | false | undefined;

export const joinDetails = (...details: Detail[]): string => details.filter(Boolean).join(' · ');

/** "Every 3 days", "Every week", "Every 2 weeks". */
export function describeInterval(everyDays: number): string {
  if (everyDays % 7 > 0) return `Every ${everyDays} days`;
  return everyDays === 7 ? 'Every week' : `Every ${everyDays / 7} weeks`;
}

export function describeFrequency({ days, everyDays, whenNeeded }: Frequency): string {
  if (whenNeeded) return 'When needed';
  if (everyDays) return describeInterval(everyDays);
  if (days.length === EVERY_DAY.length) return 'Every day';
  const picked = WEEKDAYS.filter(({ day }) => days.includes(day));
  return picked.map(({ short }) => short).join(', ');
}

/** "Every day at 08:00, 20:00", or "When needed". */
export function describeSchedule(prescription: Prescription): string {
  const times = nameTimes(prescription.times.map(({ time }) => time));
  return [describeFrequency(prescription), times].filter(Boolean).join(' at ');
}

/** "½ tablet", or "14 units at 08:00, 8 units at 20:00". Empty if no amount was given. */
export const describeAmounts = ({ amount, times }: Prescription): string =>
  amount ||
  times.flatMap((at) => (at.amount ? `${at.amount} at ${nameTime(at.time)}` : [])).join(', ');

/** "1 tablet, after food", "After food", or nothing. */
export function describeDose({ amount, food }: Pick<Dose, 'amount' | 'food'>): string {
  if (!food) return amount;
  return amount ? `${amount}, ${FOOD_LABELS[food].toLowerCase()}` : FOOD_LABELS[food];
}

export const describeDoses = (prescription: Prescription): string =>
  describeDose({ amount: describeAmounts(prescription), food: prescription.food });

export const describeDates = ({ startDate, endDate }: Dates): string =>
  `From ${formatDay(startDate)}${endDate ? ` until ${formatDay(endDate)}` : ''}`;

/** "08:00", or "Yesterday, 08:00" on any other day. */
export const describeDoseTime = ({ day, time }: Dose, today: Day): string =>
  nameMomentFrom(today, `${day}T${time}`);

export const fullName = ({ name, strength }: { name: string; strength: string }): string =>
  `${name} ${strength}`.trim();

/** "Metformin 500 mg", with the strength of the dose's own day. */
export const nameDose = ({ medicine: { name }, strength }: Dose | DosingPeriod): string =>
  fullName({ name, strength });

/** "today", "tomorrow" or "Fri 12 Jun". */
export function dayInSentence(day: Day, today: Day): string {
  const name = nameDay(day, today);
  return Math.abs(daysBetween(today, day)) <= 1 ? name.toLowerCase() : name;
}

/** "Next: today 20:00, tomorrow 08:00 and 20:00". One time for all is said once; amounts only if they differ. */
export function describeNextDoses(doses: readonly Dose[], today: Day): string {
  if (doses.length === 0) return 'No more doses fall within these dates.';
  const differ = doses.some(({ amount }) => amount !== doses[0]?.amount);
  const oneTime = doses.every(({ time }) => time === doses[0]?.time);
  const parts = doses.map(({ day, time, amount }, index) => {
    const at = `${nameTime(time)}${differ && amount ? ` (${amount})` : ''}`;
    if (index > 0 && !differ && oneTime) return `, ${dayInSentence(day, today)}`;
    if (day === doses[index - 1]?.day) return ` and ${at}`;
    return `${index > 0 ? ', ' : ''}${dayInSentence(day, today)} ${at}`;
  });
  return `Next: ${parts.join('')}`;
}

/** "12 left. It runs out on Fri 12 Jun". */
export function describeSupply({ left, runsOutOn }: Supply): string {
  const today = localDay();
  if (left === 0) return 'None left';
  return runsOutOn
    ? `${left} left. It runs out ${daysBetween(today, runsOutOn) > 1 ? 'on ' : ''}${dayInSentence(runsOutOn, today)}`
    : `${left} left`;
}

/** "1 tablet · 1 Jun – 4 Jun 2026", for under the medicine's name in a report. */
export const describePeriod = ({ amounts, isOneOfSeveral, from, to }: DosingPeriod): string =>
  joinDetails(amounts, isOneOfSeveral && nameDayRange(from, to));

/** "2 doses taken when needed", "1 extra dose", or nothing. */
export function describeExtraDoses({ extraDoses, adherence, medicine }: DosingPeriod): string {
  if (extraDoses === 0) return '';
  return medicine.whenNeeded && adherence.total === 0
    ? `${countOf(extraDoses, 'dose')} taken when needed`
    : countOf(extraDoses, 'extra dose');
}
