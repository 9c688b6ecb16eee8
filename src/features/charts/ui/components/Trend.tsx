import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { SelectedReadings } from '@/features/readings/ui/components/SelectedReadings';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Remarks } from '@/shared/ui/Remarks';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { ChartView } from '../../application/loadChartView';
import { TOO_FEW_POINTS } from '../../domain/figureWords';
import { explainChart } from '../../domain/laneWords';
import { marksOf } from '../../domain/medicineChanges';
import { Lanes } from './Lanes';
import { MedicineChanges } from './MedicineChanges';

interface Props {
  view: ChartView;
  width: number;
  onGoTo: (day: Day) => void;
}

function TooFew({ view: { type, filter, earlierDay }, onGoTo }: Props): ReactElement {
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
          label="Add a reading"
          onPress={() => navigation.navigate('AddReading', { type })}
        />
      </EmptyState>
      <SelectedReadings selection={{ filter: { ...filter, types: [type] } }} />
    </>
  );
}

/** The chart, with the medicine changes that are marked on it. */
export function Trend(props: Props): ReactElement {
  const { view, width } = props;
  const { chart, changes } = view;
  const marks = useMemo(() => chart && marksOf(changes, chart.axis), [chart, changes]);
  if (!chart) return <TooFew {...props} />;
  return (
    <>
      {width > 0 && <Lanes {...{ chart, marks, width }} />}
      <MedicineChanges view={view} />
      <Remarks size="caption" lines={[explainChart(chart)]} />
    </>
  );
}
