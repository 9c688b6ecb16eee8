import type { DayOrder } from './cells/dateCell';
import type { FileUnit } from './cells/sugarCell';
import { layoutOf } from './layout';
import type { RowReader } from './outcome';
import { ownColumns, ownRowReader } from './ownRows';
import { remarksReader, type WordMatches } from './remarks';
import { proposeRoles, type Role } from './roles';
import { cellOf } from './rows';
import { settleDayOrder, settleUnit, type DayOrderInference, type UnitInference } from './settle';
import type { Sheet } from './sheet';
import { sugarRowReader } from './sugarRows';

/** What the person has said. Whatever is unset is left to the file. */
export interface Choices {
  roles?: readonly Role[];
  dayOrder?: DayOrder;
  unit?: FileUnit;
  matches?: WordMatches;
}

export type Question = 'dateColumn' | 'sugarColumn' | 'dayOrder' | 'unit';

export interface Interpretation {
  /** Unset for the app's own export, whose columns are known. */
  roles?: readonly Role[];
  dayOrder?: DayOrderInference;
  unit?: UnitInference;
  /** What must be answered before any row can be read. */
  questions: Question[];
  readRow?: RowReader;
}

// Where the order makes no difference, any will do.
const orderToUse = (file: DayOrderInference | undefined, choices: Choices): DayOrder | undefined =>
  file ? (choices.dayOrder ?? file.settled) : 'dayFirst';

/** Works out how to read a sheet, and guesses nothing that could change a date or a value. */
export function interpret(sheet: Sheet, choices: Choices, now: number): Interpretation {
  const own = ownColumns(sheet);
  if (own) {
    // A spreadsheet may have rewritten the dates in its own way.
    const dayOrder = settleDayOrder(
      sheet.rows.map((row) => cellOf(row, own.date)),
      '',
    );
    const order = orderToUse(dayOrder, choices);
    return order
      ? { dayOrder, questions: [], readRow: ownRowReader(own, order) }
      : { dayOrder, questions: ['dayOrder'] };
  }

  const roles = choices.roles ?? proposeRoles(sheet.columns);
  if (!roles.includes('date')) return { roles, questions: ['dateColumn'] };
  if (!roles.includes('sugar')) return { roles, questions: ['sugarColumn'] };

  const layout = layoutOf(sheet, roles);
  const dateColumns = layout.columnsWith('date');
  const trusted = sheet.rows.filter(({ damage }) => !damage);
  const dayOrder = settleDayOrder(
    layout.sugar
      .slice(0, dateColumns.length > 1 ? undefined : 1)
      .flatMap(({ dateOf }) => trusted.map(dateOf)),
    dateColumns.map((at) => sheet.columns[at]?.heading).join(' '),
  );
  const readRemarks = remarksReader(sheet, layout, choices.matches ?? new Map());
  const unit = settleUnit(sheet, layout, readRemarks);
  const order = orderToUse(dayOrder, choices);
  const chosenUnit = unit && (choices.unit ?? unit.settled);

  const questions: Question[] = [];
  if (!order) questions.push('dayOrder');
  if (unit && !chosenUnit) questions.push('unit');
  if (!order || questions.length > 0) return { roles, dayOrder, unit, questions };
  const readRow = sugarRowReader(sheet, layout, {
    dayOrder: order,
    unit: chosenUnit,
    readRemarks,
    now,
  });
  return { roles, dayOrder, unit, questions, readRow };
}
