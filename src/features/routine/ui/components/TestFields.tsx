import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TimeRows } from '@/features/medicines/ui/form/TimeRows';
import { WeekdayChoice } from '@/features/medicines/ui/form/WeekdayChoice';
import { KINDS } from '@/features/readings/domain/kinds';
import { CONTEXTS, MEALS, timingFor } from '@/features/readings/domain/reading';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ChoiceGroup, optionsOf, type Option } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { addDays } from '@/shared/utils/days';

import { TESTED_TYPES, type faultsOf, type Tested, type TestPlan } from '../../domain/routineTest';

interface Props {
  plan: TestPlan;
  onChange: (changes: Partial<TestPlan>) => void;
}

const ANY_MEAL = { value: undefined, label: 'Any meal' };
const HOURS: Option<Tested['hoursAfter']>[] = [
  { value: undefined, label: 'Not set' },
  { value: 1, label: '1 hour' },
  { value: 2, label: '2 hours' },
];

function Question<Value>(group: Parameters<typeof ChoiceGroup<Value>>[0]): ReactElement {
  return (
    <View className="gap-2">
      <FieldLabel text={group.label} />
      <ChoiceGroup {...group} />
    </View>
  );
}

export function TestedFields({
  plan,
  onChange,
}: Pick<Props, 'plan'> & { onChange: (tested: Tested) => void }): ReactElement {
  function choose(part: Partial<Tested>): void {
    const { type, context = 'fasting', ...timing } = { ...plan, ...part };
    onChange({ type, ...timingFor(type, { ...timing, context }) });
  }
  const { type, context, meal, hoursAfter } = plan;
  return (
    <>
      <Question
        label="What to test"
        options={TESTED_TYPES.map((value) => ({ value, label: KINDS[value].label }))}
        value={type}
        onChange={(value) => choose({ type: value })}
      />
      {type === 'glucose' && (
        <Question
          label="Which reading"
          options={optionsOf(CONTEXTS)}
          value={context}
          onChange={(value) => choose({ context: value })}
        />
      )}
      {(context === 'beforeMeal' || context === 'afterMeal') && (
        <Question
          label="Which meal"
          options={[...optionsOf(MEALS), ANY_MEAL]}
          value={meal}
          onChange={(value) => choose({ meal: value })}
        />
      )}
      {context === 'afterMeal' && (
        <Question
          label="How long after the meal"
          options={HOURS}
          value={hoursAfter}
          onChange={(value) => choose({ hoursAfter: value })}
        />
      )}
    </>
  );
}

export function WhenFields({
  plan,
  faults,
  onChange,
}: Props & { faults: ReturnType<typeof faultsOf> }): ReactElement {
  const today = useCurrentDay();
  return (
    <>
      <TimeRows
        times={plan.times.map((time) => ({ time }))}
        onChange={(rows) => onChange({ times: rows.map(({ time }) => time) })}
      />
      <View className="gap-2">
        <FieldLabel text="Days" />
        <WeekdayChoice days={plan.days} onChange={(days) => onChange({ days })} />
        <FieldError text={faults.days} />
      </View>
      <ToggleRow
        title="Ends on a set day"
        on={plan.endDate !== undefined}
        onChange={(on) => onChange({ endDate: on ? addDays(today, 6) : undefined })}
      />
      {plan.endDate !== undefined && (
        <DateTimeField
          label="End date"
          mode="date"
          value={plan.endDate}
          error={faults.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
    </>
  );
}
