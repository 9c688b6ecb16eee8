import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { bannerFor, dangerOf } from '@/features/readings/domain/assess';
import { KINDS } from '@/features/readings/domain/kinds';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { CategoryChip } from '@/features/readings/ui/components/CategoryChip';
import { CriticalBanner } from '@/features/readings/ui/components/CriticalBanner';
import { useMinute } from '@/shared/hooks/useClock';
import { InsetRow } from '@/shared/ui/InsetRow';
import { nameMoment } from '@/shared/utils/dateWords';

import type { MeterRecord } from '../../domain/meterRecord';

/** A measurement that is not in the logbook yet. */
export function HeldRecord({ record }: { record: MeterRecord }): ReactElement {
  const profile = useOpenProfile();
  const now = useMinute();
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
      {/* A record whose time is in doubt may have been measured just now. */}
      <CriticalBanner danger={doubt ? dangerOf(record) : bannerFor(record, now)} />
    </>
  );
}
