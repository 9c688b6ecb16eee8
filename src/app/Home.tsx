import type { ReactElement } from 'react';

import { HomeScreen } from '@/features/home/ui/screens/HomeScreen';
import { UnfinishedReading } from '@/features/readings/ui/components/UnfinishedReading';
import { TargetsOffer } from '@/features/settings/ui/components/TargetsOffer';

export function Home(): ReactElement {
  return (
    <HomeScreen>
      <UnfinishedReading />
      <TargetsOffer />
    </HomeScreen>
  );
}
