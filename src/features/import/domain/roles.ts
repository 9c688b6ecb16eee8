import { readContext, readHeading, saysWhen, testOfSomethingElse } from './cells/contextCell';
import { isReal, looksLikeDate, readDate, splitMoment } from './cells/dateCell';
import {
  namesOtherUnit,
  readDecimal,
  readSugarCell,
  unitIn,
  unitsIn,
  withoutUnits,
} from './cells/sugarCell';
import { isTimeSuffix, readTime, readTimeCell } from './cells/timeCell';
import { most, wordsOf } from './columns';
import { holdsDurations, holdsHoursAfter } from './durations';
import { clockParts, dateParts } from './parts';
import { MAX_SAMPLES, type Column } from './sheet';
import { GERMAN_WEEKDAYS } from './words/calendarWords';
import { ALERT_WORDS, TICK_WORDS, UNTICKED_WORDS } from './words/contextWords';
import {
  CONTEXT_WORDS,
  DATE_WORDS,
  DESCRIPTION_WORDS,
  KETONE_WORDS,
  NOT_A_READING_WORDS,
  NOTE_WORDS,
  OTHER_MEASURE_WORDS,
  OTHER_MOMENT_WORDS,
  RECORD_KIND_WORDS,
  SUGAR_WORDS,
  TAG_WORDS,
  TIME_WORDS,
  VALUE_WORDS,
} from './words/headingWords';
import { plainWords } from './words/phrases';

export const ROLES = {
  date: 'Date',
  time: 'Time',
  sugar: 'Blood sugar',
  unit: 'Unit',
  context: 'Context',
  hoursAfter: 'Hours after the meal',
  note: 'Note',
  tags: 'Tags',
  kind: 'Kind of record',
  leftOut: 'Leave out',
};
export type Role = keyof typeof ROLES;

// Blood ketones share the unit mmol/L, and are mostly under this; a day's sugar never is.
const KETONE_CEILING_MMOL = 2.5;

const isNumber = (amount: unknown): amount is number => typeof amount === 'number';

/** A column such as "Before meal" or "Control test", with a tick on the rows that it applies to. */
export function isTickColumn({ heading, samples }: Column): boolean {
  const isTick = (words: string): boolean =>
    words === '' || TICK_WORDS.match(words) || UNTICKED_WORDS.match(words);
  const { meaning, understood } = readContext(heading);
  return (
    samples.every((cell) => isTick(plainWords(cell))) &&
    unitsIn(heading).length === 0 &&
    !SUGAR_WORDS.occurIn(plainWords(heading)) &&
    ((understood && saysWhen(meaning)) || testOfSomethingElse(heading, 'mark') === 'control')
  );
}

/** Whether the heading itself says that the numbers are sugar, whatever else a row says. */
export function headingSaysSugar({ heading }: Column): boolean {
  const { meaning, understood } = readHeading(heading);
  return SUGAR_WORDS.occurIn(plainWords(heading)) || (understood && Boolean(meaning.context));
}

/** `named`: by a word or a unit. The others are like "Fasting", "Morning" and "Result". */
function sugarClaim(column: Column): 'named' | 'timing' | 'timeOfDay' | 'vague' | undefined {
  const { heading, samples } = column;
  const words = wordsOf(column);
  const { meaning, understood } = readHeading(heading);
  const hasUnit = unitsIn(heading).length > 0;
  // "Glucose before exercise (mg/dL)" is sugar, and "Urine glucose (mg/dL)" is not.
  const timedByOther = hasUnit && SUGAR_WORDS.occurIn(words) && meaning.context;
  const other =
    NOT_A_READING_WORDS.occurIn(words) || (OTHER_MEASURE_WORDS.occurIn(words) && !timedByOther);
  const otherTest = KETONE_WORDS.occurIn(words) || testOfSomethingElse(heading, 'mark');
  if (namesOtherUnit(heading) || otherTest) return undefined;
  if (other && !readContext(heading).understood) return undefined;

  const amounts = samples.map((cell) => readSugarCell(cell)?.amount).filter(isNumber);
  // A column of "High", "Normal" and "Low" is about the readings, and is not them.
  const onlyOffScale = samples.every((cell) => /^(hi|lo)$/i.test(cell));
  if (amounts.length === 0 && !(hasUnit && onlyOffScale)) return undefined;
  if (SUGAR_WORDS.occurIn(words)) return 'named';
  if (hasUnit) {
    const ketoneSized =
      unitIn(heading) === 'mmol' && most(amounts, (amount) => amount < KETONE_CEILING_MMOL);
    return understood || !ketoneSized ? 'named' : undefined;
  }
  if (understood && meaning.context) return 'timing';
  if ((understood && saysWhen(meaning)) || readTime(heading)) return 'timeOfDay';
  const vague = understood && VALUE_WORDS.occurIn(words);
  return vague || most(samples, (cell) => readSugarCell(cell)?.unit) ? 'vague' : undefined;
}

