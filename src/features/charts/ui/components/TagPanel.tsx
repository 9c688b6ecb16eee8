import type { ReactElement } from 'react';

import { mainScale } from '@/features/readings/domain/wording';
import { describeComparison, describeOffScale } from '@/features/tags/domain/comparison';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { Remarks } from './Remarks';

export function TagPanel({
  view: { tagFinding, type, units },
}: {
  view: ChartView;
}): ReactElement | null {
  if (!tagFinding) return null;
  const { tag, comparisons } = tagFinding;
  return (
    <Panel title={`With and without a tag, in ${mainScale(type, units).unit}`}>
      {comparisons.map((comparison) => (
        <Remarks
          key={comparison.context ?? type}
          lines={[describeComparison(comparison, tag, units), describeOffScale(comparison)]}
        />
      ))}
      <Remarks
        size="caption"
        lines={['These are averages. A difference does not show its cause.']}
      />
    </Panel>
  );
}
