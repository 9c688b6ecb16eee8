import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderPanel } from '@/features/reminders/ui/components/ReminderPanel';
import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { useMinute } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { addDays, localDay, type Day } from '@/shared/utils/days';

import { adherenceDays } from '../../domain/adherence';
import { stateOf, type CurrentMedicine } from '../../domain/medicine';
import { fullName } from '../../domain/wording';
import { AdherencePanel } from '../components/AdherencePanel';
import { MedicineList } from '../components/MedicineList';
import { TodayPanel } from '../components/TodayPanel';
import { WhenNeededRow } from '../components/WhenNeededRow';
import { useDoses } from '../useDoses';

function WhenNeededPanel({
  medicines,
  today,
}: {
  medicines: CurrentMedicine[];
  today: Day;
}): ReactElement | null {
  const shown = medicines.filter(
    (medicine) => medicine.whenNeeded && stateOf(medicine, today) === 'current',
  );
  if (shown.length === 0) return null;
  return (
    <Panel title="When needed">
      {shown.map((medicine) => (
        <WhenNeededRow key={medicine.id} medicine={medicine} title={fullName(medicine)} />
      ))}
    </Panel>
  );
}

export function MedicinesScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useDoses(adherenceDays(today));
  const earlier = {
    label: 'Earlier days',
    onPress: () => navigation.navigate('Doses', { day: addDays(today, -1) }),
  };
  return (
    <Page title="Medicines">
      <ReminderWarning />
      <Loaded query={query}>
        {({ medicines, doses }) => (
          <>
            {medicines.length === 0 ? (
              <Panel>
                <EmptyState icon="clock" text="No medicines yet. Add one to be reminded of it.">
                  <ActionButton
                    icon="plus"
                    label="Add medicine"
                    onPress={() => navigation.navigate('MedicineForm')}
                  />
                </EmptyState>
              </Panel>
            ) : (
              <>
                <TodayPanel doses={doses} now={now} action={earlier} />
                <WhenNeededPanel medicines={medicines} today={today} />
                <AdherencePanel doses={doses} now={now} />
                <MedicineList medicines={medicines} doses={doses} now={now} />
              </>
            )}
            <ReminderPanel />
          </>
        )}
      </Loaded>
    </Page>
  );
}
