import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ReadingRow } from '@/features/readings/ui/components/ReadingRow';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { EmptyState } from '@/shared/ui/EmptyState';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { HeaderGround } from '@/shared/ui/PageHeader';
import { Panel } from '@/shared/ui/Panel';

import { loadOverview } from '../../application/loadOverview';
import { Greeting } from '../components/Greeting';
import { HeroCard } from '../components/HeroCard';

/** `children` are other features' cards, such as today's medicines. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const overview = useProfileQuery(['overview', today], (db, profile) =>
    loadOverview(db, profile, today),
  );
  const others = overview.data?.others ?? [];

  return (
    <ScrollView className="flex-1 bg-page">
      <HeaderGround>
        <Greeting />
        <Loaded query={overview}>
          {({ hero }) =>
            hero ? (
              <HeroCard {...hero} today={today} />
            ) : (
              <View className="rounded-hero bg-card px-5 shadow-low">
                <EmptyState icon="droplet" text="No readings yet – tap + to add your first" />
              </View>
            )
          }
        </Loaded>
      </HeaderGround>
      <View className="gap-3 px-5 pb-8 pt-3">
        {children}
        {others.length > 0 && (
          <Panel title="Latest readings">
            {others.map((reading) => (
              <ReadingRow
                key={reading.id}
                reading={reading}
                showsDay
                onPress={() => navigation.navigate('EditReading', { id: reading.id })}
              />
            ))}
          </Panel>
        )}
        <Panel>
          <LinkRow
            icon="file-text"
            title="Reports"
            subtitle="Your week or month, and a page for the doctor"
            onPress={() => navigation.navigate('Reports')}
          />
          <LinkRow
            icon="book-open"
            title="Learn"
            subtitle="Short articles and a food list"
            onPress={() => navigation.navigate('Learn')}
          />
        </Panel>
      </View>
    </ScrollView>
  );
}
