import { figureColumns, type ColumnName } from '@/features/charts/domain/figureColumns';
import {
  resultBeforePeriod,
  tableRows,
  unlistedResults,
  type FigureRow,
  type Figures,
} from '@/features/charts/domain/figures';
import {
  amountsInWords,
  countFor,
  isDaily,
  lowPressureSentence,
  offScaleSentence,
} from '@/features/charts/domain/figureWords';
import { categoryOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import { nameLength, stepRange } from '@/features/readings/domain/period';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import type { Part } from '@/features/readings/domain/summary';
import type { Target } from '@/features/readings/domain/target';
import { describeValue, detailsOf, mainScale } from '@/features/readings/domain/wording';
import { formatDay, nameDayRange } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';
import { countOf, withCommas } from '@/shared/utils/numbers';

import { categoryCounts } from '../sentences';
import { chartFigure } from './chart';
import type { DoctorPage } from './contents';
import { aside, markup, row, section, table, typed, type Content, type Markup } from './markup';

const figuresOf = ({ figures }: DoctorPage, wanted: ReadingType): Figures | undefined =>
  figures.find(({ type }) => type === wanted);

const titleOf = ({ type, units }: Figures): string =>
  `${KINDS[type].label} (${mainScale(type, units).unit})`;

const targetWords = ({ name, range }: Target): string =>
  name.startsWith('the default') ? `${range} (default)` : range;

/** A line for each part: this period, and beside it the one before if that has readings. */
function figuresTable(
  figures: Figures,
  columns: { now: ColumnName[]; before: ColumnName[] },
  targetOf?: (line: FigureRow) => Content,
): Markup {
  const known = figureColumns(figures);
  const before = figures.all.before ? columns.before : [];
  const cells = (names: ColumnName[], part?: Part): Content[] =>
    names.map((name) => {
      const value = part ? known[name].of(part).value : '–';
      return name === 'average' ? markup`<b>${value}</b>` : value;
    });
  const earlier = stepRange(figures.range, -1);
  const leading = targetOf ? ['When', 'Target'] : ['When'];
  return table({
    className: `figures lead-${leading.length}`,
    over:
      before.length > 0 &&
      markup`<tr><td colspan="${leading.length}"></td><th colspan="${columns.now.length}">This period</th>
        <th colspan="${before.length}">The ${nameLength(earlier)} before: ${nameDayRange(earlier.from, earlier.to)}</th></tr>`,
    columns: [...leading, ...[...columns.now, ...before].map((name) => known[name].label)],
    ruleBefore: before.length > 0 ? leading.length + columns.now.length : undefined,
    rows: tableRows(figures).map((line) =>
      row([
        line.label,
        ...(targetOf ? [targetOf(line)] : []),
        ...cells(columns.now, line),
        ...cells(before, line.before),
      ]),
    ),
  });
}

export function sugarSection(page: DoctorPage): Content {
  const sugar = figuresOf(page, 'glucose');
  if (!sugar) return undefined;
  const { unit } = mainScale('glucose', sugar.units);
  const offScale = offScaleSentence(sugar.all.summary);
  return section(titleOf(sugar), [
    figuresTable(
      sugar,
      {
        now: ['average', 'lowest', 'highest', 'below', 'above', 'within'],
        before: ['average', 'below', 'within'],
      },
      ({ target }) => target && targetWords(target).replace(` ${unit}`, ''),
    ),
    offScale && aside(offScale),
    chartFigure(page, 'glucose'),
  ]);
}

export function pressureSection(page: DoctorPage): Content {
  const pressure = figuresOf(page, 'bp');
  if (!pressure) return undefined;
  const { all } = pressure;
  const stages = categoryCounts(all.summary).map(
    ({ category, count }) => `${withCommas(count)} ${CATEGORIES[category].label}`,
  );
  const remarks = [
    all.target && `Target: ${targetWords(all.target)}.`,
    `Readings by stage: ${stages.join(', ')}.`,
    lowPressureSentence(all),
    'Lowest and highest are by systolic pressure.',
  ];
  return section(titleOf(pressure), [
    figuresTable(pressure, {
      now: ['average', 'pulse', 'lowest', 'highest', 'within'],
      before: ['average', 'pulse', 'within'],
    }),
    aside(remarks.filter(Boolean).join(' ')),
    chartFigure(page, 'bp'),
  ]);
}

function resultLine(result: LoggedReading, { profile, filter }: DoctorPage): Markup {
  const day = dayOf(result.takenAt);
  const { fields } = KINDS[result.type];
  const { label } = CATEGORIES[categoryOf(result, profile.targets)];
  const parts = detailsOf(result, profile).map((detail) => ` · ${detail}`);
  return markup`<li>${formatDay(day)}${day < filter.from && ' (before this period)'}: ${fields.length > 1 && 'total '}<b>${describeValue(result, profile)}</b>, ${label}${parts}</li>`;
}

/** Each result with all its parts, in order. An average would hide the very change that is asked about. */
export function resultsSection(page: DoctorPage): Content {
  const lines = page.figures
    .filter(({ results }) => results.length > 0)
    .map((figures) => {
      const { type, results } = figures;
      const { target } = figures.all;
      const unlisted = unlistedResults(figures);
      const listed = [resultBeforePeriod(figures) ?? [], results].flat();
      return row([
        [
          markup`<b>${KINDS[type].label}</b>`,
          target?.name === 'your target' && markup`<br>Target: ${target.range}`,
        ],
        [
          markup`<ul class="${KINDS[type].fields.length === 1 && 'columns'}">${listed.map((result) => resultLine(result, page))}</ul>`,
          unlisted > 0 &&
            aside(`The log has ${countOf(unlisted, 'earlier result')} from this period.`),
        ],
      ]);
    });
  if (lines.length === 0) return undefined;
  const charts = page.figures
    .filter(({ results }) => results.length > 0)
    .map(({ type }) => chartFigure(page, type));
  return section('Laboratory results', [markup`<table class="list">${lines}</table>`, charts]);
}

function otherLine(figures: Figures, { readings, profile }: DoctorPage): Markup | undefined {
  const { type, all, rows } = figures;
  const { total } = figureColumns(figures);
  const average = (part?: Part): string | undefined =>
    part?.summary.numbers && amountsInWords(figures, part.summary.numbers.average);
  const over = ({ summary }: Part): string =>
    `${isDaily(type) ? 'on' : 'from'} ${countFor(type, summary.measured)}`;
  if (!average(all)) return undefined;
  // The latest glass of water says little; the latest weight says much.
  const latest = isDaily(type) ? undefined : readings.findLast((reading) => reading.type === type);
  const details = [
    ...rows.map(
      (kind) =>
        markup`<div>${typed(kind.label)}: ${average(kind)} ${over(kind)}, ${total.of(kind).value} ${total.of(kind).unit} in all</div>`,
    ),
    latest &&
      all.summary.count > 1 &&
      ` The latest was ${describeValue(latest, profile)} on ${formatDay(dayOf(latest.takenAt))}.`,
  ];
  return row([
    markup`<b>${KINDS[type].fields[0].label}</b>`,
    markup`<b>${average(all)}</b> ${over(all)}.${details}`,
    average(all.before) ?? '–',
  ]);
}

export function othersSection(page: DoctorPage): Content {
  const others = page.figures.filter(
    ({ type }) => type !== 'glucose' && type !== 'bp' && KINDS[type].toldAs !== 'results',
  );
  const rows = others.flatMap((figures) => otherLine(figures, page) ?? []);
  if (rows.length === 0) return undefined;
  return section('Other readings', [
    table({
      className: 'list',
      columns: ['Type', 'Average', `The ${nameLength(page.filter)} before`],
      rows,
    }),
    others.map(({ type }) => chartFigure(page, type)),
  ]);
}
