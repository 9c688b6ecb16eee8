import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { optionsOf } from '@/shared/ui/Choice';

import { DOSE_ACTIONS, type DoseAction } from '../../domain/reminder';

interface Props {
  onPress: (action: DoseAction) => void;
  offers?: (action: DoseAction) => boolean;
}

/** Taken, Skipped and Snooze, side by side where they fit. */
export function DoseButtons({ onPress, offers = () => true }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {optionsOf(DOSE_ACTIONS)
        .filter(({ value }) => offers(value))
        .map(({ value, label }) => (
          <View key={value} className="max-w-full grow">
            <ActionButton
              compact
              look={value === 'taken' ? 'main' : 'quiet'}
              label={label}
              onPress={() => onPress(value)}
            />
          </View>
        ))}
    </View>
  );
}
