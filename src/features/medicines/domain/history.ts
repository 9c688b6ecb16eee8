import { dayOf, type ClockTime } from '@/shared/utils/days';

import type { Change, CurrentMedicine, DoseTime, Medicine, Prescription, Slot } from './medicine';

export const CHANGE_PARTS = [
  'strength',
  'amounts',
  'dosing',
  'times',
  'dates',
  'state',
  'supply',
] as const;

/** How many changes of each part a medicine remembers. */
export const MOST_CHANGES = 5000;

/** The prescription that a change left in force. */
export interface Schedule extends Prescription {
  times: (Slot & DoseTime)[];
  change: Change;
  /** The change that set its strength and amounts. */
  dosingId: string;
}

const byTime = (a: DoseTime, b: DoseTime): number =>
  a.time < b.time ? -1 : Number(a.time > b.time);

function fold(history: readonly Change[]): Schedule[] {
  const timeOfSlot = new Map<string, ClockTime>();
  let strength = '';
  let amounts: NonNullable<Change['amounts']> = { usual: '', bySlot: [] };
  let dosing: NonNullable<Change['dosing']> = { days: [], slotIds: [] };
  let dates: Change['dates'];
  let state: Schedule['state'] = 'current';
  let dosingId = '';
  return history.map((change) => {
    ({ strength = strength, amounts = amounts, dosing = dosing, state = state } = change);
    dates = change.dates ?? dates ?? { startDate: dayOf(change.from) };
    if (change.dosing) dosingId = change.id;
    for (const { id, time } of change.times ?? []) timeOfSlot.set(id, time);
    const times: Schedule['times'] = [];
    for (const id of dosing.slotIds) {
      const time = timeOfSlot.get(id);
      if (!time || times.some((slot) => slot.time === time)) continue;
      times.push({ id, time, amount: amounts.bySlot.find((own) => own.id === id)?.amount });
    }
    return {
      strength,
      amount: amounts.usual,
      food: dosing.food,
      days: dosing.days,
      everyDays: dosing.everyDays,
      whenNeeded: dosing.whenNeeded,
      times: times.sort(byTime),
      startDate: dates.startDate,
      endDate: dates.endDate,
      state,
      change,
      dosingId,
    };
  });
}

/** Works something out once for each history. A history is never changed, only replaced. */
export function oncePerHistory<Result>(
  work: (history: readonly Change[]) => Result,
): (history: readonly Change[]) => Result {
  const results = new WeakMap<readonly Change[], Result>();
  return (history) => {
    const result = results.get(history) ?? work(history);
    results.set(history, result);
    return result;
  };
}

/** One for each change. */
export const schedulesOf = oncePerHistory(fold);

export function presentSchedule(history: readonly Change[]): Schedule {
  const last = schedulesOf(history).at(-1);
  if (!last) throw new Error('A medicine has no history');
  return last;
}

export function prescriptionOf(schedule: Schedule): Prescription {
  const { change, dosingId, times, ...prescription } = schedule;
  return { ...prescription, times: times.map(({ time, amount }) => ({ time, amount })) };
}

export const currentOf = ({ id, profileId, name, history }: Medicine): CurrentMedicine => ({
  id,
  profileId,
  name,
  ...prescriptionOf(presentSchedule(history)),
});

export type HistoryFields = Pick<
  Medicine,
  'strength' | 'times' | 'days' | 'startDate' | 'endDate' | 'active' | 'history'
>;

/** A history, with the plain fields of the stored record that repeat its end. */
export function historyFields(history: Change[]): HistoryFields {
  const { strength, times, days, startDate, endDate, state } = presentSchedule(history);
  const active = state === 'current';
  return {
    strength,
    times: times.map(({ time }) => time),
    days,
    startDate,
    endDate,
    active,
    history,
  };
}

/** In order, each id once, and without what is older than every part's latest `MOST_CHANGES`. */
export function tidyHistory(changes: readonly Change[]): Change[] {
  const byId = new Map<string, Change>();
  for (const change of changes) {
    const known = byId.get(change.id);
    if ((known?.revisedAt ?? '') <= (change.revisedAt ?? '')) byId.set(change.id, change);
  }
  const sorted = [...byId.values()].sort(
    (a, b) =>
      Date.parse(a.from) - Date.parse(b.from) || a.serial - b.serial || (a.id < b.id ? -1 : 1),
  );
  if (sorted.length <= MOST_CHANGES) return sorted;
  const kept = new Set(
    CHANGE_PARTS.flatMap((part) =>
      sorted.filter((change) => change[part] !== undefined).slice(-MOST_CHANGES),
    ),
  );
  return sorted.filter((change) => kept.has(change));
}
