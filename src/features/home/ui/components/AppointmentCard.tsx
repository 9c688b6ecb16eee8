import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { doseName, isSettled } from '@/features/medicines/domain/dose';
import { MarkTakenButton } from '@/features/medicines/ui/components/MarkTakenButton';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { TestTimer } from '@/features/readings/domain/testTimer';
import type { Measurement } from '@/features/routine/domain/measurement';
import { SHORT_NAMES } from '@/features/routine/domain/wording';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Icon } from '@/shared/ui/Icon';
import { useTextScale } from '@/shared/ui/theme/useTextScale';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameMomentFrom } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { stateOfDose, statesOf, type Appointment, type Tasks } from '../../domain/agenda';
import { describeTasks } from '../../domain/wording';
import { StateMark, type Mark } from './StateMark';
import { DoseTask, MeasurementTask } from './TaskRows';

// A longer list would push its button off the screen, so the button then comes first.
const MOST_ROWS_ABOVE_BUTTON = 4;

/** Red is kept for a missed medicine. A test that was left out is only noted. */
function markOf(tasks: Tasks, now: number): Mark {
  const states = statesOf(tasks, now);
  if (tasks.doses.some((dose) => stateOfDose(dose, now) === 'missed')) return 'missed';
  if (states.includes('later')) return 'later';
  const isSkipped = tasks.doses.some(({ event }) => event?.status === 'skipped');
  return isSkipped || states.includes('missed') ? 'skipped' : 'done';
}

interface LineProps {
  tasks: Tasks;
  now: number;
  title: string;
  words: string;
  /** With this the line leads somewhere. Without it, a tap unfolds its children. */
  onPress?: () => void;
  children: ReactNode;
}

export function FoldedLine({
  tasks,
  now,
  title,
  words,
  onPress,
  children,
}: LineProps): ReactElement {
  const [open, setOpen] = useState(false);
  const unfolded = open && !onPress;
  return (
    <View>
      <Touchable
        aria-label={`${title} ${words}`}
        aria-expanded={onPress ? undefined : open}
        onPress={() => (onPress ? onPress() : setOpen(!open))}
        className="min-h-12 flex-row items-center gap-2.5"
      >
        <StateMark mark={markOf(tasks, now)} />
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5 py-1">
          <ThemedText weight="strong">{title} </ThemedText>
          <ThemedText size="detail" colour="soft" className="shrink">
            {words}
          </ThemedText>
        </View>
        <Icon name={onPress ? 'chevron-right' : unfolded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {unfolded && children}
    </View>
  );
}

interface Props {
  appointment: Appointment;
  now: number;
  onTimer: (timer: TestTimer) => void;
}

/** Open and tinted while it is due. Otherwise one quiet line, which a tap unfolds. */
export function AppointmentCard({ appointment, now, onTimer }: Props): ReactElement {
  const { navigate } = useNavigation();
  const profile = useOpenProfile();
  const { day, time, state, doses, measurements } = appointment;
  const title = nameMomentFrom(localDay(now), `${day}T${time}`);
  const isDue = state === 'due';
  const open = doses.filter((dose) => !isSettled(dose));
  const isLong = (doses.length + measurements.length) * useTextScale() > MOST_ROWS_ABOVE_BUTTON;
  const toTest = measurements.find(({ reading }) => !reading);

  function goTo({ reading, timer, tested }: Measurement): void {
    if (reading) navigate('EditReading', { id: reading.id });
    else if (timer) onTimer(timer);
    else navigate('AddReading', tested);
  }

  const action = (
    <View className={isLong ? 'py-1' : 'pt-1'}>
      <MarkTakenButton doses={open} now={now} look={isDue ? 'main' : 'quiet'} />
      {isDue && toTest && open.length === 0 && (
        <ActionButton
          label={`Add ${SHORT_NAMES[toTest.tested.type].toLowerCase()} reading`}
          onPress={() => navigate('AddReading', toTest.tested)}
        />
      )}
    </View>
  );
  const rows = (
    <>
      {isLong && action}
      {measurements.map((each) => (
        <MeasurementTask key={each.id} measurement={each} now={now} onPress={() => goTo(each)} />
      ))}
      {doses.map((dose) => (
        <DoseTask key={doseName(dose)} dose={dose} now={now} isAlone={open.length === 1} />
      ))}
      {!isLong && action}
    </>
  );
  if (isDue) {
    return (
      <View role="group" aria-label={`Due now: ${title}`} className="my-1 rounded-card bg-tint p-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <ThemedText role="heading" aria-level={3} size="lead" weight="strong">
            {title}
          </ThemedText>
          <ThemedText size="detail" weight="strong" colour="link">
            Due now
          </ThemedText>
        </View>
        {rows}
      </View>
    );
  }
  const [only] = doses.length === 0 && measurements.length === 1 ? measurements : [];
  return (
    <FoldedLine
      tasks={appointment}
      now={now}
      title={title}
      words={describeTasks(appointment, profile, now)}
      onPress={only && (() => goTo(only))}
    >
      <View className="mb-2 rounded-card bg-inset px-3 py-2">{rows}</View>
    </FoldedLine>
  );
}
