import { addDays, daysBetween, toZonedTime, type ClockTime, type Day } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';
import { parseNumber, type ParsedNumber } from '@/shared/utils/numbers';
import { characterCount, foldCase } from '@/shared/utils/text';

import { append, correctTyping, prescribe } from './editHistory';
import {
  amountAt,
  EVERY_DAY,
  LONGEST_INTERVAL,
  stateOf,
  type Change,
  type CurrentMedicine,
  type DoseTime,
  type Prescription,
} from './medicine';

/** What the form holds. */
export interface MedicineDraft extends Prescription {
  name: string;
  /** A new count of the supply, as typed. Empty when none is being given. */
  supply: string;
  /** The strength or amount was mistyped, so the new one holds for past doses too. */
  correctsTyping?: true;
}

export type DraftFaults = Partial<Record<keyof MedicineDraft, string>>;

export const MAX_TIMES = 24;
const MAX_TEXT_LENGTH = 100;
const MAX_SUPPLY = 100_000;

const USUAL_HOURS = [8, 20, 14, 22, 12, 18];
const SUGGESTED_TIMES = [...USUAL_HOURS, ...Array(24).keys()].map(
  (hour) => `${String(hour).padStart(2, '0')}:00`,
);

/** The likeliest time that is not in the list yet. */
export const suggestTime = (times: readonly DoseTime[]): ClockTime =>
  SUGGESTED_TIMES.find((free) => !times.some(({ time }) => time === free)) ?? '08:00';

export const newDraft = (today: Day): MedicineDraft => ({
  name: '',
  strength: '',
  amount: '',
  times: [{ time: suggestTime([]) }],
  days: EVERY_DAY,
  startDate: today,
  state: 'current',
  supply: '',
});

export const draftOf = ({ id, profileId, ...medicine }: CurrentMedicine): MedicineDraft => ({
  ...medicine,
  supply: '',
});

export type HowOften = 'daily' | 'weekdays' | 'interval' | 'whenNeeded';

export function howOftenOf({ whenNeeded, everyDays, days }: MedicineDraft): HowOften {
  if (whenNeeded) return 'whenNeeded';
  if (everyDays) return 'interval';
  return days.length === EVERY_DAY.length ? 'daily' : 'weekdays';
}

export function chooseHowOften(
  { times, startDate }: MedicineDraft,
  wanted: HowOften,
  today: Day,
): Partial<MedicineDraft> {
  return {
    days: wanted === 'weekdays' ? [] : EVERY_DAY,
    everyDays: wanted === 'interval' ? 2 : undefined,
    whenNeeded: wanted === 'whenNeeded' || undefined,
    times: times.length > 0 || wanted === 'whenNeeded' ? times : [{ time: suggestTime([]) }],
    // The days are counted from the start date, and one long ago would be hard to count from.
    startDate: wanted === 'interval' && startDate < today ? today : startDate,
  };
}

export const hasOwnAmounts = ({ whenNeeded, times }: MedicineDraft): boolean =>
  !whenNeeded && times.some(({ amount }) => amount !== undefined);

/** Going back to one amount keeps it only where all agree, as any other would be a guess. */
export function withOwnAmounts(draft: MedicineDraft, own: boolean): Partial<MedicineDraft> {
  const [first = '', ...others] = new Set(draft.times.map((at) => amountAt(draft, at)));
  return {
    amount: own || others.length > 0 ? '' : first,
    times: draft.times.map(({ time }) => ({ time, amount: own ? draft.amount : undefined })),
  };
}

/** A course that is over starts again today, and is offered the length that it had. */
export function restartOf(
  { startDate, endDate }: Prescription,
  today: Day,
): Partial<MedicineDraft> {
  const length = endDate && Math.max(0, daysBetween(startDate, endDate));
  const dates = typeof length === 'number' && { startDate: today, endDate: addDays(today, length) };
  return { state: 'current', ...dates };
}

/** Only what the person changed is applied. A stopped medicine that gets a later end date goes on. */
export function applyEdit(
  current: MedicineDraft,
  changes: Partial<MedicineDraft>,
  today: Day,
): MedicineDraft {
  const edited = { ...current, ...changes };
  const [was, is] = [current.endDate, edited.endDate];
  const extended = is !== was && (is ? is >= today && (was ? is > was : is > today) : true);
  return extended && stateOf(current, today) === 'stopped'
    ? { ...edited, state: 'current' }
    : edited;
}

