import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { bannerFor, dangerOf } from '@/features/readings/domain/assess';
import { EMERGENCY_POINTER } from '@/features/readings/domain/category';
import type { Reading } from '@/features/readings/domain/reading';
import { findReading } from '@/features/readings/infrastructure/readingQueries';
import { CriticalBanner } from '@/features/readings/ui/components/CriticalBanner';
import { ReadingRow } from '@/features/readings/ui/components/ReadingRow';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useMinute } from '@/shared/hooks/useClock';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { Intake } from '../../application/saveOrHold';
import type { Skip } from '../../domain/meterRecord';

const SKIPS: Record<Skip, string> = {
  known: 'that you imported before',
  otherUser: 'from another user of the cuff, who can import from it in their own profile',
  failed: 'that the meter could not measure',
  control: 'made with control solution',
  ketone: 'that measured ketones, not sugar',
  unreadable: 'that could not be read',
  impossible: `outside the range that the logbook accepts. Check the meter’s display. ${EMERGENCY_POINTER}`,
};

/** The newest reading, and the newest very high and very low ones, which must not go unseen. */
function worthShowing(saved: readonly Reading[]): Reading[] {
  const newestFirst = [...saved].sort((a, b) => b.takenAt.localeCompare(a.takenAt));
  const critical = ['high', 'low'].map((danger) =>
    newestFirst.find((reading) => dangerOf(reading) === danger),
  );
  return newestFirst.filter((reading, index) => index === 0 || critical.includes(reading));
}

export function ImportResult({ saved, skipped }: Intake): ReactElement {
  const navigation = useNavigation();
  const title = saved.length > 0 ? `${countOf(saved.length, 'reading')} saved` : 'No new readings';
  const now = useMinute();
  useAnnouncement(title);
  // Loaded afresh, because the person may edit or delete one from here.
  const ids = worthShowing(saved).map(({ id }) => id);
  const { data: shown = [] } = useProfileQuery(['imported', ids], async (db, profile) =>
    (await Promise.all(ids.map((id) => findReading(db, profile.id, id)))).flatMap(
      (one) => one ?? [],
    ),
  );
  return (
    <Panel title={title}>
      {shown.flatMap((reading) => [
        <ReadingRow
          key={reading.id}
          showsDay
          reading={reading}
          onPress={() => navigation.navigate('EditReading', { id: reading.id })}
        />,
        <CriticalBanner key={`${reading.id} banner`} danger={bannerFor(reading, now)} />,
      ])}
      {(Object.keys(SKIPS) as Skip[]).map((reason) => {
        const count = skipped.filter((skip) => skip === reason).length;
        return (
          count > 0 && (
            <ThemedText key={reason} size="detail" colour="soft">
              Skipped {countOf(count, 'result')} {SKIPS[reason]}
            </ThemedText>
          )
        );
      })}
    </Panel>
  );
}
