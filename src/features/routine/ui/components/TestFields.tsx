import type { ReactElement } from 'react';
import { View } from 'react-native';

import { suggestTime } from '@/features/medicines/domain/medicineDraft';
import { WeekdayChoice } from '@/features/medicines/ui/form/WeekdayChoice';
import { KINDS } from '@/features/readings/domain/kinds';
import { CONTEXTS, MEALS, timingFor } from '@/features/readings/domain/reading';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Choice, ChoiceGroup, optionsOf, type Option } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { addDays } from '@/shared/utils/days';

import {
  MOST_TIMES,
  TESTED_TYPES,
  type faultsOf,
  type Tested,
  type TestPlan,
} from '../../domain/routineTest';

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
          label="How long after it"
          options={HOURS}
          value={hoursAfter}
          onChange={(value) => choose({ hoursAfter: value })}
        />
      )}
    </>
  );
}

function Times({ plan: { times }, onChange }: Props): ReactElement {
  const several = times.length > 1;
  const another = (): string => suggestTime(times.map((time) => ({ time })));
  return (
    <View className="gap-2">
      {times.map((time, row) => (
        <View key={row} className="flex-row items-end gap-x-2">
          <DateTimeField
            label={several ? `Time ${row + 1}` : 'Time'}
            mode="time"
            value={time}
            onChange={(picked) =>
              onChange({ times: times.map((each, index) => (index === row ? picked : each)) })
            }
          />
          {several && (
            <RoundButton
              on="card"
              icon="x"
              label={`Remove time ${row + 1}`}
              onPress={() => onChange({ times: times.filter((_, index) => index !== row) })}
            />
          )}
        </View>
      ))}
      {times.length < MOST_TIMES && (
        <View className="flex-row">
          <Choice
            role="button"
            icon="plus"
            label="Add a time"
            picked={false}
            onPress={() => onChange({ times: [...times, another()] })}
          />
        </View>
      )}
    </View>
  );
}

export function WhenFields({
  faults,
  ...props
}: Props & { faults: ReturnType<typeof faultsOf> }): ReactElement {
  const { plan, onChange } = props;
  const today = useCurrentDay();
  return (
    <>
      <Times {...props} />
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
          label="Last day"
          mode="date"
          value={plan.endDate}
          error={faults.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
    </>
  );
}
