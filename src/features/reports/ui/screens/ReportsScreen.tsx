import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PeriodSegments } from '@/features/charts/ui/components/PeriodSegments';
import { PeriodStepper } from '@/features/charts/ui/components/PeriodStepper';
import { ShareButton } from '@/features/charts/ui/components/ShareButton';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { PERIOD_DAYS, rangeOf, type Period } from '@/features/readings/domain/period';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { loadReport } from '../../application/loadReport';
import { MedicinesPanel } from '../components/MedicinesPanel';
import { ReadingPanels } from '../components/ReadingPanels';

const SEGMENTS = ['week', 'month'] as const;

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>({ days: PERIOD_DAYS.week });
  const [tags, setTags] = useState<TagFilter>();
  const range = rangeOf(period, useCurrentDay());
  // The result carries what it answers, since it stays on screen while the next one loads.
  const query = useProfileQuery(['report', range, tags], async (db, profile) => ({
    report: await loadReport(db, profile, { ...range, tags }),
    range,
    filtered: tags !== undefined,
  }));

  return (
    <Page
      title="Reports"
      onBack={navigation.goBack}
      actions={<ShareButton period={period} tags={tags} />}
      headerContent={<PeriodSegments names={SEGMENTS} period={period} onChange={setPeriod} />}
    >
      <FilterBar>
        <TagFilterChoice value={tags} onChange={setTags} />
      </FilterBar>
      <Panel>
        <PeriodStepper period={period} onChange={setPeriod} shown={query.data?.range} />
      </Panel>
      <Loaded query={query}>{(loaded) => <ReadingPanels {...loaded} />}</Loaded>
      {query.data && <MedicinesPanel range={query.data.range} />}
      <ThemedText size="detail" colour="soft" className="text-center">
        Category names describe ranges. They are not a diagnosis.
      </ThemedText>
    </Page>
  );
}
