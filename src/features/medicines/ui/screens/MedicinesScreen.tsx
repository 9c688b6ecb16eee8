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
import { daysStillDue } from '../../domain/dose';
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

/** A query of its own, so that today's doses never wait for a month of them. */
function RecentDoses({ now }: { now: number }): ReactElement {
  const query = useDoses(adherenceDays(localDay(now)));
  return (
    <Loaded query={query}>
      {({ medicines, doses }) => (
        <>
          <AdherencePanel doses={doses} now={now} />
          <MedicineList medicines={medicines} doses={doses} now={now} />
          <ReminderPanel />
        </>
      )}
    </Loaded>
  );
}

export function MedicinesScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useDoses(daysStillDue(today));
  const add = { label: 'Add medicine', onPress: () => navigation.navigate('MedicineForm') };
  const earlier = {
    label: 'Earlier days',
    onPress: () => navigation.navigate('Doses', { day: addDays(today, -1) }),
  };
  return (
    <Page
      title="Medicines"
      actions={query.data?.medicines[0] && <ActionButton compact look="quiet" {...add} />}
    >
      <ReminderWarning />
      <Loaded query={query}>
        {({ medicines, doses }) =>
          medicines.length === 0 ? (
            <>
              <Panel>
                <EmptyState icon="clock" text="No medicines yet. Add one to be reminded of it.">
                  <ActionButton icon="plus" {...add} />
                </EmptyState>
              </Panel>
              <ReminderPanel />
            </>
          ) : (
            <TodayPanel doses={doses} now={now} action={earlier}>
              <WhenNeededPanel medicines={medicines} today={today} />
              <RecentDoses now={now} />
            </TodayPanel>
          )
        }
      </Loaded>
    </Page>
  );
}
