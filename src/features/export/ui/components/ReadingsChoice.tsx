import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/features/profiles/domain/profile';
import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { describeDates } from '@/features/readings/domain/filterWords';
import { formatWithUnit, SUGAR_SCALES } from '@/features/readings/domain/scale';
import { DateRangeChoice } from '@/features/readings/ui/filter/DateRangeChoice';
import { ContextsChoice, TypesChoice } from '@/features/readings/ui/filter/ManyChoice';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { countOf } from '@/shared/utils/numbers';

import type { Extent } from '../../application/loadExtent';

interface Props {
  profile: Profile;
  filter: ReadingFilter;
  onChange: (filter: ReadingFilter) => void;
  /** What the choices come to. */
  children: ReactElement;
}

export function ReadingsChoice({ profile, filter, onChange, children }: Props): ReactElement {
  const change = (part: ReadingFilter): void => onChange({ ...filter, ...part });
  return (
    <Panel title="Which readings">
      <View role="group" aria-label="Filters" className="flex-row flex-wrap gap-2 pb-1">
        <DateRangeChoice value={filter} onChange={change} />
        <TypesChoice value={filter.types} onChange={(types) => change({ types })} />
        <ContextsChoice value={filter.contexts} onChange={(contexts) => change({ contexts })} />
        <OpenProfileContext value={profile}>
          <TagFilterChoice value={filter.tags} onChange={(tags) => change({ tags })} />
        </OpenProfileContext>
      </View>
      {children}
    </Panel>
  );
}

export function ExtentRow({
  profile,
  filter,
  extent: { count, averageSugar },
}: Pick<Props, 'profile' | 'filter'> & { extent: Extent }): ReactElement {
  if (count === 0) {
    return (
      <Notice
        tone="yellow"
        text="No readings match, so there is nothing to export. Try other dates or fewer filters."
      />
    );
  }
  const average =
    averageSugar !== undefined &&
    `Average ${formatWithUnit(averageSugar, SUGAR_SCALES[profile.unitGlucose])}`;
  return (
    <InsetRow
      icon="list"
      title={countOf(count, 'reading')}
      subtitle={[describeDates(filter), average].filter(Boolean).join(' · ')}
    />
  );
}
