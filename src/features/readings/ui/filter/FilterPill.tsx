import { Children, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Choice, ChoiceStrip } from '@/shared/ui/Choice';

/** A line of pills that scrolls sideways to the edges of a page with the usual gutters. */
export function FilterBar({
  label = 'Filters',
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ChoiceStrip role="group" label={label}>
      {Children.toArray(children).filter(isValidElement)}
    </ChoiceStrip>
  );
}

/** "Fasting", or "Fasting +2": short enough for a pill. */
export const firstAndMore = ([first, ...more]: readonly string[]): string | undefined =>
  more.length > 0 ? `${first} +${more.length}` : first;

interface Props {
  /** What the pill chooses, such as "Types". It is also the sheet's title. */
  title: string;
  /** Shown while nothing is chosen. */
  unset: string;
  chosen: string | undefined;
  onClear: () => void;
  /** The sheet's content. Its choices apply at once. */
  children: ReactNode;
}

export function FilterPill({ title, unset, chosen, onClear, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow">
        <ActionButton look="quiet" label="Clear" disabled={!chosen} onPress={onClear} />
      </View>
      <View className="grow">
        <ActionButton label="Done" onPress={close} />
      </View>
    </View>
  );
  return (
    <>
      <Choice
        role="button"
        label={chosen ?? unset}
        spokenLabel={`${title}: ${chosen ?? unset}`}
        picked={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={title} onClose={close} footer={buttons}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}
