import { valueAxis, type ValueAxis } from '@/features/charts/domain/axes';
import { dotsOf } from '@/features/charts/domain/dots';
import { lineOf, nameStretch } from '@/features/charts/domain/series';
import { targetsInUse } from '@/features/charts/domain/targetsInUse';
import { standingOf } from '@/features/readings/domain/assess';
import { KINDS } from '@/features/readings/domain/kinds';
import { daysIn } from '@/features/readings/domain/period';
import { formatInUnit, type Scale } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { addDays, DAY_MINUTES } from '@/shared/utils/days';
import { roundTo } from '@/shared/utils/numbers';

import { aside, markup, type Content, type Markup } from './markup';
import type { DateNamer, DoctorPage } from './contents';

const SIZE = { width: 523, height: 140 };
const PLOT = { left: 30, right: 495, top: 6, bottom: 122 };
const LABEL_HEIGHT = 8;
const MAX_DATES = 7;
const AMOUNTS = ['amount', 'secondAmount'] as const;

/** Round numbers that lie on the axis. */
function roundLevels({ bottom, top }: ValueAxis, scale: Scale): number[] {
  const rough = Math.max((top - bottom) / 7, 10 ** -scale.decimals);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.ceil(bottom / step);
  const length = Math.floor(top / step) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * step);
}

function caption({ chart }: DoctorPage, hasTarget: boolean): string {
  const { subject, series } = chart;
  const { perDay, pairedWith } = KINDS[subject.type];
  const drawn = series.thinned
    ? `the lowest and highest of each ${nameStretch(series.stretch)}, and a line through the averages`
    : `each ${perDay ? 'day' : 'reading'}`;
  return [
    `It shows ${drawn}.`,
    pairedWith && 'Systolic above, diastolic below.',
    hasTarget && '○ within target, ● outside. Dashed lines: target limits.',
  ]
    .filter(Boolean)
    .join(' ');
}

const rule = (y: number, look: Markup): Markup =>
  markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" ${look}/>`;

const text = (x: number, y: number, anchor: string, words: string): Markup =>
  markup`<text x="${x}" y="${y + 3}" text-anchor="${anchor}">${words}</text>`;

export function chartFigure(page: DoctorPage, nameDate: DateNamer): Content {
  const { subject, series } = page.chart;
  if (series.points.length < 2) return undefined;
  const scale = mainScale(subject.type, subject.units);
  const timings = series.points.map(({ reading }) => reading);
  const { limits } = targetsInUse(subject.type, page.profile.targets, subject.units, timings);
  const axis = valueAxis(series.points, limits, scale);

  const x = (minute: number): number =>
    roundTo(PLOT.left + ((PLOT.right - PLOT.left) * minute) / series.span, 1);
  const shownY = (shown: number): number =>
    roundTo(
      PLOT.bottom - ((PLOT.bottom - PLOT.top) * (shown - axis.bottom)) / (axis.top - axis.bottom),
      1,
    );
  const y = (stored: number): number => shownY(scale.fromStored(stored));

  const levels = roundLevels(axis, scale).map((tick) => [
    rule(shownY(tick), markup`stroke="silver" stroke-width="0.4"`),
    text(PLOT.left - 4, shownY(tick), 'end', formatInUnit(tick, scale)),
  ]);
  let labelY = Infinity;
  const targets = [...limits]
    .sort((a, b) => a - b)
    .map((limit) => {
      labelY = Math.min(y(limit), labelY - LABEL_HEIGHT);
      return [
        rule(y(limit), markup`stroke="black" stroke-width="0.6" stroke-dasharray="4 3"`),
        text(PLOT.right + 4, labelY, 'start', formatInUnit(scale.fromStored(limit), scale)),
      ];
    });

  const days = daysIn(page.logged);
  const every = Math.ceil(days / MAX_DATES);
  const dates = Array.from({ length: Math.ceil(days / every) }, (_, index) => {
    const noon = x((index * every + 0.5) * DAY_MINUTES);
    const date = nameDate(addDays(page.logged.from, index * every));
    return [
      markup`<path d="M${noon} ${SIZE.height - 13}v3" stroke="black" stroke-width="0.5"/>`,
      text(noon, SIZE.height - 5, 'middle', date),
    ];
  });

  const lines = AMOUNTS.map((key) => {
    const corners = lineOf(series).flatMap(({ minute, [key]: amount }) =>
      amount === undefined ? [] : `${x(minute)},${y(amount)}`,
    );
    return markup`<polyline points="${corners.join(' ')}" fill="none" stroke="black" stroke-width="0.6"/>`;
  });

  const dots = dotsOf(series.points, scale, axis).map(({ minute, value, point }) => {
    if (point.offScale) return text(x(minute), shownY(value), 'middle', point.offScale);
    const outside = (standingOf(point.reading, page.profile.targets) ?? 'within') !== 'within';
    return markup`<circle cx="${x(minute)}" cy="${shownY(value)}" r="1.9" fill="${outside ? 'black' : 'white'}" stroke="black" stroke-width="0.6"/>`;
  });

  const title = `${KINDS[subject.type].label} over time (${scale.unit})`;
  return markup`<figure><h2>${title}</h2>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${title}">${[levels, targets, dates, lines, dots]}</svg>
    ${aside(caption(page, limits.length > 0))}
  </figure>`;
}
