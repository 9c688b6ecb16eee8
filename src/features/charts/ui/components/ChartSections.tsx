import { useNavigation } from '@react-navigation/native';
import {
  memo,
  startTransition,
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { PressureDiary } from '@/features/pressure/ui/components/PressureDiary';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { describeFilter } from '@/features/readings/domain/filterWords';
import { daysIn, periodUpTo, rangeOf } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Logbook } from '@/features/sugar/ui/components/Logbook';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useWidth } from '@/shared/hooks/useWidth';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import type { Day } from '@/shared/utils/days';
import { capitalise } from '@/shared/utils/text';

import { loadChartView } from '../../application/loadChartView';
import { SHEETS, sheetOf, type ChartChoices } from '../../domain/chartChoices';
import { FiguresPanel } from './FiguresPanel';
import { Findings } from './Findings';
import { PeriodStepper } from './PeriodStepper';
import { Trend } from './Trend';
import { ViewTabs } from './ViewTabs';

// The last view stays while the next one loads; drawing it again would only delay the query.
const KeptTrend = memo(Trend);
const KeptFigures = memo(FiguresPanel);
const KeptFindings = memo(Findings);

interface Props {
  type: ReadingType;
  choices: ChartChoices;
  onChange: (changes: Partial<ChartChoices>) => void;
}

/** One type's chart or table of days, its figures, and whatever else its readings show. */
export function ChartSections({ type, choices, onChange }: Props): ReactElement {
  const { period, tags, leaveOutFirstDay } = choices;
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [width, onLayout] = useWidth();
  const [withPulse, setWithPulse] = useState(false);
  const filter = { ...rangeOf(period, today), tags };
  const days = daysIn(filter);
  const onGoTo = useCallback(
    (day: Day) => onChange({ period: periodUpTo(days, day, today) }),
    [onChange, days, today],
  );

  const sheet = sheetOf(type, choices);
  const request = sheet ? null : { type, filter, withPulse };
  const query = useProfileQuery(
    ['chart', request],
    async (db, profile) => request && loadChartView(db, profile, request),
  );
  // What is deferred, React draws in slices, and stays ready for a tap meanwhile.
  const loaded = useDeferredValue(query.data);
  // While one type loads, the last type's figures must not stand under its name.
  const view = !sheet && !query.error && loaded?.type === type ? loaded : undefined;
  const offered = SHEETS[type];
  return (
    <>
      <Panel>
        {offered && (
          <ViewTabs
            sheetLabel={capitalise(offered)}
            showsSheet={choices.wantsSheet}
            onChange={(wantsSheet) => startTransition(() => onChange({ wantsSheet }))}
          />
        )}
        <PeriodStepper
          period={period}
          onChange={(next) => onChange({ period: next })}
          shown={view?.filter}
        />
        {/* The tags' pill is further down. */}
        {tags && (
          <ThemedText size="detail" colour="link" className="text-center">
            {describeFilter({ tags }).join()}
          </ThemedText>
        )}
        <View testID="chart" className={sheet ? 'gap-2' : 'gap-1'} onLayout={onLayout}>
          {sheet === 'logbook' && <Logbook filter={filter} />}
          {sheet === 'diary' && (
            <PressureDiary
              {...{ filter, leaveOutFirstDay }}
              onLeaveOutChange={(on) => onChange({ leaveOutFirstDay: on })}
            />
          )}
          {!sheet && (
            <Loaded query={{ data: view, error: query.error, refetch: query.refetch }}>
              {(shown) => <KeptTrend view={shown} {...{ width, onGoTo }} />}
            </Loaded>
          )}
        </View>
      </Panel>
      {view && (
        <>
          <KeptFigures figures={view.figures} />
          {view.chart && view.figures.all.pulse !== undefined && (
            <Panel>
              <ToggleRow title="Show pulse on the chart" on={withPulse} onChange={setWithPulse} />
            </Panel>
          )}
        </>
      )}
      <FilterBar>
        <TagFilterChoice value={tags} onChange={(next) => onChange({ tags: next })} />
        {(type === 'glucose' || type === 'bp') && (
          <ActionButton
            compact
            look="quiet"
            icon="tag"
            label="Compare tags"
            onPress={() => navigation.navigate('Tags', { compare: type })}
          />
        )}
      </FilterBar>
      {view && <KeptFindings {...{ view, width }} />}
    </>
  );
}