function holdsDates(column: Column): boolean {
  const { samples } = column;
  const words = wordsOf(column);
  if (most(samples, looksLikeDate)) return true;
  const titled = DATE_WORDS.occurIn(words) || TIME_WORDS.occurIn(words);
  return titled && samples.some((cell) => isReal(readDate(splitMoment(cell).date)));
}

function holdsTimes(column: Column): boolean {
  const { samples } = column;
  if (holdsDurations(column)) return false;
  if (TIME_WORDS.occurIn(wordsOf(column))) return samples.some(readTimeCell);
  return most(samples, (cell) => readDecimal(cell) === undefined && readTime(cell));
}

/** "2 hours" under "When", or among words such as "Fasting", is a context like any other. */
const onlyDurations = (column: Column): boolean =>
  holdsDurations(column) &&
  !CONTEXT_WORDS.match(wordsOf(column)) &&
  !column.samples.some((cell) => !/\d/.test(cell) && saysWhen(readContext(cell).meaning));

function roleOfWords(column: Column): Role {
  const { samples } = column;
  const heading = wordsOf(column);
  const values = samples.map(plainWords);
  if (NOTE_WORDS.occurIn(heading) || DESCRIPTION_WORDS.match(heading)) return 'note';
  if (samples.some((cell) => unitIn(cell) && plainWords(withoutUnits(cell)) === '')) return 'unit';
  if (most(samples, (cell) => readDecimal(cell) !== undefined)) return 'leftOut';
  // "Tag" is also German for "day".
  if (TAG_WORDS.occurIn(heading)) return most(values, GERMAN_WEEKDAYS.match) ? 'leftOut' : 'tags';
  if (samples.length === MAX_SAMPLES || samples.length === 0) return 'leftOut';

  const titledKind = RECORD_KIND_WORDS.occurIn(heading);
  const read = samples.map(readContext);
  const contexts = read.filter(({ meaning, understood }) => understood && saysWhen(meaning));
  const mostlyKnown = most(read, ({ understood }) => understood);
  const aboutOtherThings = OTHER_MEASURE_WORDS.occurIn(heading);
  if (contexts.length > 0 && !aboutOtherThings) {
    if (mostlyKnown || contexts.some(({ meaning }) => meaning.context)) return 'context';
  }
  if (CONTEXT_WORDS.occurIn(heading) && !aboutOtherThings) return 'context';

  const namesKinds = values.some(
    (words) =>
      SUGAR_WORDS.occurIn(words) || ALERT_WORDS.match(words) || OTHER_MEASURE_WORDS.occurIn(words),
  );
  const marksOtherTests = samples.some((cell) => testOfSomethingElse(cell, 'mark'));
  const listsSugar =
    values.some(SUGAR_WORDS.occurIn) &&
    values.some((words) => OTHER_MEASURE_WORDS.occurIn(words) || KETONE_WORDS.occurIn(words));
  return (titledKind && namesKinds) || marksOtherTests || listsSugar ? 'kind' : 'leftOut';
}

