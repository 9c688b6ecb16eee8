import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { CriticalBanner } from '@/features/readings/ui/components/CriticalBanner';
import { InsetRow } from '@/shared/ui/InsetRow';
import { nameMoment } from '@/shared/utils/dateWords';

import type { MeterRecord } from '../../domain/meterRecord';

/** A measurement that is not in the logbook yet. */
export function HeldRecord({ record }: { record: MeterRecord }): ReactElement {
  const profile = useOpenProfile();
  const { type, takenAt, doubt } = record;
  const when = doubt ? [] : [nameMoment(takenAt)];
  return (
    <>
      <InsetRow
        icon={KINDS[type].icon}
        title={describeValue(record, profile)}
        subtitle={[...detailsOf(record, profile), ...when].join('\n')}
        trailing={<CategoryChip reading={record} />}
      />
      <CriticalBanner reading={record} />
    </>
  );
}
