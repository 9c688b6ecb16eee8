import type { Profile } from '@/features/profiles/domain/profile';
import { totalsByKind } from '@/features/readings/domain/dayTotals';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { KINDS } from '@/features/readings/domain/kinds';
import { daysIn, type DayRange } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { labelTarget } from '@/features/readings/domain/target';
import { mainScale } from '@/features/readings/domain/wording';
import { dayTotals } from '@/features/readings/infrastructure/dayTotalQueries';
import { selectGroup } from '@/features/sugar/domain/sugarGroups';
import { sugarGroupSql } from '@/features/sugar/infrastructure/sugarQueries';
import type { Db } from '@/shared/db/tables';

import { barsOf } from '../domain/bars';
import type { FigureRow, Figures } from '../domain/figures';
import type { Chart, Lane, TimeAxis } from '../domain/lane';
import { bandsOf, steppedBands } from '../domain/targetBands';
import { periodAxis, stretchMiddle } from '../domain/timeAxis';
import { loadPoints } from './loadPoints';

// The rest, which are mostly other spellings, are still in the table.
const MOST_KINDS = 4;

interface Request {
  db: Db;
  profile: Profile;
  figures: Figures;
  filter: ReadingFilter & DayRange;
  axis: TimeAxis;
}

const targetWords = ({ target }: FigureRow): string | undefined => target && labelTarget(target);

async function sugarLanes({ db, profile, figures, filter, axis }: Request): Promise<Lane[]> {
  const { targets } = profile;
  const scale = mainScale('glucose', profile);
  const source = { type: 'glucose', filter, axis, lane: sugarGroupSql(targets) } as const;
  const plotted = await loadPoints(db, profile, source, { scale });
  return figures.rows.flatMap((row) => {
    const { key, label: title, timing = {} } = row;
    const own = plotted.get(key);
    if (!own) return [];
    const bands = bandsOf('glucose', targets, scale, timing);
    const selection = selectGroup(timing, filter, targets);
    return { ...own.drawn, key, title, target: targetWords(row), bands, selection };
  });
}

async function sugarDayLanes({ db, profile, figures, filter, axis }: Request): Promise<Lane[]> {
  const scale = mainScale('glucose', profile);
  const source = { type: 'glucose', filter, axis } as const;
  const own = (await loadPoints(db, profile, source, { scale, prefers: 'each' })).get('');
  const [usual] = [...figures.rows].sort((a, b) => b.summary.count - a.summary.count);
  if (!own || !usual) return [];
  const bands =
    own.drawn.style === 'dots'
      ? steppedBands(own.drawn.points, profile.targets, scale)
      : bandsOf('glucose', profile.targets, scale, usual.timing);
  const target = bands.length > 1 ? 'Each reading’s own target is shaded' : targetWords(usual);
  return [
    { ...own.drawn, key: 'day', title: KINDS.glucose.label, target, bands, selection: { filter } },
  ];
}

/** A lane each, so that a high diastolic can never pass for a systolic within its target. */
async function pressureLanes(request: Request, withPulse: boolean): Promise<Lane[]> {
  const { db, profile, figures, filter, axis } = request;
  const prefers = daysIn(filter) === 1 ? 'each' : 'ranges';
  const lanes = KINDS.bp.fields.map(async ({ key, label, scale: scaleIn }, index) => {
    if (key === 'pulse' && !withPulse) return [];
    const scale = scaleIn(profile);
    const source = { type: 'bp', filter, axis, of: key } as const;
    const own = (await loadPoints(db, profile, source, { scale, prefers })).get('');
    const bands = bandsOf('bp', profile.targets, scale).slice(index, index + 1);
    const target = index === 0 ? targetWords(figures.all) : undefined;
    return own ? [{ ...own.drawn, key, title: label, target, bands, selection: { filter } }] : [];
  });
  return (await Promise.all(lanes)).flat();
}

/** One day's entries as bars at their times. Too many to draw are added up by the hour. */
export async function entryLanes(
  db: Db,
  profile: Profile,
  type: ReadingType,
  day: ReadingFilter & DayRange,
): Promise<Lane[]> {
  const [axis, scale] = [periodAxis(day), mainScale(type, profile)];
  const filter = { ...day, types: [type] };
  const own = (await loadPoints(db, profile, { type, filter, axis }, { scale })).get('');
  if (!own) return [];
  const points =
    own.drawn.style === 'dots'
      ? own.drawn.points
      : own.stretches.map(({ index, sum, count }) => ({
          minute: stretchMiddle(axis, index),
          value: sum,
          count,
        }));
  const title = `${KINDS[type].fields[0].label} (${scale.unit})`;
  return [
    {
      key: type,
      title,
      style: 'bars',
      scale,
      bands: [],
      points,
      line: [],
      numbered: true,
      selection: { filter },
    },
  ];
}

async function dailyLanes({ db, profile, figures, filter, axis }: Request): Promise<Lane[]> {
  const { type, all } = figures;
  const scale = mainScale(type, profile);
  const kinds = totalsByKind(await dayTotals(db, profile, type, filter)).slice(0, MOST_KINDS);
  return kinds.map(({ key, label, days }) => ({
    key,
    title: type === 'insulin' ? label : KINDS[type].fields[0].label,
    target: targetWords(all) ?? `${scale.unit} a day`,
    style: 'bars',
    scale,
    bands: bandsOf(type, profile.targets, scale),
    points: barsOf(days, filter.from, axis),
    line: [],
    selection: { filter },
  }));
}

async function plainLanes({ db, profile, figures, filter, axis }: Request): Promise<Lane[]> {
  const { type, units, all } = figures;
  const scale = mainScale(type, units);
  const each = KINDS[type].toldAs === 'results' || daysIn(filter) === 1;
  const plotted = await loadPoints(
    db,
    profile,
    { type, filter, axis },
    { scale, prefers: each ? 'each' : undefined },
  );
  return [...plotted.values()].map((own) => ({
    ...own.drawn,
    key: type,
    title: KINDS[type].fields[0].label,
    target: targetWords(all) ?? scale.unit,
    bands: bandsOf(type, profile.targets, scale),
    selection: { filter },
  }));
}

function loadLanes(request: Request, withPulse: boolean): Promise<Lane[]> {
  const { db, profile, figures, filter } = request;
  const { type } = figures;
  const oneDay = daysIn(filter) === 1;
  if (type === 'glucose') return oneDay ? sugarDayLanes(request) : sugarLanes(request);
  if (type === 'bp') return pressureLanes(request, withPulse);
  if (KINDS[type].toldAs !== 'dayTotals') return plainLanes(request);
  return oneDay ? entryLanes(db, profile, type, filter) : dailyLanes(request);
}

/** The picture of a period's figures, for the screen and for paper. */
export async function loadChart(
  db: Db,
  profile: Profile,
  figures: Figures,
  wanted: ReadingFilter,
  { withPulse = false }: { withPulse?: boolean } = {},
): Promise<Chart> {
  const filter = { ...wanted, ...figures.range, types: [figures.type] };
  const axis = periodAxis(filter);
  return { axis, lanes: await loadLanes({ db, profile, figures, filter, axis }, withPulse) };
}
