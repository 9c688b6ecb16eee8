import type { ReactElement } from 'react';

import { HomeScreen } from '@/features/home/ui/screens/HomeScreen';

export function Home(): ReactElement {
  return <HomeScreen />;
}
