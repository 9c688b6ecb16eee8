import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/shared/ui/Choice';
import { confirm } from '@/shared/ui/confirm';

import { hasValue, NO_VALUE } from '../../domain/draft';
import { KINDS, TYPE_OPTIONS } from '../../domain/kinds';
import type { ReadingType } from '../../domain/reading';
import type { FieldProps } from './useReadingForm';

/** Save stores one type, so a value typed for another is given up only by choice. */
export function TypeChoice({ draft, change }: FieldProps): ReactElement {
  const mayDiscard = (): Promise<boolean> =>
    confirm({
      title: `${KINDS[draft.type].label} is not saved yet`,
      message: 'To log both, keep editing and save this reading first.',
      action: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    });
  async function choose(type: ReadingType): Promise<void> {
    if (type === draft.type || (hasValue(draft) && !(await mayDiscard()))) return;
    change({ type, ...NO_VALUE });
  }
  return (
    <ChoiceGroup
      scrolls
      label="Type of reading"
      options={TYPE_OPTIONS}
      value={draft.type}
      onChange={choose}
    />
  );
}
