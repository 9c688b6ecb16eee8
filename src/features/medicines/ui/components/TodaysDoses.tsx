import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { useMinute } from '@/shared/hooks/useClock';
import { Loaded } from '@/shared/ui/Loaded';
import { localDay } from '@/shared/utils/days';

import { todaysDoses } from '../../domain/dose';
import { stateOf } from '../../domain/medicine';
import { useDoses } from '../useDoses';
import { TodayPanel } from './TodayPanel';

/** Home's card. Someone who takes no medicine sees nothing. */
export function TodaysDoses(): ReactElement | null {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useDoses(2, today);
  const seeAll = {
    label: 'See all',
    spokenLabel: 'See all doses',
    onPress: () => navigation.navigate('Tabs', { screen: 'Medicines' }),
  };
  if (query.isPending) return null;
  return (
    <Loaded query={query}>
      {({ medicines, doses }) => {
        const takesAny = medicines.some((medicine) => stateOf(medicine, today) === 'current');
        return (
          <>
            {takesAny && <ReminderWarning />}
            {(takesAny || todaysDoses(doses, now).length > 0) && (
              <TodayPanel doses={doses} now={now} action={seeAll} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
