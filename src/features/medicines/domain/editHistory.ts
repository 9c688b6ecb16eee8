import { derivedId } from '@/shared/records/derivedId';
import { nextStamp } from '@/shared/records/record';
import { canonicalJson, sameData } from '@/shared/utils/canonicalJson';
import type { ZonedTime } from '@/shared/utils/days';

import { presentSchedule, schedulesOf, tidyHistory, type Schedule } from './history';
import { amountAt, EVERY_DAY, type Change, type DoseTime, type Prescription } from './medicine';
import { assignSlots } from './slots';

type ChangeParts = Omit<Change, 'id' | 'from' | 'serial'>;
type WithSlots = Omit<Schedule, 'change' | 'dosingId'>;

const ID_LENGTH = 13;

/** Equal times collapse, equal amounts become the usual one, and unused choices are dropped. */
function tidy(wanted: Prescription): Prescription {
  const { whenNeeded } = wanted;
  const everyDays = whenNeeded ? undefined : wanted.everyDays;
  const amounts = new Map<string, string>();
  for (const at of whenNeeded ? [] : wanted.times)
    amounts.set(at.time, amountAt(wanted, at).trim());
  const [usual = wanted.amount.trim(), ...others] = new Set(amounts.values());
  const times = [...amounts.keys()]
    .sort()
    .map((time): DoseTime => ({ time, amount: others.length > 0 ? amounts.get(time) : undefined }));
  return {
    ...wanted,
    strength: wanted.strength.trim(),
    amount: others.length > 0 ? '' : usual,
    days: EVERY_DAY.filter((day) => whenNeeded || everyDays || wanted.days.includes(day)),
    everyDays,
    times,
  };
}

function withSlots(history: readonly Change[], wanted: Prescription): WithSlots {
  const tidied = tidy(wanted);
  const slots = assignSlots(
    tidied.times.map(({ time }) => time),
    schedulesOf(history).at(-1)?.times ?? [],
    history.flatMap(({ times = [] }) => times),
  );
  return { ...tidied, times: slots.map((slot, index) => ({ ...tidied.times[index], ...slot })) };
}

/** Each group is written whole or not at all. */
function groupsOf(prescription: WithSlots): [dosing: ChangeParts, ...ChangeParts[]] {
  const { strength, amount: usual, food, days, everyDays, whenNeeded, times } = prescription;
  const { startDate, endDate, state } = prescription;
  const slots = [...times].sort((a, b) => (a.id < b.id ? -1 : 1));
  const bySlot = slots.flatMap(({ id, amount }) => (amount === undefined ? [] : { id, amount }));
  const dosing = { food, days, everyDays, whenNeeded, slotIds: slots.map(({ id }) => id) };
  return [
    { strength, amounts: { usual, bySlot }, dosing },
    { times: times.map(({ id, time }) => ({ id, time })) },
    { dates: { startDate, endDate } },
    { state },
  ];
}

/** Adds a change as the last one, even if another phone's clock is a little ahead of this one. */
export function append(history: Change[], parts: ChangeParts, now: ZonedTime): Change[] {
  const last = history.at(-1);
  const from = last && Date.parse(last.from) > Date.parse(now) ? last.from : now;
  const change = { from, serial: (last?.serial ?? -1) + 1, ...parts };
  const id = derivedId('change', canonicalJson(change) ?? '').slice(0, ID_LENGTH);
  return tidyHistory([...history, { id, ...change }]);
}

/** Puts the whole of a prescription in force, so that no earlier edit on another phone alters it. */
export const restate = (history: Change[], wanted: Prescription, now: ZonedTime): Change[] =>
  append(history, Object.assign({}, ...groupsOf(withSlots(history, wanted))), now);

/** Puts a prescription in force from now on. It gives the same history if nothing differs. */
export function prescribe(history: Change[], wanted: Prescription, now: ZonedTime): Change[] {
  const present = history.length > 0 ? groupsOf(presentSchedule(history)) : [];
  const changed = groupsOf(withSlots(history, wanted)).filter(
    (group, index) => !sameData(group, present[index]),
  );
  return changed.length > 0 ? append(history, Object.assign({}, ...changed), now) : history;
}

export const reviseChange = (change: Change, parts: Partial<Change>): Change => ({
  ...change,
  ...parts,
  revisedAt: nextStamp(change.revisedAt),
});

/** Replaces a part's present value, as far back as it has stood. */
function correctPart(
  history: Change[],
  part: 'strength' | 'amounts',
  right: ChangeParts,
): Change[] {
  const wrong = history.findLast((change) => change[part] !== undefined)?.[part];
  if (sameData(wrong, right[part])) return history;
  const before = history.findLastIndex(
    (change) => change[part] !== undefined && !sameData(change[part], wrong),
  );
  return history.map((change, index) =>
    index > before && change[part] !== undefined
      ? reviseChange(change, { [part]: right[part] })
      : change,
  );
}

/** Puts right a mistyped strength or amount, in past doses too. */
export function correctTyping(history: Change[], wanted: Prescription): Change[] {
  const present = presentSchedule(history);
  const next = withSlots(history, wanted);
  // A time that this same edit removes keeps the amount that it had.
  const removed = present.times.filter(
    ({ id, amount }) => amount !== undefined && !next.times.some((slot) => slot.id === id),
  );
  const [right] = groupsOf({ ...next, times: [...next.times, ...removed] });
  return correctPart(correctPart(history, 'strength', right), 'amounts', right);
}
