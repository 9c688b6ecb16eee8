import type { ReactElement } from 'react';

import { BackupNudge } from '@/features/backup/ui/components/BackupNudge';
import { HomeLinks } from '@/features/home/ui/components/HomeLinks';
import { LatestReadings } from '@/features/home/ui/components/LatestReadings';
import { HomeScreen } from '@/features/home/ui/screens/HomeScreen';
import { TodaysDoses } from '@/features/medicines/ui/components/TodaysDoses';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { UnfinishedReading } from '@/features/readings/ui/components/UnfinishedReading';
import { TargetsOffer } from '@/features/settings/ui/components/TargetsOffer';
import { SyncTrouble } from '@/features/sync/ui/components/SyncTrouble';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Loaded } from '@/shared/ui/Loaded';
import type { Day } from '@/shared/utils/days';

import { lowerHalf, upperHalf } from './homeQueries';

function LowerCards({ today }: { today: Day }): ReactElement | null {
  const query = useProfileQuery(...lowerHalf(today));
  if (query.isPending) return null;
  return (
    <>
      <Loaded query={query}>
        {({ offersTargets, syncTrouble, unbackedSince, latest }) => (
          <>
            {offersTargets && <TargetsOffer />}
            {syncTrouble && <SyncTrouble trouble={syncTrouble} />}
            {unbackedSince && <BackupNudge since={unbackedSince} />}
            {latest.length > 0 && <LatestReadings readings={latest} />}
          </>
        )}
      </Loaded>
      <HomeLinks />
    </>
  );
}

export function Home(): ReactElement {
  const today = useCurrentDay();
  const query = useProfileQuery(...upperHalf(today));
  const { unfinishedType, cabinet } = query.data ?? {};
  return (
    <HomeScreen query={query} today={today}>
      {unfinishedType && <UnfinishedReading type={unfinishedType} />}
      {cabinet && <TodaysDoses {...cabinet} />}
      {!query.isPending && <LowerCards today={today} />}
    </HomeScreen>
  );
}
