import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice, ChoiceGroup } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { addDays, localDay } from '@/shared/utils/days';

import { EVERY_DAY } from '../../domain/medicine';
import {
  MAX_TIMES,
  suggestTime,
  type DraftFaults,
  type MedicineDraft,
} from '../../domain/medicineDraft';
import { WEEKDAYS } from '../../domain/wording';

interface Props {
  draft: MedicineDraft;
  faults: DraftFaults;
  onChange: (changes: Partial<MedicineDraft>) => void;
}

const HOW_OFTEN = [
  { value: true, label: 'Every day' },
  { value: false, label: 'Some days' },
];

export function TimeFields({ draft: { times }, faults, onChange }: Props): ReactElement {
  const setTime = (row: number, time: string): void =>
    onChange({ times: times.map((each, index) => (index === row ? { ...each, time } : each)) });
  return (
    <View className="gap-2">
      {times.map(({ time }, row) => (
        <View key={row} className="flex-row flex-wrap items-end justify-end gap-x-1">
          <DateTimeField
            label={times.length > 1 ? `Time ${row + 1}` : 'Time'}
            mode="time"
            value={time}
            onChange={(picked) => setTime(row, picked)}
          />
          {times.length > 1 && (
            <RoundButton
              on="card"
              icon="x"
              label={`Remove time ${row + 1}`}
              onPress={() => onChange({ times: times.filter((_, index) => index !== row) })}
            />
          )}
        </View>
      ))}
      <FieldError text={faults.times} />
      {times.length < MAX_TIMES && (
        <ActionButton
          compact
          look="quiet"
          icon="plus"
          label="Add a time"
          onPress={() => onChange({ times: [...times, { time: suggestTime(times) }] })}
        />
      )}
    </View>
  );
}

export function DayFields({ draft: { days }, faults, onChange }: Props): ReactElement {
  const daily = days.length === EVERY_DAY.length;
  const toggle = (day: number): void =>
    onChange({ days: EVERY_DAY.filter((each) => days.includes(each) !== (each === day)) });
  return (
    <View className="gap-2">
      <FieldLabel text="Days" />
      <ChoiceGroup
        label="Days"
        options={HOW_OFTEN}
        value={daily}
        onChange={(wanted) => wanted !== daily && onChange({ days: wanted ? EVERY_DAY : [] })}
      />
      {!daily && (
        <View role="group" aria-label="Days of the week" className="flex-row flex-wrap gap-2">
          {WEEKDAYS.map(({ day, name, short }) => (
            <Choice
              key={day}
              role="checkbox"
              label={short}
              spokenLabel={name}
              icon={days.includes(day) ? 'check-square' : 'square'}
              picked={days.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      )}
      <FieldError text={faults.days} />
    </View>
  );
}

export function DateFields({ draft, faults, onChange }: Props): ReactElement {
  const { startDate, endDate } = draft;
  const aWeekOn = (): string => addDays(startDate > localDay() ? startDate : localDay(), 6);
  return (
    <>
      <DateTimeField
        label="Start date"
        mode="date"
        value={startDate}
        onChange={(day) => onChange({ startDate: day })}
      />
      <ToggleRow
        title="Ends on a set day"
        on={endDate !== undefined}
        onChange={(on) => onChange({ endDate: on ? aWeekOn() : undefined })}
      />
      {endDate !== undefined && (
        <DateTimeField
          label="End date"
          mode="date"
          value={endDate}
          error={faults.endDate}
          onChange={(day) => onChange({ endDate: day })}
        />
      )}
    </>
  );
}
