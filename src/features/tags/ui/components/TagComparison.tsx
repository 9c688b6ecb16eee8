import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { periodEnding, type PeriodName } from '@/features/readings/domain/period';
import type { Amounts } from '@/features/readings/domain/summary';
import { formatAmounts, mainScale } from '@/features/readings/domain/wording';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ChoiceGroup, type Option } from '@/shared/ui/Choice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { ThemedText } from '@/shared/ui/ThemedText';

import { compareTag } from '../../application/compareTag';
import {
  averagesOf,
  describeComparison,
  describeOffScale,
  groupName,
  type Comparison,
} from '../../domain/comparison';
import { NO_CAUSE } from '../../domain/rankingWords';

const SPANS: Option<PeriodName | undefined>[] = [
  { value: undefined, label: 'All dates' },
  { value: 'year', label: 'Last 365 days' },
  { value: 'month', label: 'Last 30 days' },
];

const SIDES = [
  { label: 'With the tag', fill: 'bg-link' },
  { label: 'Without it', fill: 'bg-outline' },
];

/** Two bars from zero, which repeat the sentence for the eye. */
function Bars({ type, averages }: { type: Comparison['type']; averages: Amounts[] }): ReactElement {
  const profile = useOpenProfile();
  const longest = Math.max(...averages.map(({ amount }) => amount));
  return (
    <View aria-hidden className="gap-1 pb-1">
      {averages.map(({ amount, secondAmount }, side) => (
        <View key={side}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <ThemedText size="detail">{SIDES[side]?.label}</ThemedText>
            <ThemedText weight="strong">
              {formatAmounts(type, profile, amount, secondAmount)}
            </ThemedText>
          </View>
          <View
            className={`h-2 rounded-full ${SIDES[side]?.fill}`}
            style={{ width: `${(100 * amount) / longest}%` }}
          />
        </View>
      ))}
    </View>
  );
}

function ComparisonRow({ comparison, tag }: { comparison: Comparison; tag: string }): ReactElement {
  const profile = useOpenProfile();
  const { type } = comparison;
  const averages = averagesOf(comparison);
  const leftOut = describeOffScale(comparison);
  return (
    <View className="gap-1 rounded-card bg-inset p-3">
      {averages && (
        <>
          <ThemedText weight="strong">
            {groupName(comparison)}{' '}
            <ThemedText size="detail" colour="soft">
              · average in {mainScale(type, profile).unit}
            </ThemedText>
          </ThemedText>
          <Bars type={type} averages={averages} />
        </>
      )}
      <ThemedText size="detail" colour="soft">
        {describeComparison(comparison, tag, profile)}
      </ThemedText>
      {leftOut && (
        <ThemedText size="caption" colour="soft">
          {leftOut}
        </ThemedText>
      )}
    </View>
  );
}

function ComparisonList({ all, tag }: { all: Comparison[]; tag: string }): ReactElement {
  if (all.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        text="No sugar or pressure readings have this tag on these dates."
      />
    );
  }
  const ordered = [...all.filter(averagesOf), ...all.filter((one) => !averagesOf(one))];
  return (
    <>
      {ordered.map((one) => (
        <ComparisonRow key={one.context ?? one.type} comparison={one} tag={tag} />
      ))}
      <ThemedText size="detail" colour="soft">
        {NO_CAUSE}
      </ThemedText>
    </>
  );
}

export function TagComparison({ tag }: { tag: string }): ReactElement {
  const today = useCurrentDay();
  const [span, setSpan] = useState<PeriodName>();
  const range = span && periodEnding(span, today);
  const query = useProfileQuery(['compareTag', tag, range], (db, profile) =>
    compareTag(db, profile, tag, range),
  );
  return (
    <>
      <ThemedText role="heading" aria-level={3} weight="strong" className="pt-2">
        With and without this tag
      </ThemedText>
      <ChoiceGroup label="Dates to compare" options={SPANS} value={span} onChange={setSpan} />
      <Loaded query={query}>{(all) => <ComparisonList all={all} tag={tag} />}</Loaded>
    </>
  );
}
