import type { ReactElement } from 'react';

import { mainScale } from '@/features/readings/domain/wording';
import { describeComparison, describeOffScale } from '@/features/tags/domain/comparison';
import { NO_CAUSE } from '@/features/tags/domain/rankingWords';
import { Panel } from '@/shared/ui/Panel';
import { Remarks } from '@/shared/ui/Remarks';

import type { TagFinding } from '../../application/loadTagFinding';
import type { Subject } from '../../domain/figureWords';

export function TagPanel({
  finding: { tag, comparisons },
  subject: { type, units },
}: {
  finding: TagFinding;
  subject: Subject;
}): ReactElement {
  return (
    <Panel title={`With and without a tag, in ${mainScale(type, units).unit}`}>
      {comparisons.map((comparison) => (
        <Remarks
          key={comparison.context ?? type}
          lines={[describeComparison(comparison, tag, units), describeOffScale(comparison)]}
        />
      ))}
      <Remarks size="caption" lines={[NO_CAUSE]} />
    </Panel>
  );
}
