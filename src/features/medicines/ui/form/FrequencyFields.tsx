import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '@/shared/hooks/useClock';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { LONGEST_INTERVAL } from '../../domain/medicine';
import { chooseHowOften, howOftenOf, type HowOften } from '../../domain/medicineDraft';
import { dayInSentence, describeInterval } from '../../domain/wording';
import type { FieldProps } from './fieldProps';
import { WeekdayChoice } from './WeekdayChoice';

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
      <ChoiceGroup label="Days or weeks" options={STEPS} value={step} onChange={changeStep} />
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
      {howOften === 'weekdays' && (
        <WeekdayChoice days={draft.days} onChange={(days) => onChange({ days })} />
      )}
      {howOften === 'interval' && <Interval {...props} />}
      <FieldError text={faults.days} />
    </View>
  );
}
