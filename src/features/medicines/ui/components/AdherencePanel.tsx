import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { ADHERENCE_SPANS, recentAdherence, type Adherence } from '../../domain/adherence';
import type { Dose } from '../../domain/dose';
import { joinDetails } from '../../domain/wording';

function Span({ days, adherence }: { days: number; adherence: Adherence }): ReactElement {
  const { percent, taken, skipped, missed, total } = adherence;
  const label = `Last ${days} days`;
  const counts = percent === undefined ? 'No doses' : `${taken} of ${total} taken`;
  const rest = joinDetails(skipped > 0 && `${skipped} skipped`, missed > 0 && `${missed} missed`);
  const spoken = [percent !== undefined && `${percent}%`, counts, rest].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spoken}`}
      className="shrink grow gap-1 rounded-card bg-inset p-3 basis-[7.5rem]"
    >
      <ThemedText size="detail" colour="soft">
        {label}
      </ThemedText>
      {percent !== undefined && (
        <>
          <ThemedText size="display">{percent}%</ThemedText>
          <View className="mb-1 h-2 overflow-hidden rounded-full bg-line">
            <View className="h-2 rounded-full bg-link" style={{ width: `${percent}%` }} />
          </View>
        </>
      )}
      <ThemedText size="detail">{counts}</ThemedText>
      {rest ? (
        <ThemedText size="caption" colour="soft">
          {rest}
        </ThemedText>
      ) : null}
    </View>
  );
}

export function AdherencePanel({
  doses,
  now,
}: {
  doses: readonly Dose[];
  now: number;
}): ReactElement {
  const spans = ADHERENCE_SPANS.map((days) => ({
    days,
    adherence: recentAdherence(doses, days, now),
  }));
  return (
    <Panel title="Adherence">
      {spans.some(({ adherence }) => adherence.total > 0) ? (
        <View className="flex-row flex-wrap gap-2">
          {spans.map((span) => (
            <Span key={span.days} {...span} />
          ))}
        </View>
      ) : (
        <ThemedText colour="soft">
          No doses to count yet. The percentage of your doses that you take will show here.
        </ThemedText>
      )}
    </Panel>
  );
}
