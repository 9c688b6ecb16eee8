import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { KINDS } from '@/features/readings/domain/kinds';
import { READING_TYPES, type ReadingType } from '@/features/readings/domain/reading';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ChoiceGroup } from '@/shared/ui/Choice';
import { Icon } from '@/shared/ui/Icon';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

const OPTIONS = READING_TYPES.map((value) => ({ value, label: KINDS[value].label }));

/** The page's title, which also chooses the type. */
export function TypeTitle({
  type,
  onChange,
}: {
  type: ReadingType;
  onChange: (type: ReadingType) => void;
}): ReactElement {
  const [open, setOpen] = useState(false);
  const { label } = KINDS[type];
  return (
    <>
      <View role="heading" aria-level={1}>
        <Touchable
          aria-label={`${label}. Change type`}
          onPress={() => setOpen(true)}
          className="min-h-12 flex-row items-center gap-1"
        >
          <ThemedText size="title" weight="strong" colour="header-ink" className="shrink">
            {label}
          </ThemedText>
          <Icon name="chevron-down" colour="header-ink" />
        </Touchable>
      </View>
      {open && (
        <BottomSheet title="Show a chart of" onClose={() => setOpen(false)}>
          <ChoiceGroup
            label="Type"
            options={OPTIONS}
            value={type}
            onChange={(next) => {
              setOpen(false);
              onChange(next);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
