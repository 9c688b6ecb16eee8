import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { useCurrentDay, useMinute } from '@/shared/hooks/useClock';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { groupBy } from '@/shared/utils/groupBy';
import { nameDay, nameTime } from '@/shared/utils/dateWords';
import { addDays, localDay, type ClockTime, type Day } from '@/shared/utils/days';

import { doseId, doseName, isSettled, type Dose } from '../../domain/dose';
import { DoseCard } from '../components/DoseCard';
import { ExtraDoseButton } from '../components/ExtraDoseButton';
import { MarkTakenButton } from '../components/MarkTakenButton';
import { useDoses } from '../useDoses';

interface StepperProps {
  day: Day;
  today: Day;
  onChange: (day: Day) => void;
}

function DayStepper({ day, today, onChange }: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <RoundButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addDays(day, -1))}
      />
      <ThemedText role="status" weight="strong" colour="header-ink" className="flex-1 text-center">
        {nameDay(day, today)}
      </ThemedText>
      <RoundButton
        icon="chevron-right"
        label="Next day"
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </View>
  );
}

/** The cards of one time of day. Several get a heading, and one tap for those that are open. */
function DosesAt({
  time,
  doses,
  now,
}: {
  time: ClockTime;
  doses: readonly Dose[];
  now: number;
}): ReactElement {
  const open = doses.filter((dose) => !isSettled(dose));
  return (
    <>
      {doses.length > 1 && (
        <ThemedText role="heading" aria-level={2} size="lead" weight="strong">
          {nameTime(time)}
        </ThemedText>
      )}
      {open.length > 1 && <MarkTakenButton doses={open} now={now} />}
      {doses.map((dose) => (
        <DoseCard key={doseName(dose)} dose={dose} now={now} />
      ))}
    </>
  );
}

function Doses({
  day,
  ids,
  medicineId,
}: {
  day: Day;
  ids?: string[];
  medicineId?: string;
}): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const setDay = (next: Day): void => navigation.dispatch(CommonActions.setParams({ day: next }));
  const query = useDoses({ from: day, to: day }, medicineId);
  return (
    <Page
      title={ids?.length === 1 ? 'Dose' : 'Doses'}
      onBack={navigation.goBack}
      headerContent={!ids && <DayStepper day={day} today={localDay(now)} onChange={setDay} />}
    >
      <Loaded query={query}>
        {({ doses, medicines: [medicine] }) => {
          const shown = ids ? doses.filter((dose) => ids.includes(doseId(dose))) : doses;
          const text = ids ? 'This dose is no longer in the schedule.' : 'No doses on this day.';
          return (
            <>
              {[...groupBy(shown, ({ time }) => time)].map(([time, together]) => (
                <DosesAt key={time} time={time} doses={together} now={now} />
              ))}
              {shown.length === 0 && (
                <Panel>
                  <EmptyState icon="calendar" text={text} />
                </Panel>
              )}
              {medicineId && medicine && <ExtraDoseButton medicine={medicine} day={day} />}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}

/** The cards of some doses, or without `ids` of a whole day, for every medicine or for one. */
export function DosesScreen({
  day,
  ids,
  medicineId,
}: {
  day: Day;
  ids?: string;
  medicineId?: string;
}): ReactElement {
  const today = useCurrentDay();
  const known = z.iso.date().safeParse(day).success && day <= addDays(today, 1);
  return (
    <Doses
      key={ids}
      day={known ? day : today}
      ids={ids?.toString().split(',')}
      medicineId={medicineId?.toString()}
    />
  );
}
