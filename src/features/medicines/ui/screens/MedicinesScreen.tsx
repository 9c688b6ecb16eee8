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
import { addDays, localDay } from '@/shared/utils/days';

import { LONGEST_SPAN } from '../../domain/adherence';
import { AdherencePanel } from '../components/AdherencePanel';
import { MedicineList } from '../components/MedicineList';
import { TodayPanel } from '../components/TodayPanel';
import { useDoses } from '../useDoses';

export function MedicinesScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useDoses(LONGEST_SPAN, today);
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
