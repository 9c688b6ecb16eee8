import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded, type Loadable } from '@/shared/ui/Loaded';
import { HeaderGround } from '@/shared/ui/PageHeader';
import type { Day } from '@/shared/utils/days';

import type { Hero } from '../../application/latest';
import { Greeting } from '../components/Greeting';
import { HeroCard } from '../components/HeroCard';

interface Props {
  query: Loadable<{ hero?: Hero }>;
  today: Day;
  /** The cards under the header. */
  children: ReactNode;
}

export function HomeScreen({ query, today, children }: Props): ReactElement {
  return (
    <ScrollView className="flex-1 bg-page">
      <HeaderGround>
        <Greeting />
        <Loaded query={query}>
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
      <View className="gap-3 px-5 pb-8 pt-3">{children}</View>
    </ScrollView>
  );
}
