import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { describeDates } from '@/features/readings/domain/filterWords';
import { formatWithUnit, SUGAR_SCALES } from '@/features/readings/domain/scale';
import { ContextsChoice, TypesChoice } from '@/features/readings/ui/filter/ManyChoice';
import { PeriodPill } from '@/features/readings/ui/filter/PeriodChoice';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { countOf } from '@/shared/utils/numbers';

import type { Extent } from '../../application/loadExtent';
import { sheetOf, type ExportChoices } from '../../domain/exportChoices';

interface Props {
  choices: ExportChoices;
  onChange: (changes: Partial<ExportChoices>) => void;
  /** What the choices come to. */
  children: ReactElement;
}

export function ReadingsChoice({ choices, onChange, children }: Props): ReactElement {
  return (
    <Panel title="Which readings">
      <View role="group" aria-label="Filters" className="flex-row flex-wrap gap-2 pb-1">
        <PeriodPill value={choices.period} onChange={(period) => onChange({ period })} />
        {!sheetOf(choices) && (
          <>
            <TypesChoice value={choices.types} onChange={(types) => onChange({ types })} />
            <ContextsChoice
              value={choices.contexts}
              onChange={(contexts) => onChange({ contexts })}
            />
          </>
        )}
        <TagFilterChoice value={choices.tags} onChange={(tags) => onChange({ tags })} />
      </View>
      {children}
    </Panel>
  );
}

export function ExtentRow({
  filter,
  count,
  averageSugar,
}: Extent & { filter: ReadingFilter }): ReactElement {
  const { unitGlucose } = useOpenProfile();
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
    `Average ${formatWithUnit(averageSugar, SUGAR_SCALES[unitGlucose])}`;
  return (
    <InsetRow
      icon="list"
      title={countOf(count, 'reading')}
      subtitle={[describeDates(filter), average].filter(Boolean).join(' · ')}
    />
  );
}
