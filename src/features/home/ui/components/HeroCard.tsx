import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { CONTEXTS, type LoggedReading } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { describeValue, detailsOf, headlineOf, unitsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { Figures } from '@/shared/ui/Figures';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameMomentFrom } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

interface Props {
  reading: LoggedReading;
  week: Summary;
  today: Day;
}

function WeekFigures({ reading, week }: Omit<Props, 'today'>): ReactElement | null {
  const units = unitsOf(reading, useOpenProfile());
  if (week.count === 0) return null;
  const { type, context = 'random' } = reading;
  const { average, lowest, highest } = summaryFigures(type, units, week);
  return (
    <Figures
      figures={[
        { label: `${type === 'glucose' ? CONTEXTS[context] : 'Average'}, 7 days`, ...average },
        { label: 'Lowest', ...lowest },
        { label: 'Highest', ...highest },
      ]}
    />
  );
}

export function HeroCard({ reading, week, today }: Props): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const { label } = KINDS[reading.type];
  const { figure, unit } = headlineOf(reading, profile);
  const when = nameMomentFrom(today, reading.takenAt);
  return (
    <View className="rounded-hero bg-card px-5 py-4 shadow-low">
      <ThemedText size="detail" colour="soft">
        {[label, ...detailsOf(reading, profile), when].join(' · ')}
      </ThemedText>
      <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Touchable
          aria-label={`${label} ${describeValue(reading, profile)}. Edit`}
          onPress={() => navigation.navigate('EditReading', { id: reading.id })}
          className="max-w-full flex-row flex-wrap items-baseline gap-x-2"
        >
          <ThemedText size="hero">{figure}</ThemedText>
          <ThemedText size="detail" colour="soft">
            {unit}
          </ThemedText>
        </Touchable>
        <CategoryChip reading={reading} />
      </View>
      <WeekFigures reading={reading} week={week} />
    </View>
  );
}
