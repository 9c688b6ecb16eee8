import { standingOf } from '@/features/readings/domain/assess';
import { eachDayOf } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { headlineOf } from '@/features/readings/domain/wording';
import { STANDING_ARROWS } from '@/features/sugar/domain/logbookGrid';
import { formatDay, nameTimeOf } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { Printing } from './contents';
import { header } from './frame';
import { aside, markup, row, table, type Content, type Markup } from './markup';
import { foodsOf, noteAndTags } from './remarks';
import { columnWidths, fittingSize, OVERFLOW_SIZE } from './sheetSize';

/** "207↑ 14:30", or with a pulse "136/83↑ (72) 07:00". */
export function entry(reading: LoggedReading, { profile }: Printing): Markup {
  const arrow = STANDING_ARROWS[standingOf(reading, profile.targets) ?? 'within'];
  const { figure } = headlineOf(reading, profile);
  const { pulse } = reading.values;
  return markup`<span class="entry"><span class="${arrow && 'strong'}">${figure}${arrow}</span>${pulse && ` (${pulse})`} <small>${nameTimeOf(reading.takenAt)}</small></span>`;
}

export const lines = (cell: Content[]): Content => cell.map((line) => markup`<div>${line}</div>`);

/** A day's foods, and its notes and tags if wanted, each after the time that it belongs to. */
function remarksOf(
  readings: readonly LoggedReading[],
  printing: Printing,
  withNotes: boolean,
): Content[] {
  return [...readings]
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
    .flatMap((reading) => {
      const foods = foodsOf(reading, printing);
      const said = withNotes && noteAndTags(reading, printing);
      return foods || said
        ? [markup`<b>${nameTimeOf(reading.takenAt)}</b> ${foods}${foods && said && '. '}${said} `]
        : [];
    });
}

interface Sheet {
  title: string;
  facts: string[];
  columns: string[];
  remarksLabel: string;
  dayOf(day: Day): { cells: Content[][]; readings: LoggedReading[]; leftOut?: boolean };
  averages: Content[];
  foot: Content;
}

/** A table of days on one page. Notes and tags give way to that; a figure or a food never does. */
export function sheet(printing: Printing, contents: Sheet): Markup {
  const { title, facts, columns, remarksLabel, dayOf, averages, foot } = contents;
  const [noted = [], bare = []] = [true, false].map((withNotes) =>
    eachDayOf(printing.filter).map((day) => {
      const own = dayOf(day);
      return { ...own, day, remarks: remarksOf(own.readings, printing, withNotes) };
    }),
  );
  const bareSize = fittingSize(bare, columns.length);
  const notedSize = fittingSize(noted, columns.length);
  const dropsNotes = notedSize === undefined && bareSize !== undefined;
  const days = dropsNotes ? bare : noted;
  const hasRemarks = days.some(({ remarks }) => remarks.length > 0);
  const last = <Cell>(cell: Cell): Cell[] => (hasRemarks ? [cell] : []);
  const rows = days.map(({ day, cells, remarks, leftOut }) =>
    row(
      [
        [formatDay(day, 'ddd D MMM'), leftOut && markup`<br><small>(left out)</small>`],
        ...cells.map(lines),
        ...last(remarks),
      ],
      leftOut ? 'left-out' : '',
    ),
  );
  const widths = columnWidths(days, columns.length);
  const style = `font-size: ${notedSize ?? bareSize ?? OVERFLOW_SIZE}pt; --cell: ${widths.cell}pt; --remarks: ${widths.remarks}pt`;
  return markup`<div class="sheet">${header(printing, title, facts)}
    <div style="${style}">${table({
      className: `grid ${hasRemarks ? 'with-remarks' : ''}`,
      columns: ['Day', ...columns, ...last(remarksLabel)],
      rows: [...rows, row(['Average', ...averages, ...last('')], 'strong')],
    })}</div>${foot}
    ${dropsNotes && aside('Notes and tags did not fit on this page. To include them, print fewer days.')}</div>`;
}
