import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TestTimer } from '@/features/readings/domain/testTimer';
import { TimerSheet } from '@/features/routine/ui/components/TimerSheet';
import { useMinute } from '@/shared/hooks/useClock';
import { ThemedText } from '@/shared/ui/ThemedText';

import { agendaOf, tasksOf, type Appointment, type Tasks } from '../../domain/agenda';
import { describePast, describeProgress } from '../../domain/wording';
import { AppointmentCard, FoldedLine } from './AppointmentCard';

/** The day's doses and measurements. With nothing planned for today, it shows nothing. */
export function Today({ tasks }: { tasks: Tasks }): ReactElement | null {
  const now = useMinute();
  const [timer, setTimer] = useState<TestTimer>();
  const { earlier, rest } = agendaOf(tasks, now);
  if (earlier.length + rest.length === 0) return null;

  const cards = (appointments: Appointment[]): ReactElement[] =>
    appointments.map((each) => (
      <AppointmentCard
        key={`${each.day}T${each.time}`}
        appointment={each}
        now={now}
        onTimer={setTimer}
      />
    ));
  const past = tasksOf(earlier);
  return (
    <View className="rounded-card bg-card px-4 pb-2 pt-3 shadow-low">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <ThemedText role="heading" aria-level={2} weight="strong">
          Today
        </ThemedText>
        <ThemedText size="detail" colour="soft">
          {describeProgress(tasksOf([...earlier, ...rest]), now)}
        </ThemedText>
      </View>
      {earlier.length > 0 && (
        <FoldedLine tasks={past} now={now} title="Earlier" words={describePast(past, now)}>
          <View className="ml-3.5 border-l border-line pl-2.5">{cards(earlier)}</View>
        </FoldedLine>
      )}
      {cards(rest)}
      {timer && <TimerSheet timer={timer} onClose={() => setTimer(undefined)} />}
    </View>
  );
}
