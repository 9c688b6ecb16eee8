import type { UseQueryResult } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode } from 'react';

import { BackupNudge } from '@/features/backup/ui/components/BackupNudge';
import { LowSupplies } from '@/features/medicines/ui/components/LowSupplies';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { FutureReading } from '@/features/readings/ui/components/FutureReading';
import { UnfinishedReading } from '@/features/readings/ui/components/UnfinishedReading';
import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { TargetsOffer } from '@/features/settings/ui/components/TargetsOffer';
import { SyncNotice } from '@/features/sync/ui/components/SyncNotice';
import { useClock, useCurrentDay } from '@/shared/hooks/useClock';
import { Loaded } from '@/shared/ui/Loaded';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import type { Day } from '@/shared/utils/days';

import { loadHome, type HomeContents } from '../../application/loadHome';
import { Greeting } from '../components/Greeting';
import { HomeFrame } from '../components/HomeFrame';
import { HomeLinks } from '../components/HomeLinks';
import { LatestReadings } from '../components/LatestReadings';
import { Tiles } from '../components/Tiles';
import { Today } from '../components/Today';

// From this text size on, the tiles would push what is due off the screen, so they follow Today.
const LARGE_TEXT = 1.3;

function Cards({ home, afterToday }: { home: HomeContents; afterToday: ReactNode }): ReactElement {
  return (
    <>
      {home.syncNews && <SyncNotice news={home.syncNews} />}
      {home.unfinished && <UnfinishedReading kept={home.unfinished} />}
      {home.inFuture && <FutureReading reading={home.inFuture} />}
      {home.hasReminders && <ReminderWarning />}
      <Today tasks={home.tasks} />
      {afterToday}
      {home.lowSupplies.length > 0 && <LowSupplies supplies={home.lowSupplies} />}
      {home.offersTargets && <TargetsOffer />}
      {home.unbackedSince && <BackupNudge since={home.unbackedSince} />}
      {home.others.length > 0 && <LatestReadings readings={home.others} />}
    </>
  );
}

type Props = Pick<UseQueryResult<HomeContents>, 'data' | 'error' | 'isPending' | 'refetch'> & {
  today: Day;
};

// The screen runs again as it is left. Drawing all of Home then would hold up the next screen.
const Contents = memo(function Contents({ today, ...query }: Props): ReactElement {
  useClock();
  const todayFirst = useTextScale() >= LARGE_TEXT && query.data?.hasReminders;
  const tiles = (
    <Loaded query={query}>{(home) => <Tiles tiles={home.tiles} today={today} />}</Loaded>
  );
  return (
    <HomeFrame
      header={
        <>
          <Greeting />
          {!todayFirst && tiles}
        </>
      }
    >
      {query.data && <Cards home={query.data} afterToday={todayFirst && tiles} />}
      {!query.isPending && <HomeLinks />}
    </HomeFrame>
  );
});

export function HomeScreen(): ReactElement {
  const today = useCurrentDay();
  const query = useProfileQuery(['home', today], (db, profile) => loadHome(db, profile, today));
  const { data, error, isPending, refetch } = query;
  return <Contents {...{ data, error, isPending, refetch, today }} />;
}
