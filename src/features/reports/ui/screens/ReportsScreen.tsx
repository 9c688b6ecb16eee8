import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PeriodStepper } from '@/features/charts/ui/components/PeriodStepper';
import { ShareButton } from '@/features/charts/ui/components/ShareButton';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { periodEnding, PERIODS } from '@/features/readings/domain/period';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { Segments } from '@/shared/ui/Segments';
import { ThemedText } from '@/shared/ui/ThemedText';
import type { Day } from '@/shared/utils/days';

import { loadReport } from '../../application/loadReport';
import type { ReportPeriod } from '../../domain/report';
import { MedicinesPanel } from '../components/MedicinesPanel';
import { ReadingPanels } from '../components/ReadingPanels';

const OPTIONS = optionsOf<ReportPeriod>({ week: PERIODS.week, month: PERIODS.month });

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [period, setPeriod] = useState<ReportPeriod>('week');
  const [earlierEnd, setEarlierEnd] = useState<Day>();
  const [tags, setTags] = useState<TagFilter>();
  const range = periodEnding(period, earlierEnd ?? today);
  // The result carries what it answers, since it stays on screen while the next one loads.
  const query = useProfileQuery(['report', range, tags], async (db, profile) => ({
    report: await loadReport(db, profile, { ...range, tags }),
    range,
    period,
    filtered: tags !== undefined,
  }));

  return (
    <Page
      title="Reports"
      onBack={navigation.goBack}
      actions={<ShareButton period={period} to={range.to} tags={tags} />}
      headerContent={
        <Segments label="Period" options={OPTIONS} value={period} onChange={setPeriod} />
      }
    >
      <FilterBar>
        <TagFilterChoice value={tags} onChange={setTags} />
      </FilterBar>
      <Panel>
        <PeriodStepper
          {...{ period, range, today }}
          shown={query.data?.range}
          onGoTo={(day) => setEarlierEnd(day < today ? day : undefined)}
        />
      </Panel>
      <Loaded query={query}>{(loaded) => <ReadingPanels {...loaded} />}</Loaded>
      {query.data && <MedicinesPanel period={query.data.period} range={query.data.range} />}
      <ThemedText size="detail" colour="soft" className="text-center">
        Category names describe ranges. They are not a diagnosis.
      </ThemedText>
    </Page>
  );
}
