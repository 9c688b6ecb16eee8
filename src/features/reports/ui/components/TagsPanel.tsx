import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { DayRange } from '@/features/readings/domain/period';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { describeExtremes, NO_CAUSE } from '@/features/tags/domain/rankingWords';
import { Panel } from '@/shared/ui/Panel';
import { Remarks } from '@/shared/ui/Remarks';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { Report } from '../../application/loadReport';
import { tagsSentence } from '../../domain/report';

export function TagsPanel({
  report,
  range,
}: {
  report: Report;
  range: DayRange;
}): ReactElement | null {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const extremes = describeExtremes(report.afterMeal, profile);
  if (report.tags.length + extremes.length === 0) return null;

  function compare(): void {
    handFilterTo('Tags', profile.id, range);
    navigation.navigate('Tags', { compare: 'glucose' });
  }
  return (
    <Panel title="Tags" action={{ label: 'Compare tags', onPress: compare }}>
      {report.tags.length > 0 && <ThemedText>{tagsSentence(report.tags)}</ThemedText>}
      {extremes.length > 0 && (
        <>
          <ThemedText>{extremes.join(' ')}</ThemedText>
          <Remarks lines={[NO_CAUSE]} />
        </>
      )}
    </Panel>
  );
}
