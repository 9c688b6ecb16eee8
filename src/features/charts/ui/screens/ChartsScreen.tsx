import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { READING_TYPES, type ReadingType } from '@/features/readings/domain/reading';
import { latestReadings } from '@/features/readings/infrastructure/readingQueries';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';

import { FIRST_CHOICES, sheetOf, type ChartChoices } from '../../domain/chartChoices';
import { ChartSections } from '../components/ChartSections';
import { PeriodSegments } from '../components/PeriodSegments';
import { ShareButton } from '../components/ShareButton';
import { TypeTitle } from '../components/TypeTitle';

const SEGMENTS = ['day', 'week', 'month', 'year'] as const;

/** Until a type is chosen it shows the first one that has readings. */
export function ChartsScreen({ type: wanted }: { type?: ReadingType }): ReactElement {
  const navigation = useNavigation();
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const change = useCallback(
    (changes: Partial<ChartChoices>) => setChoices((current) => ({ ...current, ...changes })),
    [],
  );
  const usual = useProfileQuery(
    ['usualType'],
    async (db, { id }) => (await latestReadings(db, id))[0]?.type ?? READING_TYPES[0],
  );
  const type = useDeferredValue(READING_TYPES.find((known) => known === wanted) ?? usual.data);
  // Nothing more is drawn in the turn that changes tabs, which is long enough by itself.
  if (!type) {
    return (
      <View className="flex-1 justify-center px-5">
        <Loaded query={{ data: undefined, error: usual.error, refetch: usual.refetch }}>
          {() => null}
        </Loaded>
      </View>
    );
  }

  const { period, tags, leaveOutFirstDay } = choices;
  const sheet = sheetOf(type, choices);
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
      headerContent={
        <PeriodSegments
          names={SEGMENTS}
          period={period}
          onChange={(next) => change({ period: next })}
        />
      }
    >
      <ChartSections type={type} choices={choices} onChange={change} />
    </Page>
  );
}
