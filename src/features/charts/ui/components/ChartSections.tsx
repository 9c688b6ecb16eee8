import { memo, useState, type ComponentProps, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { describeFilter } from '@/features/readings/domain/filterWords';
import { CONTEXTS, type ReadingType, type SugarContext } from '@/features/readings/domain/reading';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Logbook } from '@/features/sugar/ui/components/Logbook';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { loadChartView } from '../../application/loadChartView';
import { Findings } from './Findings';
import { PeriodStepper } from './PeriodStepper';
import { Trend } from './Trend';
import { ViewTabs, type SugarView } from './ViewTabs';

// The last view stays while the next one loads; drawing it again would only delay the query.
const KeptTrend = memo(Trend);
const KeptFindings = memo(Findings);

interface Props {
  type: ReadingType;
  dates: ComponentProps<typeof PeriodStepper>;
  tags: TagFilter | undefined;
  onTagsChange: (tags: TagFilter | undefined) => void;
}

export function ChartSections({ type, dates, tags, onTagsChange }: Props): ReactElement {
  const [context, setContext] = useState<SugarContext>();
  const [sugarView, setSugarView] = useState<SugarView>('chart');
  const isSugar = type === 'glucose';
  const showsLogbook = isSugar && sugarView === 'logbook';

  const request = {
    type,
    period: dates.period,
    filter: { ...dates.range, tags, contexts: isSugar && context ? [context] : undefined },
  };
  const query = useProfileQuery(['chart', !showsLogbook && request], async (db, profile) =>
    showsLogbook ? null : loadChartView(db, profile, request),
  );
  // While one type loads, the last type's figures must not stand under its name.
  const view = !showsLogbook && !query.error && query.data?.type === type ? query.data : undefined;
  const contexts = optionsOf(CONTEXTS).filter(
    ({ value }) => value === context || view?.sugar?.contextsInUse.includes(value),
  );
  return (
    <>
      <FilterBar>
        {isSugar && !showsLogbook && contexts.length > 0 && (
          <ChoiceGroup
            label="Context"
            options={[{ value: undefined, label: 'All' }, ...contexts]}
            value={context}
            onChange={setContext}
          />
        )}
        <TagFilterChoice value={tags} onChange={onTagsChange} />
      </FilterBar>
      <Panel>
        {isSugar && <ViewTabs value={sugarView} onChange={setSugarView} />}
        <PeriodStepper {...dates} shown={view?.filter} />
        {/* The tags' pill may be scrolled out of sight. */}
        {tags && (
          <ThemedText size="detail" colour="link" className="text-center">
            {describeFilter({ tags }).join()}
          </ThemedText>
        )}
        {showsLogbook ? (
          <Logbook range={dates.range} tags={tags} />
        ) : (
          <Loaded query={query}>
            {() => view && <KeptTrend view={view} onGoTo={dates.onGoTo} />}
          </Loaded>
        )}
      </Panel>
      {view && <KeptFindings view={view} />}
    </>
  );
}
