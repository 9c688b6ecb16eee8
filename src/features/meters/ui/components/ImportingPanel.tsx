import type { ReactElement } from 'react';

import { Waiting } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { ImportProgress } from '../../application/importFromMeter';

export function ImportingPanel({
  name,
  progress: { received, total },
}: {
  name: string;
  progress: ImportProgress;
}): ReactElement {
  return (
    <Panel title={`Importing from ${name}`}>
      <ThemedText size="detail" colour="soft">
        {received > 0
          ? `${countOf(received, 'result')} received. Keep the meter near the phone.`
          : 'Connecting. If the phone asks to pair, enter the code shown on the meter.'}
      </ThemedText>
      {total ? (
        <ProgressLine label={`${received} of ${total}`} done={received} total={total} />
      ) : (
        <Waiting />
      )}
    </Panel>
  );
}
