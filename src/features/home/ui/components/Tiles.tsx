import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { CONTEXTS, type LoggedReading } from '@/features/readings/domain/reading';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { describeValue, detailsOf, headlineOf, unitsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { SHORT_NAMES } from '@/features/routine/domain/wording';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Figures } from '@/shared/ui/Figures';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameMomentFrom } from '@/shared/utils/dateWords';
import { dayOf, type Day } from '@/shared/utils/days';

import type { Tile } from '../../application/loadTiles';
import { TrendLine } from './TrendLine';

type TileProps = Tile & { today: Day };

function Headline({ reading, wide }: { reading: LoggedReading; wide?: boolean }): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const { figure, unit } = headlineOf(reading, profile);
  return (
    <Touchable
      aria-label={`${KINDS[reading.type].label} ${describeValue(reading, profile)}. Edit`}
      onPress={() => navigation.navigate('EditReading', { id: reading.id })}
      className="min-h-12 max-w-full flex-row flex-wrap content-center items-baseline gap-x-1.5 py-1.5"
    >
      <ThemedText size={wide ? 'hero' : 'display'}>{figure}</ThemedText>
      {(wide || reading.type !== 'bp') && (
        <ThemedText size={wide ? 'detail' : 'caption'} colour="soft">
          {unit}
        </ThemedText>
      )}
    </Touchable>
  );
}

function WideTile({ reading, week, trend, today }: TileProps): ReactElement {
  const profile = useOpenProfile();
  const { type, context = 'random' } = reading;
  const when = nameMomentFrom(today, reading.takenAt);
  const { average, lowest, highest } = summaryFigures(type, unitsOf(reading, profile), week);
  const ofWhat = type === 'glucose' ? ` (${CONTEXTS[context].toLowerCase()})` : '';
  return (
    <View className="gap-1 rounded-hero bg-card px-5 py-4 shadow-low">
      <ThemedText size="detail" colour="soft">
        {[KINDS[type].label, ...detailsOf(reading, profile), when].join(' · ')}
      </ThemedText>
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Headline wide reading={reading} />
        <CategoryChip reading={reading} />
      </View>
      <TrendLine days={trend} />
      {week.count > 0 && (
        <Figures
          figures={[
            { label: `7-day average${ofWhat}`, value: average.value },
            { label: 'Lowest', value: lowest.value },
            { label: 'Highest', value: highest.value },
          ]}
        />
      )}
    </View>
  );
}

function HalfTile({ reading, week, trend, today }: TileProps): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const { type, context = 'random', takenAt, values } = reading;
  const name = type === 'bp' ? SHORT_NAMES.bp : `${SHORT_NAMES.glucose} · ${CONTEXTS[context]}`;
  const average = `7-day average ${summaryFigures(type, profile, week).average.value}`;
  const remarks = [
    KINDS[type].remark?.(values),
    dayOf(takenAt) !== today && nameMomentFrom(today, takenAt),
  ].filter(Boolean);
  return (
    <View className="grow rounded-hero bg-card px-3.5 pb-1 pt-3 shadow-low basis-[8.5rem]">
      <ThemedText size="detail" colour="soft">
        {name}
      </ThemedText>
      <View className="-my-1.5 items-start">
        <Headline reading={reading} />
      </View>
      <View className="-mb-0.5 items-start">
        <CategoryChip reading={reading} />
      </View>
      {remarks.length > 0 && (
        <ThemedText size="caption" colour="soft">
          {remarks.join('\n')}
        </ThemedText>
      )}
      {week.numbers && (
        <Touchable
          aria-label={`${average}. Open the ${KINDS[type].label.toLowerCase()} chart`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Charts', params: { type } })}
          className="min-h-12 grow justify-end gap-0.5 pb-2"
        >
          <TrendLine days={trend} />
          <ThemedText size="caption" colour="soft">
            {average}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

/** The latest sugar and pressure side by side, or one wide tile for someone who logs only one. */
export function Tiles({ tiles, today }: { tiles: Tile[]; today: Day }): ReactElement {
  const [first, second] = tiles;
  if (!first) {
    return (
      <View className="rounded-hero bg-card px-5 shadow-low">
        <EmptyState icon="droplet" text="No readings yet – tap + to add your first" />
      </View>
    );
  }
  if (!second) return <WideTile {...first} today={today} />;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <HalfTile {...first} today={today} />
      <HalfTile {...second} today={today} />
    </View>
  );
}