/** Of several columns of dates or times, those about the reading: the likeliest, and its namesakes. */
function aboutTheReading(columns: readonly Column[], candidates: number[], all: boolean): number[] {
  const words = columns.map(wordsOf);
  const aside = (at: number): boolean =>
    OTHER_MOMENT_WORDS.occurIn(words[at] ?? '') || OTHER_MEASURE_WORDS.occurIn(words[at] ?? '');
  const likely = candidates.filter((at) => !aside(at));
  if (all) return likely;
  const [best] = likely.length > 0 ? likely : candidates;
  return candidates.filter(
    (at) => at === best || (words[at] && best !== undefined && words[at] === words[best]),
  );
}

function sugarColumns(columns: readonly Column[], candidates: number[]): number[] {
  const claims = columns.map((column, at) =>
    candidates.includes(at) ? sugarClaim(column) : undefined,
  );
  const having = (...wanted: string[]): number[] =>
    candidates.filter((at) => wanted.includes(claims[at] ?? ''));
  if (having('named').length > 0) return having('named', 'timing');
  const timings = having('timing', 'timeOfDay');
  return timings.length > 0 ? timings : having('vague').slice(0, 1);
}

/** Proposes what each column holds, from its heading and its cells. */
export function proposeRoles(columns: readonly Column[]): Role[] {
  const roles = columns.map((): Role | undefined => undefined);
  const free = (holds: (column: Column) => boolean): number[] =>
    columns.flatMap((column, at) => (!roles[at] && holds(column) ? [at] : []));
  function assign(role: Role, chosen: number[], passedOver: number[] = []): void {
    for (const at of passedOver) roles[at] = 'leftOut';
    for (const at of chosen) roles[at] = role;
  }

  assign(
    'note',
    free((column) => NOTE_WORDS.match(wordsOf(column))),
  );
  const dated = free(holdsDates);
  const titledDate = free((column) => DATE_WORDS.match(wordsOf(column))).slice(0, 1);
  const dates =
    dated.length > 0 ? aboutTheReading(columns, dated, false) : (dateParts(columns) ?? titledDate);
  const timed = free(holdsTimes).filter((at) => !dates.includes(at));
  assign('date', dates, [...dated, ...timed]);
  const durations = free(onlyDurations);
  const waits = free((column) => onlyDurations(column) && holdsHoursAfter(column));
  assign('leftOut', durations);

  assign(
    'context',
    free((column) => column.samples.length > 0 && isTickColumn(column)),
  );
  const sugar = sugarColumns(
    columns,
    free(() => true),
  );
  assign('sugar', sugar);
  const afterMeals = sugar.filter(
    (at) => readHeading(columns[at]?.heading ?? '').meaning.context === 'afterMeal',
  );
  // With several of either, nothing says which hours go with which reading.
  if (waits.length === 1 && afterMeals.length <= 1) assign('hoursAfter', waits);

  // Spreadsheets write a date alone as midnight.
  const datesHaveTimes = dates.some((at) =>
    columns[at]?.samples.some((cell) => readTime(splitMoment(cell).time)?.sinceMidnightMs),
  );
  if (!datesHaveTimes) {
    const likely = aboutTheReading(columns, timed, true);
    // Under a heading in a strange language, only its place tells 19.05 from any other number.
    const beside = free(({ samples }) =>
      most(samples, (cell) => /\.\d\d$/.test(cell) && readTime(cell)),
    ).filter((at) => dates.includes(at - 1));
    const found = likely.length > 0 ? likely : beside;
    const titled = likely.filter((at) =>
      TIME_WORDS.occurIn(plainWords(columns[at]?.heading ?? '')),
    );
    const parts = clockParts(columns);
    const joined = parts.flatMap(({ hour, minute }) => [hour, minute ?? hour]);
    if (parts.length > 0 && titled.every((at) => joined.includes(at))) assign('time', joined);
    else assign('time', sugar.length > 1 ? found : [...titled, ...found].slice(0, 1));
  }
  assign(
    'time',
    free(({ samples }) => samples.length > 0 && samples.every(isTimeSuffix)),
  );
  return columns.map((column, at) => roles[at] ?? roleOfWords(column));
}
