import { useState, type ReactElement } from 'react';

import { ChoiceGroup } from '@/shared/ui/Choice';
import { sameData } from '@/shared/utils/canonicalJson';

import { inUnits } from '../../domain/checkDraft';
import type { ReadingDraft } from '../../domain/draft';
import { KINDS } from '../../domain/kinds';
import { withOtherUnit } from '../../domain/scale';
import { mainScale, typedInOf } from '../../domain/wording';
import type { PartProps } from './partProps';

type Shown = Pick<ReadingDraft, 'units' | 'numbers'>;

/** The unit of a laboratory result. A tap on the other one converts what is there. */
export function LabUnitChoice({ draft, change, stored }: PartProps): ReactElement | null {
  const {
    label,
    fields: [{ unitSetting }],
    extras,
  } = KINDS[draft.type];
  const [converted, setConverted] = useState<{ from: Shown; to: Shown }>();
  if (!unitSetting || !extras?.includes('typedIn')) return null;

  const shown: Shown = { units: draft.units, numbers: draft.numbers };
  const other = withOtherUnit(draft.units, unitSetting);
  const inOrder = typedInOf(draft.type, other) ? [draft.units, other] : [other, draft.units];

  function convert(): void {
    // Converting back would round a second time, and 47 could return as 48.
    const to =
      converted && sameData(converted.to, shown) ? converted.from : inUnits(draft, other, stored);
    setConverted({ from: shown, to });
    change(to);
  }
  return (
    <ChoiceGroup
      label={`${label} unit`}
      options={inOrder.map((value) => ({ value, label: mainScale(draft.type, value).unit }))}
      value={draft.units}
      onChange={(units) => units === other && convert()}
    />
  );
}
