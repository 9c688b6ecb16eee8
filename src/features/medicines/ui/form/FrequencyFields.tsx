import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '@/shared/hooks/useClock';
import { Choice, ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { EVERY_DAY, LONGEST_INTERVAL } from '../../domain/medicine';
import { chooseHowOften, howOftenOf, type HowOften } from '../../domain/medicineDraft';
import { dayInSentence, describeInterval, WEEKDAYS } from '../../domain/wording';
import type { FieldProps } from './fieldProps';

const HOW_OFTEN = optionsOf<HowOften>({
  daily: 'Every day',
  weekdays: 'Some days',
  interval: 'Every few days',
  whenNeeded: 'When needed',
});
const STEPS = [
  { value: 1, label: 'Days' },
  { value: 7, label: 'Weeks' },
];

function Weekdays({ draft: { days }, onChange }: FieldProps): ReactElement {
  const toggle = (day: number): void =>
    onChange({ days: EVERY_DAY.filter((each) => days.includes(each) !== (each === day)) });
  return (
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
  );
}

function Interval({ draft: { everyDays = 2, startDate }, onChange }: FieldProps): ReactElement {
  const today = useCurrentDay();
  const [step, setStep] = useState(everyDays % 7 === 0 ? 7 : 1);
  function changeStep(next: number): void {
    if (next === 7) onChange({ everyDays: 7 * Math.max(1, Math.round(everyDays / 7)) });
    setStep(next);
  }
  return (
    <View className="gap-1 rounded-card bg-inset p-3">
      <View className="flex-row flex-wrap items-center justify-end">
        <ThemedText role="status" className="shrink grow basis-[10rem]">
          {describeInterval(everyDays)}, from {dayInSentence(startDate, today)}
        </ThemedText>
        <RoundButton
          on="card"
          icon="minus"
          label="More often"
          disabled={everyDays - step < 2}
          onPress={() => onChange({ everyDays: everyDays - step })}
        />
        <RoundButton
          on="card"
          icon="plus"
          label="Less often"
          disabled={everyDays + step > LONGEST_INTERVAL}
          onPress={() => onChange({ everyDays: everyDays + step })}
        />
      </View>
      <ChoiceGroup label="Count in" options={STEPS} value={step} onChange={changeStep} />
    </View>
  );
}

export function FrequencyFields(props: FieldProps): ReactElement {
  const { draft, faults, onChange } = props;
  const today = useCurrentDay();
  const howOften = howOftenOf(draft);
  return (
    <View className="gap-2">
      <FieldLabel text="How often" />
      <ChoiceGroup
        label="How often"
        options={HOW_OFTEN}
        value={howOften}
        onChange={(wanted) => wanted !== howOften && onChange(chooseHowOften(draft, wanted, today))}
      />
      {howOften === 'weekdays' && <Weekdays {...props} />}
      {howOften === 'interval' && <Interval {...props} />}
      <FieldError text={faults.days} />
    </View>
  );
}
