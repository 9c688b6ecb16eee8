import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { periodEnding, PERIODS, type PeriodName } from '@/features/readings/domain/period';
import { READING_TYPES, type ReadingType } from '@/features/readings/domain/reading';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Segments } from '@/shared/ui/Segments';
import type { Day } from '@/shared/utils/days';

import { ChartSections } from '../components/ChartSections';
import { ShareButton } from '../components/ShareButton';
import { TypeTitle } from '../components/TypeTitle';

function Charts({ type }: { type: ReadingType }): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [period, setPeriod] = useState<PeriodName>('week');
  // Unset, the period ends today and moves on at midnight.
  const [lastDay, setLastDay] = useState<Day>();
  const [tags, setTags] = useState<TagFilter>();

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
      actions={<ShareButton period={period} to={range.to} type={type} tags={tags} />}
      headerContent={
        <Segments label="Period" options={optionsOf(PERIODS)} value={period} onChange={setPeriod} />
      }
    >
      <ChartSections type={type} dates={dates} tags={tags} onTagsChange={setTags} />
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
