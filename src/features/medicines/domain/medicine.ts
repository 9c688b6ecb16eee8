import type { LiveRecord, Stamp } from '@/shared/records/record';
import type { ClockTime, Day, ZonedTime } from '@/shared/utils/days';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const FOOD_RULES = ['before', 'with', 'after'] as const;
export const STATES = ['current', 'paused', 'stopped'] as const;
export const LONGEST_INTERVAL = 365;

export type FoodRule = (typeof FOOD_RULES)[number];
export type MedicineState = (typeof STATES)[number];

export interface Frequency {
  /** 0 is Sunday. */
  days: number[];
  /** Calendar days from one dose day to the next, counted from the start date. */
  everyDays?: number;
  whenNeeded?: true;
}

export interface Dates {
  startDate: Day;
  /** Inclusive. */
  endDate?: Day;
}

export interface DoseTime {
  time: ClockTime;
  /** Set where the times of day have different amounts. */
  amount?: string;
}

/** Everything about a medicine that can change from one day to another. */
export interface Prescription extends Frequency, Dates {
  strength: string;
  /** How much each time, in the person's words: "½ tablet". */
  amount: string;
  food?: FoodRule;
  times: DoseTime[];
  /** What the person last chose. `stateOf` also looks at the end date. */
  state: MedicineState;
}

/** One of the daily times. Its id survives a change of time, and is part of each dose's id. */
export interface Slot {
  id: string;
  time: ClockTime;
}

/** One edit. It holds only the parts that it changed, so edits from two phones both count. */
export interface Change {
  id: string;
  from: ZonedTime;
  /** Orders the changes of one moment. */
  serial: number;
  // These three are written together, so that a merge cannot mix one person's strength with
  // another's amount or number of doses.
  strength?: string;
  amounts?: { usual: string; bySlot: { id: string; amount: string }[] };
  dosing?: Frequency & { food?: FoodRule; slotIds: string[] };
  times?: Slot[];
  dates?: Dates;
  state?: MedicineState;
  /** What was in hand at `from`. Without a count, the supply is no longer followed. */
  supply?: { count?: number };
  /** For a change of format 1: the doses that its rules left on that day, in the day's last change. */
  firstDay?: Slot[];
  /** How it was dated each time that it was found to lie in the future; see `wrongClock.ts`. */
  misdated?: Dating[];
  /** When it was last corrected in place. */
  revisedAt?: Stamp;
}

export type Dating = Pick<Change, 'from' | 'dates' | 'firstDay'>;

/** As it is stored. The fields between `name` and `history` repeat the present prescription. */
export interface Medicine extends Dates, LiveRecord {
  profileId: string;
  name: string;
  strength: string;
  times: ClockTime[];
  days: number[];
  active: boolean;
  /** Oldest first. */
  history: Change[];
}

export type MedicineKey = Pick<Medicine, 'id' | 'profileId'>;

/** A medicine as it is prescribed now, without its history. Screens hold these. */
export interface CurrentMedicine extends MedicineKey, Prescription {
  name: string;
}

export const stateOf = ({ state, endDate }: Prescription, today: Day): MedicineState =>
  endDate && endDate < today ? 'stopped' : state;

export const amountAt = ({ amount }: Prescription, at?: DoseTime): string => at?.amount ?? amount;
