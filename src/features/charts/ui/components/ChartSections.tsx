import { memo, type ComponentProps, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import { CONTEXTS, type ReadingType, type SugarContext } from '@/features/readings/domain/reading';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';

import { loadChartView } from '../../application/loadChartView';
import { Findings } from './Findings';
import { PeriodStepper } from './PeriodStepper';
import { Trend } from './Trend';

// The last view stays while the next one loads; drawing it again would only delay the query.
const KeptTrend = memo(Trend);
const KeptFindings = memo(Findings);

interface Props {
  type: ReadingType;
  dates: ComponentProps<typeof PeriodStepper>;
  tags?: TagFilter;
  context?: SugarContext;
  onContextChange: (context: SugarContext | undefined) => void;
}

export function ChartSections({
  type,
  dates,
  tags,
  context,
  onContextChange,
}: Props): ReactElement {
  const request = {
    type,
    period: dates.period,
    filter: { ...dates.range, tags, contexts: context && [context] },
  };
  const query = useProfileQuery(['chart', request], (db, profile) =>
    loadChartView(db, profile, request),
  );
  const view = query.error ? undefined : query.data;
  const contexts = optionsOf(CONTEXTS).filter(
    ({ value }) => value === context || view?.sugar?.contextsInUse.includes(value),
  );
  return (
    <>
      {contexts.length > 0 && (
        <ChoiceGroup
          scrolls
          label="Context"
          options={[{ value: undefined, label: 'All' }, ...contexts]}
          value={context}
          onChange={onContextChange}
        />
      )}
      <Panel>
        <PeriodStepper {...dates} shown={view?.filter} />
        <Loaded query={query}>
          {(loaded) => <KeptTrend view={loaded} onGoTo={dates.onGoTo} />}
        </Loaded>
      </Panel>
      {view && <KeptFindings view={view} />}
    </>
  );
}
