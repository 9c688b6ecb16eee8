import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { useMinute } from '@/shared/hooks/useClock';
import { localDay } from '@/shared/utils/days';

import type { MedicinesAndDoses } from '../../application/loadDoses';
import { todaysDoses } from '../../domain/dose';
import { stateOf } from '../../domain/medicine';
import { TodayPanel } from './TodayPanel';

/** Home's card. Someone who takes no medicine sees nothing. */
export function TodaysDoses({ medicines, doses }: MedicinesAndDoses): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const takesAny = medicines.some((medicine) => stateOf(medicine, localDay(now)) === 'current');
  const seeAll = {
    label: 'See all',
    spokenLabel: 'See all doses',
    onPress: () => navigation.navigate('Tabs', { screen: 'Medicines' }),
  };
  return (
    <>
      {takesAny && <ReminderWarning />}
      {(takesAny || todaysDoses(doses, now).length > 0) && (
        <TodayPanel doses={doses} now={now} action={seeAll} />
      )}
    </>
  );
}
