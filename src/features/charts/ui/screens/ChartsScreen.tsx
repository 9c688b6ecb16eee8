import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { periodEnding, PERIODS, type Period } from '@/features/readings/domain/period';
import {
  READING_TYPES,
  type ReadingType,
  type SugarContext,
} from '@/features/readings/domain/reading';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Logbook } from '@/features/sugar/ui/components/Logbook';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { RoundButton } from '@/shared/ui/RoundButton';
import { Segments } from '@/shared/ui/Segments';
import type { Day } from '@/shared/utils/days';

import { ChartSections } from '../components/ChartSections';
import { PeriodStepper } from '../components/PeriodStepper';
import { TypeTitle } from '../components/TypeTitle';

const SUGAR_VIEWS = { chart: 'Chart', logbook: 'Logbook' };

function Charts({ type }: { type: ReadingType }): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [period, setPeriod] = useState<Period>('week');
  // Unset, the period ends today and moves on at midnight.
  const [lastDay, setLastDay] = useState<Day>();
  const [tags, setTags] = useState<TagFilter>();
  const [context, setContext] = useState<SugarContext>();
  const [sugarView, setSugarView] = useState<keyof typeof SUGAR_VIEWS>('chart');

  const isSugar = type === 'glucose';
  const range = periodEnding(period, lastDay ?? today);
  const onGoTo = useCallback((day: Day) => setLastDay(day < today ? day : undefined), [today]);
  const dates = { period, range, today, onGoTo };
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
        <RoundButton
          icon="share-2"
          label="Share"
          onPress={() => navigation.navigate('Export', { period, to: range.to, type })}
        />
      }
      headerContent={
        <Segments label="Period" options={optionsOf(PERIODS)} value={period} onChange={setPeriod} />
      }
    >
      <View className="flex-row flex-wrap justify-between gap-2">
        {isSugar && (
          <ChoiceGroup
            label="View"
            options={optionsOf(SUGAR_VIEWS)}
            value={sugarView}
            onChange={setSugarView}
          />
        )}
        <TagFilterChoice value={tags} onChange={setTags} />
      </View>
      {isSugar && sugarView === 'logbook' ? (
        <Panel>
          <PeriodStepper {...dates} />
          <Logbook range={range} tags={tags} />
        </Panel>
      ) : (
        <ChartSections
          key={type}
          {...{ type, dates, tags }}
          context={isSugar ? context : undefined}
          onContextChange={setContext}
        />
      )}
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
