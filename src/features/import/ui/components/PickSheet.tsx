import type { ReactElement } from 'react';

import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ChoiceGroup, type Option } from '@/shared/ui/Choice';
import { ThemedText } from '@/shared/ui/ThemedText';

interface Props<Value> {
  title: string;
  hint: string;
  options: readonly Option<Value>[];
  value: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
}

/** One question, which closes when it is answered. */
export function PickSheet<Value>({
  title,
  hint,
  onPick,
  onClose,
  ...group
}: Props<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ThemedText size="detail" colour="soft">
        {hint}
      </ThemedText>
      <ChoiceGroup
        {...group}
        label={title}
        onChange={(value) => {
          onPick(value);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
