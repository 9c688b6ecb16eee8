import { stateOf } from '@/features/medicines/domain/medicine';
import {
  describeAmounts,
  describeDates,
  describeDose,
  describeExtraDoses,
  describePeriod,
  describeSchedule,
  joinDetails,
} from '@/features/medicines/domain/wording';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import { describeSugarTarget } from '@/features/readings/domain/kinds/sugar';
import { CONTEXTS, type ReadingType, type SugarContext } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { describeValue, mainScale } from '@/features/readings/domain/wording';
import { dayOf } from '@/shared/utils/days';

import { amountsInWords, countFor, type Subject, type TypeFigures } from '../figures';
import { categoryCounts, offScaleSentence } from '../sentences';
import { aside, markup, row, section, table, typed, type Content } from './markup';
import type { DateNamer, ListedMedicine, DoctorPage } from './contents';

const FIGURE_COLUMNS = ['Target', 'Readings', 'Average', 'Lowest', 'Highest'];

const figuresOf = ({ types }: DoctorPage, wanted: ReadingType): TypeFigures | undefined =>
  types.find(({ type }) => type === wanted);

const titleOf = ({ type, units }: Subject): string =>
  `${KINDS[type].label} (${mainScale(type, units).unit})`;

function figureCells({ type, units }: Subject, summary: Summary): Content[] {
  const { average, lowest, highest } = summaryFigures(type, units, summary);
  return [summary.count, markup`<b>${average.value}</b>`, lowest.value, highest.value];
}

function sugarTarget({ profile }: DoctorPage, context: SugarContext): Content {
  const usual = describeSugarTarget(profile.targets, profile, { context });
  const atTwoHours = describeSugarTarget(profile.targets, profile, { context, hoursAfter: 2 });
  return usual === atTwoHours ? usual : markup`${usual}<br>At 2 h: ${atTwoHours}`;
}

export function sugarSection(page: DoctorPage): Content {
  const sugar = figuresOf(page, 'glucose');
  if (!sugar) return undefined;
  const line = (name: string, target: Content, summary: Summary): Content[] => {
    const { below, within, above } = summary.standings;
    return [name, target, ...figureCells(sugar, summary), below, within, above];
  };
  const lines = page.contexts.map(({ context, summary }) =>
    line(CONTEXTS[context], sugarTarget(page, context), summary),
  );
  if (lines.length > 1) lines.push(line('All', '', sugar.summary));
  const offScale = offScaleSentence(sugar.summary);
  return section(titleOf(sugar), [
    table({
      className: 'figures',
      columns: ['When', ...FIGURE_COLUMNS, 'Below', 'Within', 'Above'],
      rows: lines.map((cells) => row(cells)),
    }),
    offScale && aside(offScale),
  ]);
}

export function pressureSection(page: DoctorPage): Content {
  const pressure = figuresOf(page, 'bp');
  if (!pressure) return undefined;
  const { summary } = pressure;
  const { sysMax, diaMax } = page.profile.targets;
  const { within, above } = summary.standings;
  const pulses = page.readings.flatMap(({ values }) => values.pulse ?? []);
  const pulse = Math.round(pulses.reduce((sum, beats) => sum + beats, 0) / pulses.length);
  const counts = [
    ...categoryCounts(summary).map(
      ({ category, count }) => `${CATEGORIES[category].label}: ${count}`,
    ),
    ...pressure.remarks.map(({ remark, count }) => `${remark}: ${count}`),
    pulses.length > 0 && `Average pulse: ${pulse} bpm`,
    'Lowest and highest go by systolic',
  ];
  const cells = [`below ${sysMax}/${diaMax}`, ...figureCells(pressure, summary)];
  return section(titleOf(pressure), [
    table({
      className: 'pressure',
      columns: [...FIGURE_COLUMNS, 'Within', 'Above'],
      rows: [row([...cells, within, above])],
    }),
    aside(counts.filter(Boolean).join(' · ')),
  ]);
}

/** A line for each strength and amount. The last says how the medicine is taken now. */
function medicineLines({ medicine, periods }: ListedMedicine, { today }: DoctorPage): Content[][] {
  const last = periods.at(-1);
  const amounts = describeAmounts(medicine);
  const hasChanged = last && (last.strength !== medicine.strength || last.amounts !== amounts);
  const now = {
    current: joinDetails(
      hasChanged && joinDetails(medicine.strength, amounts),
      describeSchedule(medicine),
      describeDose({ amount: '', food: medicine.food }),
    ),
    paused: 'Paused',
    stopped:
      medicine.endDate && medicine.endDate <= today
        ? `Stopped. ${describeDates(medicine)}`
        : 'Stopped',
  }[stateOf(medicine, today)];
  return (last ? periods : [undefined]).map((period) => {
    const { taken = 0, skipped = 0, missed = 0, percent } = period?.adherence ?? {};
    const details = period
      ? joinDetails(describePeriod(period), describeExtraDoses(period))
      : amounts;
    const noShare = medicine.whenNeeded ? 'Not counted' : 'No doses yet';
    return [
      [
        typed(medicine.name),
        ' ',
        typed((period ?? medicine).strength),
        details && markup`<br>${typed(details)}`,
      ],
      period === last ? typed(now) : 'Changed since',
      taken,
      skipped,
      missed,
      markup`<b>${percent === undefined ? noShare : `${percent}%`}</b>`,
    ];
  });
}

export function medicinesSection(page: DoctorPage): Content {
  if (page.medicines.length === 0) return undefined;
  return section('Medicines', [
    table({
      className: 'figures',
      columns: ['Medicine', 'Schedule now', 'Taken', 'Skipped', 'Missed', 'Adherence'],
      rows: page.medicines
        .flatMap((listed) => medicineLines(listed, page))
        .map((cells) => row(cells)),
    }),
    aside('For the whole period. Missed means that the dose was not marked in the app.'),
  ]);
}

function otherLine(figures: TypeFigures, nameDate: DateNamer): Content {
  const { type, summary, latest, units } = figures;
  const { label, perDay } = KINDS[type];
  const average = summary.numbers && amountsInWords(figures, summary.numbers.average);
  // The latest glass of water or meal says little; the latest HbA1c or weight says much.
  const onlyAveraged = perDay !== undefined || type === 'meal';
  const averaged = perDay ? countFor(type, summary.measured) : summary.measured;
  const parts = [
    !onlyAveraged && `${describeValue(latest, units)} on ${nameDate(dayOf(latest.takenAt))}`,
    average &&
      (onlyAveraged || summary.count > 1) &&
      `average of ${averaged}: ${average}${type === 'meal' ? ' carbs' : ''}`,
  ].filter(Boolean);
  return markup`<li><b>${label}:</b> ${parts.join('; ') || countFor(type, summary.count)}</li>`;
}

export function othersSection({ types }: DoctorPage, nameDate: DateNamer): Content {
  const others = types.filter(({ type }) => type !== 'glucose' && type !== 'bp');
  if (others.length === 0) return undefined;
  const lines = others.map((figures) => otherLine(figures, nameDate));
  return section('Other readings: latest and average', markup`<ul>${lines}</ul>`);
}
