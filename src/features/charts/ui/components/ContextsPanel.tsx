import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PeriodName } from '@/features/readings/domain/period';
import { CONTEXTS } from '@/features/readings/domain/reading';
import type { Scale, Units } from '@/features/readings/domain/scale';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { mainScale } from '@/features/readings/domain/wording';
import {
  describeChange,
  describeDeviation,
  type ContextFigures,
} from '@/features/sugar/domain/contextFigures';
import { Figures } from '@/shared/ui/Figures';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { describeWithin } from '../../domain/chartWords';
import { Remarks } from './Remarks';
import { StandingBar } from './StandingBar';

export function changeLine(
  figures: ContextFigures,
  scale: Scale,
  period: PeriodName,
): string | undefined {
  const change = describeChange(figures, scale, period);
  return change && `Average ${change}`;
}

interface Props {
  contexts: readonly ContextFigures[];
  period: PeriodName;
  units: Units;
}

export function ContextsPanel({ contexts, period, units }: Props): ReactElement | null {
  if (contexts.length < 2) return null;
  const scale = mainScale('glucose', units);
  return (
    <Panel title="By context">
      {contexts.map((figures) => {
        const { context, summary } = figures;
        const { average, lowest, highest } = summaryFigures('glucose', units, summary);
        return (
          <View
            key={context}
            role="group"
            aria-label={`${CONTEXTS[context]} figures`}
            className="gap-2 rounded-card bg-inset p-3"
          >
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <ThemedText role="heading" aria-level={3} weight="strong">
                {CONTEXTS[context]}
              </ThemedText>
              <ThemedText size="detail" className="shrink">
                {describeWithin(summary, 'reading')}
              </ThemedText>
            </View>
            <StandingBar standings={summary.standings} />
            <Remarks
              size="caption"
              lines={[changeLine(figures, scale, period), describeDeviation(summary, scale)]}
            />
            <Figures
              figures={[
                { label: 'Average', ...average },
                { label: 'Lowest', ...lowest },
                { label: 'Highest', ...highest },
                { label: 'Readings', value: String(summary.count) },
              ]}
            />
          </View>
        );
      })}
    </Panel>
  );
}
