import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KINDS } from '@/features/readings/domain/kinds';
import { formatStored, withUnit } from '@/features/readings/domain/scale';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { mainScale } from '@/features/readings/domain/wording';
import { NotedReading } from '@/features/sugar/ui/components/NotedReading';
import { useClock } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Figures, type Figure } from '@/shared/ui/Figures';
import { formatDay, nameDayRange } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { ChartView } from '../../application/loadChartView';
import { periodTicks } from '../../domain/axes';
import { describeOffScale, explainPlot, TOO_FEW_POINTS } from '../../domain/chartWords';
import { lineOf } from '../../domain/series';
import { DotKey } from './DotKey';
import { PickablePlot } from './PickablePlot';
import { Remarks } from './Remarks';

function figuresOf({ type, units, summary, measure }: ChartView): Figure[] {
  const { average, lowest, highest } = summaryFigures(type, units, summary);
  const scale = mainScale(type, units);
  const total = {
    label: 'Total',
    value: formatStored(summary.numbers?.sum ?? 0, scale),
    unit: scale.unit,
  };
  return [
    ...(measure === 'runningTotal' ? [total] : []),
    { label: measure === 'dayTotal' ? 'Average day' : 'Average', ...average },
    { label: 'Lowest', ...lowest },
    { label: 'Highest', ...highest },
    { label: measure === 'dayTotal' ? 'Days' : 'Readings', value: String(summary.count) },
  ];
}

interface Props {
  view: ChartView;
  onGoTo: (day: Day) => void;
}

function TooFew({ view: { type, filter, series, earlierDay }, onGoTo }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <EmptyState icon="trending-up" text={TOO_FEW_POINTS}>
        {earlierDay && (
          <ActionButton
            look="quiet"
            compact
            label={`Go back to ${formatDay(earlierDay)}`}
            onPress={() => onGoTo(earlierDay)}
          />
        )}
        <ActionButton
          look={earlierDay ? 'link' : 'quiet'}
          compact
          label="Log a reading"
          onPress={() => navigation.navigate('AddReading', { type, context: filter.contexts?.[0] })}
        />
      </EmptyState>
      {series.points.map(({ reading }) => (
        <NotedReading key={reading.id} reading={reading} />
      ))}
    </>
  );
}

/** The chart with its figures. */
export function Trend({ view, onGoTo }: Props): ReactElement {
  useClock();
  const { type, filter, series, summary, targets, units, measure, sugar } = view;
  const drawn = series.points.length >= 2;
  const mixed = sugar !== undefined && sugar.contexts.length > 1;
  const figures = figuresOf(view);
  const inWords = figures.map(({ label, value, unit = '' }) => `${label} ${withUnit(value, unit)}`);
  return (
    <>
      {!drawn ? (
        <TooFew view={view} onGoTo={onGoTo} />
      ) : (
        <PickablePlot
          label={`${KINDS[type].label} chart, ${nameDayRange(filter.from, filter.to)}. ${inWords.join(', ')}.`}
          series={series}
          line={lineOf(series)}
          ticks={periodTicks(filter)}
          targets={targets}
          scale={mainScale(type, units)}
          faintLine={mixed && !series.thinned}
        />
      )}
      {summary.count > 0 && <Figures figures={figures} />}
      {drawn && <DotKey points={series.points} targets={targets} />}
      <Remarks
        size="caption"
        lines={[
          mixed && 'All contexts together. Each is shown apart below.',
          describeOffScale(summary),
          drawn && explainPlot(type, measure, series),
        ]}
      />
    </>
  );
}
