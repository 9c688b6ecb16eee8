import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { changeTimers } from '@/features/readings/application/testTimers';
import { movedTo, type TestTimer } from '@/features/readings/domain/testTimer';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { Problem } from '@/shared/ui/Notice';
import { showMessage } from '@/shared/ui/snackbar';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { clockOf, toZonedTime } from '@/shared/utils/days';

interface Props {
  timer: TestTimer;
  onClose: () => void;
}

/** Moves or cancels a reminder to test again, or goes on to the test. */
export function TimerSheet({ timer, onClose }: Props): ReactElement {
  const { navigate } = useNavigation();
  const db = useDb();
  const { id } = useOpenProfile();
  const setFor = clockOf(toZonedTime(timer.at));
  const [time, setTime] = useState(setFor);
  const [refused, setRefused] = useState<string>();

  const move = useAction(async () => {
    const moved = movedTo(timer, time, Date.now());
    if (!moved) return setRefused(time);
    await changeTimers(db, id, { cancel: timer, set: moved });
    onClose();
  });
  const cancel = useAction(async () => {
    await changeTimers(db, id, { cancel: timer });
    onClose();
    showMessage('The reminder to test again is cancelled.');
  });
  function testNow(): void {
    onClose();
    navigate('AddReading', { ...timer.timing, type: 'glucose' });
  }

  return (
    <BottomSheet
      title={`Test again at ${nameTimeOf(timer.at)}`}
      onClose={onClose}
      footer={
        <>
          <Problem text={move.problem ?? cancel.problem} />
          {time === setFor ? (
            <ActionButton key="test" label="Add the reading now" onPress={testNow} />
          ) : (
            <ActionButton key="save" label="Save the new time" onPress={move.run} />
          )}
          <ActionButton look="link" label="Cancel this reminder" onPress={cancel.run} />
        </>
      }
    >
      <DateTimeField
        label="Remind me at"
        mode="time"
        value={time}
        error={refused === time ? 'Choose a time in the next 6 hours' : undefined}
        onChange={setTime}
      />
    </BottomSheet>
  );
}
