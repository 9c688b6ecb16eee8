import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/ui/Badge';
import { ThemedText } from '@/shared/ui/ThemedText';
import type { Tone } from '@/shared/utils/tone';

import { describeCarbs, describeGi, type Food } from '../../domain/food';

const GI_TONES: Record<Food['giBand'], Tone> = { low: 'green', medium: 'yellow', high: 'orange' };

export function FoodCard({ food }: { food: Food }): ReactElement {
  return (
    <View accessible className="mx-5 mb-2 gap-1 rounded-card bg-card p-4 shadow-low">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <ThemedText weight="strong" className="shrink">
          {food.name}
        </ThemedText>
        <Badge label={describeGi(food)} tone={GI_TONES[food.giBand]} />
      </View>
      <ThemedText size="detail">
        {food.portion} · {describeCarbs(food)}
      </ThemedText>
      <ThemedText size="detail" colour="soft">
        {food.region} · {food.otherNames.join(', ')}
      </ThemedText>
    </View>
  );
}
