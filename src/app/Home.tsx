import type { ReactElement } from 'react';

import { BackupNudge } from '@/features/backup/ui/components/BackupNudge';
import { HomeScreen } from '@/features/home/ui/screens/HomeScreen';
import { TodaysDoses } from '@/features/medicines/ui/components/TodaysDoses';
import { UnfinishedReading } from '@/features/readings/ui/components/UnfinishedReading';
import { TargetsOffer } from '@/features/settings/ui/components/TargetsOffer';
import { SyncTrouble } from '@/features/sync/ui/components/SyncTrouble';

export function Home(): ReactElement {
  return (
    <HomeScreen>
      <UnfinishedReading />
      <TodaysDoses />
      <TargetsOffer />
      <SyncTrouble />
      <BackupNudge />
    </HomeScreen>
  );
}
