import type { ReactElement } from 'react';
import { View } from 'react-native';

import { optionsOf } from '@/shared/ui/Choice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

const SUGAR_VIEWS = { chart: 'Chart', logbook: 'Logbook' };
export type SugarView = keyof typeof SUGAR_VIEWS;

interface Props {
  value: SugarView;
  onChange: (value: SugarView) => void;
}

/** The top edge of the sugar card. */
export function ViewTabs({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="View" className="-mt-4 mb-1 flex-row flex-wrap">
      {optionsOf(SUGAR_VIEWS).map((option) => {
        const picked = option.value === value;
        return (
          <Touchable
            key={option.value}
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
