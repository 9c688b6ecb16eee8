import { looksLikeDate, NO_YEAR, someDayIn } from './cells/dateCell';
import { readNumberCell, readUnit } from './cells/numberCell';
import { isTimePart, isTimeSuffix, readTimeCell } from './cells/timeCell';
import { isTick, namesOtherRecord, readWhen, saysWhen } from './cells/whenCell';
import { fitsUnit, MEASURES, readHeading, SUGAR, type Measure } from './measures';
import { cite } from './outcome';
import type { Question } from './questions';
import type { Column, Sheet } from './sheet';
import { HEADINGS } from './words/headingWords';
import { VALUE } from './words/measureWords';
import { plainWords } from './words/phrases';

type Test = (cell: string) => unknown;

const isWords: Test = (cell) => !readNumberCell(cell) && !looksLikeDate(cell);
const isWhen: Test = (cell) => saysWhen(readWhen(cell)) || namesOtherRecord(cell);
const isKind: Test = (cell) =>
  readHeading(cell).measure ?? (readHeading(cell).notKept || namesOtherRecord(cell));
const isClock: Test = (cell) => !readNumberCell(cell) && readTimeCell(cell);
const isDatePart: Test = (cell) => /^(\d\d?|\d{4})$/.test(cell) || someDayIn(`1 ${cell}`);

function fits(measure: Measure, cell: string): boolean {
  const { amount = 0, second } = readNumberCell(cell) ?? {};
  const isShaped = second === undefined || measure.pairedField !== undefined;
  return amount > 0 && isShaped && measure.units.some((unit) => fitsUnit(measure, amount, unit));
}

/** What a column can hold apart from a measure, and the cells for which that is worth offering. */
const ROLES = {
  value: ['Readings of several kinds', readNumberCell],
  date: ['Date', (cell) => someDayIn(cell) ?? isDatePart(cell)],
  time: ['Time', (cell) => readTimeCell(cell) ?? isTimePart(cell)],
  when: ['When it was taken, such as fasting', (cell) => isWords(cell) || /^\d$/.test(cell)],
  note: ['Note', () => true],
  tags: ['Tags', isWords],
  kind: ['Kind of reading', isWords],
  insulinKind: ['Kind of insulin', isWords],
  unit: ['Unit', readUnit],
  leftOut: ['Leave out', () => true],
} satisfies Record<string, [label: string, fits: Test]>;

export type Role = keyof typeof ROLES | Measure['id'];

const ALL_ROLES = [
  ...MEASURES.map((one) => [one.id, [one.label, (cell: string) => fits(one, cell)]] as const),
  ...(Object.entries(ROLES) as [Role, [string, Test]][]),
];

function roleOfNumbers({ heading, samples }: Column): Role | undefined {
  const { measure, namesAnyMeasure, units, when } = readHeading(heading);
  if (measure || namesAnyMeasure || !when || !plainWords(heading)) return measure?.id;
  // "Fasting", "Result" and "mg/dL" are how people head sugar. "Evening" could be anything.
  const isSugar = units.length > 0 ? /\/d?L$/.test(units.join()) : when.context || !saysWhen(when);
  const isOther = /\btime\b/i.test(heading.replace(/bed time/i, '')) || /\d ?\//.test(`${samples}`);
  return isSugar && !isOther ? SUGAR : undefined;
}

function roleOfWords({ heading, samples }: Column): Role | undefined {
  const words = plainWords(heading);
  if (HEADINGS.unit.match(words) || samples.every(readUnit)) return 'unit';
  if (HEADINGS.kind.match(words) && samples.some(isKind))
    return samples.every(isKind) ? 'kind' : undefined;
  if (HEADINGS.kind.occurIn(words) && /insul/.test(words)) return 'insulinKind';
  const onlyWhen =
    HEADINGS.when.occurIn(words) || samples.every((cell) => isWhen(cell) || readWhen(cell));
  if (HEADINGS.when.match(words) || (onlyWhen && samples.some(isWhen))) return 'when';
  const mayMatter = samples.some((cell) => isWhen(cell) || !isWords(cell) || isClock(cell));
  return mayMatter || HEADINGS.time.match(words) ? undefined : 'leftOut';
}

