import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { formatStored } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { Figures } from '@/shared/ui/Figures';
import { Panel } from '@/shared/ui/Panel';
import { Remarks } from '@/shared/ui/Remarks';
import { nameHour } from '@/shared/utils/dateWords';

import type { TimeOfDay } from '../../application/loadFindings';
import { explainChart } from '../../domain/laneWords';
import { Lanes } from './Lanes';

export function TimeOfDayPanel({
  chart,
  parts,
  width,
}: TimeOfDay & { width: number }): ReactElement {
  const scale = mainScale('glucose', useOpenProfile());
  return (
    <Panel title="Time of day">
      {width > 0 && <Lanes {...{ chart, width }} titled={false} />}
      <Remarks
        size="caption"
        lines={[
          `The readings of all these days are shown by the time of day. ${explainChart(chart)}`,
        ]}
      />
      <Figures
        figures={parts.map(({ fromHour, toHour, average }) => ({
          label: `Average\n${nameHour(fromHour)}–${nameHour(toHour)}`,
          value: formatStored(average, scale),
          unit: scale.unit,
        }))}
      />
    </Panel>
  );
}
