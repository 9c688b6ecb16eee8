import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KINDS } from '@/features/readings/domain/kinds';
import { daysIn } from '@/features/readings/domain/period';
import { withUnit } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { Figures as FigureLine } from '@/shared/ui/Figures';
import { Panel } from '@/shared/ui/Panel';
import { Remarks } from '@/shared/ui/Remarks';
import { ThemedText } from '@/shared/ui/ThemedText';
import { withCommas } from '@/shared/utils/numbers';

import { figureColumns, type ColumnName } from '../../domain/figureColumns';
import { comparedRows, resultBeforePeriod, tableRows, type Figures } from '../../domain/figures';
import {
  describeChange,
  deviationSentence,
  isDaily,
  lowPressureSentence,
  offScaleSentence,
  wasOrWere,
  withinSentence,
} from '../../domain/figureWords';
import { FigureTable } from './FigureTable';
import { ResultList } from './ResultList';
import { StandingBar } from './StandingBar';

const WIDTHS = {
  average: 54,
  lowest: 50,
  highest: 52,
  within: 76,
  count: 60,
  pulse: 44,
  total: 50,
} satisfies Partial<Record<ColumnName, number>>;

function columnsOf({ type, range, rows }: Figures): (keyof typeof WIDTHS)[] {
  if (type === 'glucose') return ['average', 'lowest', 'highest', 'within'];
  if (type === 'bp') return ['average', 'pulse', 'count'];
  if (isDaily(type) && daysIn(range) === 1) return ['total'];
  return rows.length > 0
    ? ['average', 'total', 'count']
    : ['average', 'lowest', 'highest', 'count'];
}

function Numbers({ figures }: { figures: Figures }): ReactElement {
  const { type, units, all } = figures;
  const known = figureColumns(figures);
  const columns = columnsOf(figures).map((name, index) => ({
    ...known[name],
    width: WIDTHS[name],
    strong: index === 0,
  }));
  if (figures.rows.length === 0) {
    return <FigureLine bare figures={columns.map(({ label, of }) => ({ label, ...of(all) }))} />;
  }
  const rows = tableRows(figures);
  return (
    <FigureTable
      label={`${KINDS[type].label} figures`}
      corner={mainScale(type, units).unit}
      columns={columns}
      rows={rows.map((row) => ({
        label: row.label,
        cells: columns.map(({ of }) => of(row)),
        whole: row === rows.at(-1),
      }))}
    />
  );
}

function Extremes({ figures }: { figures: Figures }): ReactElement {
  const { lowest, highest } = figureColumns(figures);
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {[lowest, highest].map(({ label, of }) => {
        const { value, unit = '' } = of(figures.all);
        return (
          <ThemedText
            key={label}
            role="group"
            aria-label={`${label}: ${withUnit(value, unit)}`}
            size="detail"
          >
            {label} {value}
          </ThemedText>
        );
      })}
    </View>
  );
}

function changeLines(figures: Figures): (string | undefined)[] {
  return comparedRows(figures).map((row) => {
    const change = describeChange(figures, row);
    return (
      change &&
      (row === figures.all
        ? `The average is ${change}.`
        : `${row.label}: the average is ${change}.`)
    );
  });
}

function Standings({ figures: { type, all, rows } }: { figures: Figures }): ReactElement | null {
  const sentence = withinSentence(
    type,
    type === 'glucose' && rows.length === 1 ? (rows[0] ?? all) : all,
  );
  if (!sentence) return null;
  const { below, above } = all.summary.standings;
  const outside = Object.entries({ below, above })
    .filter(([, count]) => count > 0 && count < all.summary.count && !isDaily(type))
    .map(([side, count]) => `${withCommas(count)} ${wasOrWere(count)} ${side}`);
  return (
    <>
      <StandingBar standings={all.summary.standings} />
      <Remarks lines={[outside.length > 0 ? `${sentence} ${outside.join(' and ')}.` : sentence]} />
    </>
  );
}

/** The period's figures, and how they differ from the period before. */
export function FiguresPanel({ figures }: { figures: Figures }): ReactElement | null {
  const { type, all, results } = figures;
  const before = resultBeforePeriod(figures);
  if (all.summary.count === 0) return null;
  return (
    <>
      <Panel>
        <Numbers figures={figures} />
        {type === 'bp' && <Extremes figures={figures} />}
        <Remarks lines={changeLines(figures)} />
        <Standings figures={figures} />
        <Remarks
          size="caption"
          lines={[
            lowPressureSentence(all),
            offScaleSentence(all.summary),
            type === 'glucose' && deviationSentence(figures, tableRows(figures)),
          ]}
        />
      </Panel>
      {results.length > 0 && (
        <Panel title="Results, oldest first">
          {before && <NotedReading reading={before} />}
          <ResultList figures={figures} />
        </Panel>
      )}
    </>
  );
}
