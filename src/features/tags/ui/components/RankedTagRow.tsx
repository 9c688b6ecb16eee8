import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Standing } from '@/features/readings/domain/category';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import type { RowDrawing } from '../../domain/rankingAxis';
import type { SpreadWords } from '../../domain/rankingWords';

const DOTS: Record<Standing, string> = {
  within: 'bg-green-mark',
  above: 'bg-yellow-mark',
  below: 'bg-blue-mark',
};

const between = (from: number, to: number): ViewStyle => ({
  left: `${100 * from}%`,
  width: `${100 * (to - from)}%`,
});

function Bar({ band, line, dot, standing }: RowDrawing): ReactElement {
  const isMark = band[0] === band[1];
  return (
    <View aria-hidden className="mx-1.5 h-5 shrink grow justify-center basis-[8rem]">
      <View
        className={`absolute h-5 ${isMark ? 'border-l border-outline' : 'bg-tint'}`}
        style={between(...band)}
      />
      <View className="absolute h-0.5 rounded-full bg-outline" style={between(...line)} />
      {dot !== undefined && (
        <View
          className={`absolute -ml-1.5 h-3 w-3 rounded-full ${standing ? DOTS[standing] : 'bg-link'}`}
          style={{ left: `${100 * dot}%` }}
        />
      )}
    </View>
  );
}

interface Props {
  name: string;
  words: SpreadWords;
  drawing: RowDrawing;
  /** Room for the longest range, so that every row's bar is on one scale. */
  rangeWidth: string;
  onPress: () => void;
}

export function RankedTagRow({ name, words, drawing, rangeWidth, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-12 gap-1 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ThemedText className="min-w-0 max-w-full shrink grow">{name}</ThemedText>
        <View className="max-w-full grow flex-row items-center justify-end gap-x-2">
          <ThemedText size="caption" colour="soft" className="shrink text-right">
            {words.standing}
          </ThemedText>
          <ThemedText weight="strong" aria-label={`average ${words.averageWithUnit}`}>
            {words.average}
          </ThemedText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <Bar {...drawing} />
        <ThemedText size="caption" colour="soft" className={`max-w-full text-right ${rangeWidth}`}>
          {words.range}
        </ThemedText>
      </View>
      {words.leftOut && (
        <ThemedText size="caption" colour="soft">
          {words.leftOut}
        </ThemedText>
      )}
    </Touchable>
  );
}
