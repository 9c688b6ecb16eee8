import { noteProblem, timeProblem } from '@/features/readings/domain/entryChecks';
import { typicalClock } from '@/features/readings/domain/habit';
import { timingFor } from '@/features/readings/domain/reading';
import { tagsProblem } from '@/features/readings/domain/tags';
import { MINUTE_MS, minuteOfDay } from '@/shared/utils/days';

import { saysWhen } from './cells/contextCell';
import type { DayOrder } from './cells/dateCell';
import { holdsNothing, readSugarCell, sugarValues, unitIn, type FileUnit } from './cells/sugarCell';
import { readTime, zonedTimeOf } from './cells/timeCell';
import type { Layout, SugarColumn } from './layout';
import { momentReader } from './moments';
import { cite, type Found, type Outcome, type RowReader } from './outcome';
import type { RemarksReader } from './remarks';
import { cellOf, type Row } from './rows';
import { writesDatesOnce } from './settle';
import type { Sheet } from './sheet';
import { mayBeTwelveHour, placeInDay } from './twelveHours';
import { remembering } from './words/phrases';

interface Settings {
  dayOrder: DayOrder;
  /** For values whose row names no unit. Unset where each column has its own. */
  unit?: FileUnit;
  readRemarks: RemarksReader;
  now: number;
}

// The same value in mg/dL and in mmol/L differs by no more than this once both are rounded.
const ROUNDING_MGDL = 1.5;

/** Reads the rows of another app's file, or of a hand-made sheet. Rows must come in the file's order. */
export function sugarRowReader(sheet: Sheet, layout: Layout, settings: Settings): RowReader {
  const { columns, delimiter } = sheet;
  const readMoment = momentReader(settings.dayOrder);
  const readCell = remembering(readSugarCell);
  const unitOfCell = remembering(unitIn);
  const timeInHeading = remembering(readTime);
  const datesOnce = writesDatesOnce(sheet, layout);
  const datesAbove = new Map<SugarColumn, string>();
  const unitsDiffer = new Set(layout.sugar.flatMap((one) => one.headingUnit ?? [])).size > 1;
  const noted = layout.columnsWith('note');
  const inUtc = [...layout.columnsWith('date'), ...layout.columnsWith('time')].some((at) =>
    /\b(utc|gmt)\b(?!\s?[+-])/i.test(columns[at]?.heading.replace(/_/g, ' ') ?? ''),
  );

  // Asked only once a row has a time, since a file without any would be searched to its end.
  let twelveHour: boolean | undefined;

  /** Without quotes around it, 5,8 arrives as a 5 with an 8 in the next cell. */
  function splitAtComma(row: Row, at: number): boolean {
    const suspicious = row.cells.length > columns.length || noted.includes(at + 1);
    const pair = `${cellOf(row, at)},${cellOf(row, at + 1)}`;
    return delimiter === ',' && suspicious && /^[1-3]?\d,\d\d?$/.test(pair);
  }

  function readValue(row: Row, column: SugarColumn): Outcome {
    const text = cellOf(row, column.at);
    const remarks = settings.readRemarks(row, column);
    if ('notSugar' in remarks) return remarks;
    const cell = readCell(text);
    const unitText = cellOf(row, column.unitAt);
    const strangeUnit = unitText !== '' && !unitOfCell(unitText);
    if (strangeUnit && !column.onlySugar) return { notSugar: 'other' };
    if (!cell) return { problem: `${cite(text)} is not a number` };
    if (strangeUnit) return { problem: `${cite(unitText)} is not a unit of blood sugar` };
    if (splitAtComma(row, column.at)) {
      return { problem: 'A decimal comma has split the value. Put it in quotes, or use a point' };
    }
    const columnUnit = unitsDiffer ? column.headingUnit : undefined;
    const unit = cell.unit ?? unitOfCell(unitText) ?? columnUnit ?? settings.unit;
    // HI and LO, the only values that can be left without a unit, need none.
    const values = sugarValues(cell, unit ?? 'mgdl');
    if ('problem' in values) return { problem: `${cite(text)}: ${values.problem}` };

    const { meaning, note, tags, strangeWords } = remarks;
    const [date, time] = [column.dateOf(row), column.timeOf(row)];
    const dateFromAbove = !date && datesOnce && (time !== '' || saysWhen(meaning));
    const moment = readMoment(dateFromAbove ? (datesAbove.get(column) ?? '') : date, time);
    if ('problem' in moment) return moment;
    const placed =
      moment.time && (twelveHour ??= mayBeTwelveHour(sheet, layout))
        ? placeInDay(moment.time, meaning)
        : undefined;
    const written = placed?.time ?? moment.time ?? timeInHeading(column.heading);
    const takenAt = zonedTimeOf(
      moment.day,
      written
        ? { ...written, offset: written.offset ?? (inUtc ? 0 : undefined) }
        : { sinceMidnightMs: minuteOfDay(typicalClock(meaning, meaning.roughTime)) * MINUTE_MS },
    );
    const problem = timeProblem(takenAt, settings.now) ?? noteProblem(note) ?? tagsProblem(tags);
    if (problem) return { problem };
    const timing = timingFor('glucose', meaning);
    return {
      entry: { type: 'glucose', takenAt, values, ...timing, note: note || undefined, tags },
      timeAssumed: !written,
      halfOfDay: placed?.halfOfDay,
      dateFromAbove,
      strangeWords,
    };
  }

  /** Some files give each reading twice, once in each unit. */
  function restates({ entry }: Found, earlier: Outcome): boolean {
    return (
      'entry' in earlier &&
      earlier.entry.takenAt === entry.takenAt &&
      earlier.entry.context === entry.context &&
      Math.abs((earlier.entry.values.mgdl ?? 0) - (entry.values.mgdl ?? 0)) <= ROUNDING_MGDL
    );
  }

  return (row) => {
    if (datesOnce) {
      for (const column of layout.sugar) {
        if (column.dateOf(row)) datesAbove.set(column, column.dateOf(row));
      }
    }
    const filled = layout.sugar.filter(({ at }) => !holdsNothing(cellOf(row, at)));
    if (filled.length === 0) return [{ notSugar: 'noValue' }];

    const outcomes: Outcome[] = [];
    for (const column of filled) {
      const outcome = readValue(row, column);
      const repeat =
        unitsDiffer && 'entry' in outcome && outcomes.some((one) => restates(outcome, one));
      if (!repeat) outcomes.push(outcome);
    }
    return outcomes;
  };
}
