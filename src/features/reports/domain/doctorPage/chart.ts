import { bandShape, drawLane, type Shape } from '@/features/charts/domain/drawing';
import type { Chart, Lane, Mark, TimeAxis } from '@/features/charts/domain/lane';
import { laneLayout } from '@/features/charts/domain/laneLayout';
import { describeLane, explainChart } from '@/features/charts/domain/laneWords';
import { changeDays, marksOf } from '@/features/charts/domain/medicineChanges';
import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType } from '@/features/readings/domain/reading';
import { DAY_MINUTES } from '@/shared/utils/days';

import type { DoctorPage } from './contents';
import { aside, markup, typed, type Content, type Markup } from './markup';

// In points. Lanes stand side by side, so that the summary stays on one page.
const PAGE_WIDTH = 523;
const GAP = 8;
const FONT_SIZE = 7;
const PLOT_HEIGHTS = { oneRow: 56, twoRows: 42 };

function pathOf({ look, path, pen }: Shape): Markup {
  return pen
    ? markup`<path class="pen ${look}" stroke-width="${pen}" d="${path}"/>`
    : markup`<path class="fill ${look}" d="${path}"/>`;
}

function laneFigure(
  lane: Lane,
  axis: TimeAxis,
  marks: readonly Mark[],
  width: number,
  plotHeight: number,
): Markup {
  const layout = laneLayout(lane, axis, {
    width,
    plotHeight,
    fontSize: FONT_SIZE,
    dated: true,
    namesMarks: marks.length > 0,
  });
  const { shapes, labels } = drawLane(lane, axis, marks, layout);
  const line = lane.line.map(
    (piece) =>
      `M${piece.map(({ minute, value }) => `${layout.x(minute)} ${layout.y(value)}`).join('L')}`,
  );
  return markup`<figure style="width: ${width}pt"><figcaption>${typed(lane.title)}</figcaption>
    <svg viewBox="0 0 ${width} ${layout.height}" font-size="${FONT_SIZE}" role="img" aria-label="${describeLane(lane, axis)}">
    ${[bandShape(lane.bands, layout), ...shapes].map(pathOf)}<path class="pen line" d="${line.join('')}"/>
    ${labels.map(({ x, y, text, anchor, strong }) => markup`<text class="${strong && 'strong'}" x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`)}
    </svg></figure>`;
}

function marksFor({ medicines, filter }: DoctorPage, type: ReadingType, { axis }: Chart): Mark[] {
  if (KINDS[type].toldAs || axis.span === DAY_MINUTES) return [];
  const changes = medicines
    .flatMap((listed) => listed.changes)
    .filter(({ day }) => day >= filter.from);
  return marksOf(changeDays(changes), axis).sort((a, b) => a.minute - b.minute);
}

// A ring leads to a note on screen, and on paper to nothing.
const withoutRings = (lane: Lane): Lane => ({
  ...lane,
  points: lane.points.map((point) => ({ ...point, noted: false })),
});

/** The same lanes as on screen, in greys. */
export function chartFigure(page: DoctorPage, type: ReadingType): Content {
  const chart = page.charts[type];
  if (!chart?.lanes.length) return undefined;
  const { axis } = chart;
  // A lane of one reading would only take room from those that have a trend.
  const trends = chart.lanes.filter(({ points }) => points.length > 1);
  const lanes = (trends.length > 0 ? trends : chart.lanes).map(withoutRings);
  const across = lanes.length === 4 ? 2 : Math.min(lanes.length, 3);
  const width = Math.floor((PAGE_WIDTH - GAP * across) / across);
  const plotHeight = lanes.length > across ? PLOT_HEIGHTS.twoRows : PLOT_HEIGHTS.oneRow;
  const marks = marksFor(page, type, chart);
  const key = [
    explainChart({ axis, lanes }),
    lanes.some(({ bands }) => bands.length > 0) && 'The target is shaded.',
    marks.length > 0 && 'A dashed line is a change of medicine.',
  ];
  return markup`<div class="chart"><div class="lanes">${lanes.map((lane) => laneFigure(lane, axis, marks, width, plotHeight))}</div>
    ${aside(key.filter(Boolean).join(' '))}</div>`;
}
