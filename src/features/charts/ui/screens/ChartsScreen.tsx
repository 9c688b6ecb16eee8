import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { PressureDiary } from '@/features/pressure/ui/components/PressureDiary';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { describeFilter } from '@/features/readings/domain/filterWords';
import {
  daysIn,
  PERIOD_DAYS,
  periodUpTo,
  rangeOf,
  type DayRange,
  type Period,
} from '@/features/readings/domain/period';
import { READING_TYPES, type ReadingType } from '@/features/readings/domain/reading';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Logbook } from '@/features/sugar/ui/components/Logbook';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import type { Day } from '@/shared/utils/days';

import { ChartCards } from '../components/ChartCards';
import { PeriodSegments } from '../components/PeriodSegments';
import { PeriodStepper } from '../components/PeriodStepper';
import { ShareButton } from '../components/ShareButton';
import { TypeTitle } from '../components/TypeTitle';
import { ViewTabs } from '../components/ViewTabs';

const SEGMENTS = ['day', 'week', 'month', 'year'] as const;

/** The types that also have a table of days, and what it is called. */
const SHEETS: Partial<Record<ReadingType, { label: string; name: 'logbook' | 'diary' }>> = {
  glucose: { label: 'Logbook', name: 'logbook' },
  bp: { label: 'Diary', name: 'diary' },
};

function Charts({ type }: { type: ReadingType }): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [period, setPeriod] = useState<Period>({ days: PERIOD_DAYS.week });
  const [tags, setTags] = useState<TagFilter>();
  const [wantsSheet, setWantsSheet] = useState(false);
  const [leaveOutFirstDay, setLeaveOutFirstDay] = useState(true);

  const range = rangeOf(period, today);
  const filter = { ...range, tags };
  const days = daysIn(range);
  const onGoTo = useCallback((day: Day) => setPeriod(periodUpTo(days, day, today)), [days, today]);
  const offered = SHEETS[type];
  const sheet = wantsSheet ? offered?.name : undefined;

  const top = (shown?: DayRange): ReactElement => (
    <>
      {offered && (
        <ViewTabs sheetLabel={offered.label} showsSheet={wantsSheet} onChange={setWantsSheet} />
      )}
      <PeriodStepper period={period} onChange={setPeriod} shown={shown} />
      {/* The tags' pill is further down. */}
      {tags && (
        <ThemedText size="detail" colour="link" className="text-center">
          {describeFilter({ tags }).join()}
        </ThemedText>
      )}
    </>
  );
  const tagChoice = (
    <FilterBar>
      <TagFilterChoice value={tags} onChange={setTags} />
    </FilterBar>
  );
  return (
    <Page
      title={
        <TypeTitle
          type={type}
          onChange={(next) =>
            navigation.navigate('Tabs', { screen: 'Charts', params: { type: next } })
          }
        />
      }
      actions={
        <ShareButton
          {...{ period, tags }}
          {...(sheet ? { sheet } : { type })}
          {...(sheet === 'diary' && !leaveOutFirstDay && { firstDay: 'counted' })}
        />
      }
      headerContent={<PeriodSegments names={SEGMENTS} period={period} onChange={setPeriod} />}
    >
      {sheet === 'logbook' && (
        <Panel>
          {top()}
          <Logbook filter={filter} />
        </Panel>
      )}
      {sheet === 'diary' && (
        <PressureDiary {...{ filter, leaveOutFirstDay }} onLeaveOutChange={setLeaveOutFirstDay}>
          {top()}
        </PressureDiary>
      )}
      {sheet ? tagChoice : <ChartCards {...{ type, filter, top, onGoTo }}>{tagChoice}</ChartCards>}
    </Page>
  );
}

/** Until a type is chosen it shows the first one that has readings. */
export function ChartsScreen({ type }: { type?: ReadingType }): ReactElement {
  const usual = useProfileQuery(
    ['usualType'],
    async (db, { id }) => (await latestReadings(db, id))[0]?.type ?? READING_TYPES[0],
  );
  const shown = READING_TYPES.find((known) => known === type) ?? usual.data;
  if (shown) return <Charts type={shown} />;
  return (
    <Page title="Charts">
      <Loaded query={usual}>{() => null}</Loaded>
    </Page>
  );
}
