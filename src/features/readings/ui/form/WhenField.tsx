import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeField } from '@/shared/ui/DateTimeField';
import { Icon } from '@/shared/ui/Icon';
import { FieldError } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameMoment } from '@/shared/utils/dateWords';
import { clockOf, dayOf, type ZonedTime } from '@/shared/utils/days';

import { latestPossible } from '../../domain/entryChecks';
import { retime } from '../../domain/retime';

interface Props {
  takenAt: ZonedTime;
  now: number;
  onChange: (takenAt: ZonedTime) => void;
  error?: string;
}

export function WhenField({ takenAt, now, onChange, error }: Props): ReactElement {
  // A reading that is dated in the future was opened to have its date corrected.
  const [open, setOpen] = useState(Date.parse(takenAt) > latestPossible(now));
  const [day, clock] = [dayOf(takenAt), clockOf(takenAt)];
  const words = nameMoment(takenAt);
  return (
    <View className="gap-1">
      {open ? (
        <View className="flex-row flex-wrap gap-2">
          <DateTimeField
            label="Date"
            mode="date"
            value={day}
            onChange={(picked) => onChange(retime(takenAt, picked, clock))}
          />
          <DateTimeField
            label="Time"
            mode="time"
            value={clock}
            onChange={(picked) => onChange(retime(takenAt, day, picked))}
          />
        </View>
      ) : (
        <Touchable
          aria-label={`${words}. Change`}
          onPress={() => setOpen(true)}
          className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 rounded-card bg-inset px-3"
        >
          <Icon name="calendar" colour="link" />
          <ThemedText className="shrink grow">{words}</ThemedText>
          <ThemedText size="detail" weight="strong" colour="link">
            Change
          </ThemedText>
        </Touchable>
      )}
      <FieldError text={error} />
    </View>
  );
}
