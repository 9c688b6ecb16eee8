import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/shared/ui/Choice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { formatDay } from '@/shared/utils/dateWords';

import type { Preview } from '../../application/previewImport';
import { DAY_ORDERS } from '../../domain/cells/dateCell';
import { FILE_UNITS } from '../../domain/cells/sugarCell';
import { cite } from '../../domain/outcome';
import type { Review } from '../useReview';

interface Props extends Pick<Review, 'choices' | 'change'> {
  preview: Preview;
  /** Those that the file cannot settle go at the top, and stay there once answered. */
  asked: boolean;
}

function DayOrderChoice({
  preview: { dayOrder },
  choices,
  change,
  asked,
}: Props): ReactElement | null {
  if (!dayOrder || asked === (dayOrder.settled !== undefined)) return null;
  const { options, example, days } = dayOrder;
  const value = choices.dayOrder ?? dayOrder.settled;
  const meanings = options
    .filter((order) => !value || order === value)
    .flatMap((order) => days[order] ?? [])
    .map((day) => formatDay(day, 'D MMMM YYYY'));
  const meaning = meanings.length > 0 ? meanings.join(' or ') : 'no real day';
  return (
    <Panel title={asked ? 'Does the day or the month come first?' : 'Dates in the file'}>
      <ThemedText size="detail" colour="soft">
        {`${cite(example)} ${value ? 'is read as' : 'could be'} ${meaning}.`}
      </ThemedText>
      <ChoiceGroup
        label="Order of dates"
        options={options.map((order) => ({ value: order, label: DAY_ORDERS[order] }))}
        value={value}
        onChange={(order) => change({ dayOrder: order })}
      />
    </Panel>
  );
}

function UnitChoice({ preview: { unit }, choices, change, asked }: Props): ReactElement | null {
  if (!unit || asked === (unit.settled !== undefined)) return null;
  return (
    <Panel title={asked ? 'Which unit are the values in?' : 'Unit in the file'}>
      {asked && (
        <ThemedText size="detail" colour="soft">
          The file does not say, and its values do not settle it. Look at the meter or app that they
          came from.
        </ThemedText>
      )}
      <ChoiceGroup
        label="Unit in the file"
        options={unit.options.map((value) => ({ value, label: FILE_UNITS[value] }))}
        value={choices.unit ?? unit.settled}
        onChange={(value) => change({ unit: value })}
      />
    </Panel>
  );
}

/** The order of dates and the unit, which hold for the whole file. */
export function ShapeChoices(props: Props): ReactElement {
  return (
    <>
      <DayOrderChoice {...props} />
      <UnitChoice {...props} />
    </>
  );
}
