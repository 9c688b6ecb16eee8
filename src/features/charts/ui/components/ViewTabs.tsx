import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

interface Props {
  /** "Logbook" or "Diary". */
  sheetLabel: string;
  showsSheet: boolean;
  onChange: (showsSheet: boolean) => void;
}

/** The top edge of the card, for a type that has a table of days beside its chart. */
export function ViewTabs({ sheetLabel, showsSheet, onChange }: Props): ReactElement {
  const options = [
    { label: 'Chart', value: false },
    { label: sheetLabel, value: true },
  ];
  return (
    <View role="radiogroup" aria-label="View" className="-mt-4 flex-row flex-wrap">
      {options.map((option) => {
        const picked = option.value === showsSheet;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={picked}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={`min-h-12 grow items-center justify-center border-b-2 basis-[6rem] ${picked ? 'border-link' : 'border-line'}`}
          >
            <ThemedText
              size="detail"
              weight={picked ? 'strong' : 'regular'}
              colour={picked ? 'link' : 'soft'}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}
