import { noteProblem } from '@/features/readings/domain/entryChecks';
import { KINDS } from '@/features/readings/domain/kinds';
import { MAX_KIND_LENGTH, timingFor } from '@/features/readings/domain/reading';
import { tagKey, tagsProblem } from '@/features/readings/domain/tags';

import { holdsNothing } from './cells/numberCell';
import { namesOtherRecord } from './cells/whenCell';
import { seriesOf, type Part, type Series, type Table } from './layout';
import { MEASURES, measureWith, readHeading } from './measures';
import { momentReader } from './moments';
import { cite, type Found, type Outcome, type RowReader } from './outcome';
import { remarksReader } from './remarks';
import { cellOf, type Row } from './rows';
import { samplesOf } from './sheet';
import { valuesReader } from './values';
import { remembering } from './words/phrases';

// The same value in two units differs by less than this share once both are rounded.
const ROUNDING = 0.03;

type Read = Found & { series: Series };
const amountOf = ({ entry: { type, values } }: Found): number =>
  values[KINDS[type].fields[0].key] ?? 0;

/** Some files give a value twice: in both units, or as a dose and again in its parts. */
function unlessRestated(one: Read, row: Read[]): Outcome {
  const { series, entry } = one;
  const alike = row.filter(
    (other) => other.entry.type === entry.type && other.entry.takenAt === entry.takenAt,
  );
  const parts = alike.filter((other) => other.series.dose === 'part').map(amountOf);
  const rest = parts.reduce((left, part) => left - part, amountOf(one));
  if (entry.type === 'insulin' && series.dose === 'whole' && Math.abs(rest) < 0.001)
    return { skipped: 'giving the total of the insulin doses beside it' };
  const restates = ({ series: { at, units }, ...other }: Read): boolean =>
    at < series.at &&
    new Set([...units, ...series.units]).size > 1 &&
    other.entry.context === entry.context &&
    Math.abs(amountOf(other) / amountOf(one) - 1) <= ROUNDING;
  return alike.some(restates) ? { skipped: 'given again in another unit' } : one;
}

function damageTo(
  { columns, delimiter, columnsWith }: Table,
  { cells }: Row,
  at: number,
): string | undefined {
  // Without quotes around it, 5,8 arrives as a 5 with an 8 in the next cell.
  const looksSplit = delimiter === ',' && /^[1-3]?\d,\d\d?$/.test(`${cells[at]},${cells[at + 1]}`);
  if (looksSplit && (cells.length > columns.length || columnsWith('note').includes(at + 1)))
    return 'A decimal comma has split the value. Put it in quotes, or use a point';
  if (!cells.slice(columns.length).join('').trim()) return undefined;
  return 'It has more cells than there are headings. Put text with commas in quotes';
}

/** Reads the rows of one kind, or all of them in a file that has no column of kinds. */
function partsReader(table: Table, parts: Part[]): RowReader {
  const all = seriesOf(table, parts);
  const [insulinKindAt] = table.columnsWith('insulinKind');
  const readers = all.map((series) => {
    const moments = momentReader(table, series, all);
    const readValues = valuesReader(table, series);
    const readRemarks = remarksReader(table, series, all);
    // "Insulin before lunch" does not say which insulin it was. "Lantus" and "Basal" do.
    const saysWhich = !series.when || series.dose || /basal|lantus/i.test(series.heading);
    const kindInHeading = saysWhich ? series.heading : '';

    return (row: Row): Read | Exclude<Outcome, Found> => {
      if (series.parts.every(({ at }) => holdsNothing(cellOf(row, at)))) return undefined;
      const remarks = readRemarks(row, moments.wordOf(row));
      if ('skipped' in remarks) return remarks;
      const { note, tags } = remarks;
      const problem = damageTo(table, row, series.at) ?? noteProblem(note) ?? tagsProblem(tags);
      const moment = problem ? { problem } : moments.read(row, remarks.when);
      if ('problem' in moment) return moment;
      const measured = readValues(row);
      if (!measured || 'problem' in measured) return measured;
      const { type, values } = measured;
      if (type === 'insulin')
        values.kind = (cellOf(row, insulinKindAt) || kindInHeading).slice(0, MAX_KIND_LENGTH);
      const { takenAt, usualClock } = moment;
      const entry = { type, takenAt, values, ...timingFor(type, remarks.when), note, tags };
      return { line: row.line, entry, usualClock, series };
    };
  });
  return (row) => {
    const outcomes = readers.map((read) => read(row));
    const found = outcomes.filter((one) => one !== undefined && 'entry' in one);
    if (found.length < 2) return outcomes;
    return outcomes.map((one) => (one && 'entry' in one ? unlessRestated(one, found) : one));
  };
}

/** Reads the rows of another app's file, or of a hand-made sheet. */
export function tableRowReader(table: Table): RowReader {
  const { columns, rows, columnsWith, valueColumns, ask } = table;
  const [[kindAt], vague] = [columnsWith('kind'), columnsWith('value')];
  const named = MEASURES.flatMap((measure) =>
    columnsWith(measure.id).map((at) => ({ at, measure, samples: columns[at]?.samples ?? [] })),
  );
  const measures = Object.fromEntries(MEASURES.map((one) => [one.id, one.label]));
  let readNamed: RowReader | undefined;

  function askKind(kind: string): string {
    const { measure, notKept } = readHeading(kind);
    if (vague.length === 0 && !namesOtherRecord(kind)) return 'keep';
    const kept = vague.length > 0 ? measures : { keep: 'Readings: import them' };
    return ask<string>({
      key: `kind/${tagKey(kind)}`,
      title: `What are the rows ${kind ? `marked ${cite(kind)}` : 'with no kind of reading'}?`,
      options: { ...kept, skip: 'Something else: leave them out' },
      proposed: notKept || namesOtherRecord(kind) ? 'skip' : measure?.id,
    });
  }

  const readerFor = remembering((kind): RowReader => {
    const answer = askKind(kind);
    const measure = measureWith(answer);
    if (answer === 'skip')
      return () => [{ skipped: kind ? `marked ${cite(kind)}` : 'with no kind of reading' }];
    if (!measure) return (readNamed ??= partsReader(table, named));
    const ofKind = rows.filter((row) => cellOf(row, kindAt) === kind);
    const parts = vague.map((at) => ({ at, measure, samples: samplesOf(ofKind, at) }));
    return partsReader(table, [...named, ...parts]);
  });
  return (row) =>
    valueColumns.every((at) => holdsNothing(cellOf(row, at)))
      ? []
      : readerFor(cellOf(row, kindAt))(row);
}
