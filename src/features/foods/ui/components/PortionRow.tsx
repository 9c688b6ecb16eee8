import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsetRow } from '@/shared/ui/InsetRow';
import { RoundButton } from '@/shared/ui/RoundButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import { describeCarbs, MAX_PORTIONS, withoutPortion, type Serving } from '../../domain/food';

export interface MealEditing {
  foodIds: readonly string[];
  onChange: (foodIds: string[]) => void;
}

/** A food with the buttons that add and remove a portion of it. */
export function PortionRow({
  id,
  food,
  portions,
  foodIds,
  onChange,
}: Serving & MealEditing): ReactElement {
  const name = food?.name ?? id;
  return (
    <InsetRow
      title={name}
      subtitle={
        food
          ? `${food.portion} · ${describeCarbs(food)}`
          : 'Not in the food list, so its carbs are not added'
      }
      trailing={
        <View className="flex-row items-center">
          {portions > 0 && (
            <>
              <RoundButton
                on="card"
                icon="minus-circle"
                label={`Remove a portion of ${name}`}
                onPress={() => onChange(withoutPortion(foodIds, id))}
              />
              <View
                accessible
                role="status"
                aria-label={`${name}: ${countOf(portions, 'portion')}`}
              >
                <ThemedText weight="strong">{portions}</ThemedText>
              </View>
            </>
          )}
          <RoundButton
            on="card"
            icon="plus-circle"
            label={`Add a portion of ${name}`}
            disabled={foodIds.length >= MAX_PORTIONS}
            onPress={() => onChange([...foodIds, id])}
          />
        </View>
      }
    />
  );
}