/** Whether an edit touches what could have been mistyped. A time that is added or moved does not. */
export function changesDosing(opened: Prescription, draft: Prescription): boolean {
  const amounts = (of: Prescription): string[] =>
    of.whenNeeded ? [of.amount.trim()] : of.times.map((at) => amountAt(of, at).trim());
  const [was, is] = [amounts(opened), amounts(draft)];
  const differs =
    was.length === is.length
      ? was.join('\n') !== is.join('\n')
      : is.some((amount) => !was.includes(amount));
  return differs || opened.strength !== draft.strength.trim();
}

function parseSupply(typed: string): ParsedNumber {
  const parsed = parseNumber(typed);
  const isOutside = 'value' in parsed && (parsed.value < 0 || parsed.value > MAX_SUPPLY);
  return isOutside ? { problem: 'Enter a number from 0 to 100,000' } : parsed;
}

function supplyFault(typed: string): string | undefined {
  const parsed = parseSupply(typed);
  return 'problem' in parsed && typed.trim() !== '' ? parsed.problem : undefined;
}

export function readSupply(typed: string): number {
  const parsed = parseSupply(typed);
  if ('problem' in parsed) throw new Refusal(parsed.problem);
  return parsed.value;
}

/** The history that saving a draft without faults gives. */
export function historyWith(history: Change[], draft: MedicineDraft, now: number): Change[] {
  const at = toZonedTime(now);
  const prescribed = prescribe(
    draft.correctsTyping && history.length > 0 ? correctTyping(history, draft) : history,
    draft,
    at,
  );
  if (draft.supply.trim() === '') return prescribed;
  return append(prescribed, { supply: { count: readSupply(draft.supply) } }, at);
}

export const textFault = (text: string): string | undefined =>
  characterCount(text.trim()) > MAX_TEXT_LENGTH
    ? `Use at most ${MAX_TEXT_LENGTH} characters`
    : undefined;

function timesFault(draft: MedicineDraft): string | undefined {
  const { times } = draft;
  if (times.length === 0) return 'Add at least one time';
  if (times.length > MAX_TIMES) return `You can enter up to ${MAX_TIMES} reminder times`;
  const amountOf = (at: DoseTime): string => amountAt(draft, at).trim();
  if (times.some((a) => times.some((b) => a.time === b.time && amountOf(a) !== amountOf(b)))) {
    return 'The same time is listed twice with different amounts';
  }
  return times.map(amountOf).map(textFault).find(Boolean);
}

function daysFault({ days, everyDays }: MedicineDraft): string | undefined {
  if (everyDays === undefined) return days.length === 0 ? 'Choose at least one day' : undefined;
  const fits = Number.isInteger(everyDays) && everyDays >= 2 && everyDays <= LONGEST_INTERVAL;
  return fits ? undefined : `The gap between reminders must be from 2 to ${LONGEST_INTERVAL} days`;
}

export function faultsOf(draft: MedicineDraft): DraftFaults {
  const { name, whenNeeded, startDate, endDate = startDate } = draft;
  const faults: DraftFaults = {
    name: name.trim() === '' ? 'Enter the medicine’s name' : textFault(name),
    strength: textFault(draft.strength),
    amount: textFault(draft.amount),
    days: whenNeeded ? undefined : daysFault(draft),
    times: whenNeeded || textFault(draft.amount) ? undefined : timesFault(draft),
    endDate: endDate < startDate ? 'The end date cannot be before the start date' : undefined,
    supply: supplyFault(draft.supply),
  };
  return Object.fromEntries(Object.entries(faults).filter(([, fault]) => fault));
}

/** Another medicine of the same name that is due at one of the same times, or also when needed. */
export function findDouble(
  draft: MedicineDraft,
  others: readonly CurrentMedicine[],
  today: Day,
): CurrentMedicine | undefined {
  const key = (name: string): string => foldCase(name).replace(/\s+/g, '');
  const sharesTime = ({ whenNeeded, times }: CurrentMedicine): boolean =>
    draft.whenNeeded
      ? whenNeeded === true
      : times.some(({ time }) => draft.times.some((own) => own.time === time));
  return others.find(
    (other) =>
      key(other.name) === key(draft.name) &&
      stateOf(other, today) !== 'stopped' &&
      sharesTime(other),
  );
}
