import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { BackupNudge } from '@/features/backup/ui/components/BackupNudge';
import { LowSupplies } from '@/features/medicines/ui/components/LowSupplies';
import { TodaysDoses } from '@/features/medicines/ui/components/TodaysDoses';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { FutureReading } from '@/features/readings/ui/components/FutureReading';
import { UnfinishedReading } from '@/features/readings/ui/components/UnfinishedReading';
import { TargetsOffer } from '@/features/settings/ui/components/TargetsOffer';
import { SyncNotice } from '@/features/sync/ui/components/SyncNotice';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { HeaderGround } from '@/shared/ui/PageHeader';

import { loadHome, type HomeContents } from '../../application/loadHome';
import { Greeting } from '../components/Greeting';
import { HeroCard } from '../components/HeroCard';
import { HomeLinks } from '../components/HomeLinks';
import { LatestReadings } from '../components/LatestReadings';

function Cards({ home }: { home: HomeContents }): ReactElement {
  return (
    <>
      {home.syncNews && <SyncNotice news={home.syncNews} />}
      {home.unfinished && <UnfinishedReading kept={home.unfinished} />}
      {home.inFuture && <FutureReading reading={home.inFuture} />}
      <TodaysDoses {...home.medicinesAndDoses} />
      {home.lowSupplies.length > 0 && <LowSupplies supplies={home.lowSupplies} />}
      {home.offersTargets && <TargetsOffer />}
      {home.unbackedSince && <BackupNudge since={home.unbackedSince} />}
      {home.others.length > 0 && <LatestReadings readings={home.others} />}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const today = useCurrentDay();
  const query = useProfileQuery(['home', today], (db, profile) => loadHome(db, profile, today));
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
      <View className="gap-3 px-5 pb-8 pt-3">
        {query.data && <Cards home={query.data} />}
        {!query.isPending && <HomeLinks />}
      </View>
    </ScrollView>
  );
}
