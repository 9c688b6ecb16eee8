import { memo, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { DayRange } from '@/features/readings/domain/period';
import { useWidth } from '@/shared/hooks/useWidth';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import type { Day } from '@/shared/utils/days';

import { loadChartView, type ChartRequest } from '../../application/loadChartView';
import { FiguresPanel } from './FiguresPanel';
import { Findings } from './Findings';
import { Trend } from './Trend';

// The last view stays while the next one loads; drawing it again would only delay the query.
const KeptTrend = memo(Trend);
const KeptFigures = memo(FiguresPanel);
const KeptFindings = memo(Findings);

interface Props extends Pick<ChartRequest, 'type' | 'filter'> {
  /** The top of the chart's card, for the dates that are on screen. */
  top: (shown?: DayRange) => ReactNode;
  /** Goes under the figures. */
  children: ReactNode;
  onGoTo: (day: Day) => void;
}

/** One type's chart, its figures, and whatever else its readings show. */
export function ChartCards({ type, filter, top, children, onGoTo }: Props): ReactElement {
  const [width, onLayout] = useWidth();
  const [withPulse, setWithPulse] = useState(false);
  const request = { type, filter, withPulse };
  const query = useProfileQuery(['chart', request], (db, profile) =>
    loadChartView(db, profile, request),
  );
  // Deferred, React draws it in slices and stays ready for a tap.
  const loaded = useDeferredValue(query.data);
  // While one type loads, the last type's figures must not stand under its name.
  const view = !query.error && loaded?.type === type ? loaded : undefined;
  return (
    <>
      <Panel>
        {top(view?.filter)}
        <View testID="chart" className="gap-1" onLayout={onLayout}>
          <Loaded query={{ data: view, error: query.error, refetch: query.refetch }}>
            {(shown) => <KeptTrend view={shown} {...{ width, onGoTo }} />}
          </Loaded>
        </View>
      </Panel>
      {view && <KeptFigures figures={view.figures} />}
      {view?.chart && view.figures.all.pulse !== undefined && (
        <Panel>
          <ToggleRow title="Show pulse on the chart" on={withPulse} onChange={setWithPulse} />
        </Panel>
      )}
      {children}
      {view && <KeptFindings {...{ view, width }} />}
    </>
  );
}