/** From the heading, or from cells that are all of one kind. Otherwise the person is asked. */
function proposeRole(column: Column): Role | undefined {
  const { heading, samples } = column;
  const words = plainWords(heading);
  const { measure, notKept, when } = readHeading(heading);
  if (HEADINGS.note.occurIn(words)) return 'note';
  if (samples.every(isTimeSuffix)) return 'time';
  const mayBeKind = HEADINGS.kind.match(words) && samples.some(isWords);
  if ((notKept && !mayBeKind) || heading === '#') return 'leftOut';
  if (HEADINGS.description.occurIn(words)) return 'note';
  if (samples.every(isTick) && isWhen(heading) && !measure) return 'when';

  const namesTime = HEADINGS.time.occurIn(words);
  // "5.8" is a date only under a heading that says nothing else.
  const isDate: Test = (cell) => {
    const day = someDayIn(cell);
    return day?.startsWith(NO_YEAR) ? HEADINGS.date.match(words) && !namesTime : day;
  };
  const titledDate = (namesTime || HEADINGS.date.occurIn(words)) && !measure;
  if (samples.every(looksLikeDate) || (titledDate && samples.some(isDate))) return 'date';
  // "Tag" is also German for "day".
  if (HEADINGS.tags.occurIn(words)) return heading === 'Tag' ? undefined : 'tags';

  // Under "Hours after meal", 1:30 is no time of day.
  const lasts = HEADINGS.duration.occurIn(plainWords(heading.replace(/\(.*\)/, '')));
  const titledTime = namesTime && samples.some(measure || saysWhen(when) ? isClock : readTimeCell);
  if (titledTime || samples.every(isClock)) return lasts ? undefined : 'time';
  const holdsValue: Test = (cell) =>
    readNumberCell(cell) ?? (measure && /^(\d|hi$|lo$)/i.test(cell));
  return samples.some(holdsValue) ? roleOfNumbers(column) : roleOfWords(column);
}

/** A column's heading, with its place where the heading alone would not tell it from another. */
export function nameOfColumn(columns: readonly Column[], at: number): string {
  const heading = columns[at]?.heading;
  const shared = columns.filter((other) => other.heading === heading).length > 1;
  return heading ? `${heading}${shared ? ` (column ${at + 1})` : ''}` : `Column ${at + 1}`;
}

/** For each column, what it holds. An empty column has no question. */
export function columnQuestions({ columns }: Sheet): (Question<Role> | undefined)[] {
  const roles = columns.map((column) => column.samples[0] && proposeRole(column));
  const mayBeKinds = columns.filter((_, at) => (roles[at] ?? 'kind') === 'kind');
  const hasKinds = mayBeKinds.some(({ heading }) => HEADINGS.kind.match(plainWords(heading)));
  return columns.map(({ heading, samples }, at) => {
    if (samples.length === 0) return undefined;
    // Beside a column of kinds, "Value" may be the value of anything.
    const isVague = VALUE.match(plainWords(heading)) && samples.some(readNumberCell);
    const proposed = isVague && hasKinds ? 'value' : roles[at] || undefined;
    const offered = ALL_ROLES.filter(([role, [, test]]) => role === proposed || samples.some(test));
    const options = Object.fromEntries(offered.map(([role, [label]]) => [role, label]));
    const whole = MEASURES.find(({ id, pairedField }) => pairedField && options[id]);
    if (whole && !samples.join().includes('/')) options[whole.id] = whole.field.label;
    const hint = samples.slice(0, 2).map(cite).join(', ');
    return { key: `column/${at}`, title: nameOfColumn(columns, at), hint, options, proposed };
  });
}

/** Why a file cannot be read with these roles. */
export function missingRole(roles: readonly (Role | undefined)[]): string | undefined {
  const has = (role: Role): boolean => roles.includes(role);
  if (!has('date')) return 'Choose the column that holds the date.';
  if (has('value') && !has('kind')) return 'Choose the column that holds the kind of reading.';
  const hasReadings = has('value') || MEASURES.some(({ id }) => has(id));
  return hasReadings ? undefined : 'Choose a column that holds readings.';
}
