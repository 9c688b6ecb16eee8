import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeField } from '@/shared/ui/DateTimeField';
import { FieldError } from '@/shared/ui/TextField';
import { nameMoment } from '@/shared/utils/dateWords';
import { clockOf, dayOf, type ZonedTime } from '@/shared/utils/days';

import { latestPossible } from '../../domain/entryChecks';
import { retime } from '../../domain/retime';
import { SettingRow } from './SettingRow';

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
        <SettingRow icon="calendar" words={nameMoment(takenAt)} onPress={() => setOpen(true)} />
      )}
      <FieldError text={error} />
    </View>
  );
}
