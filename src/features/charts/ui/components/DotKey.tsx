import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { categoryOf } from '@/features/readings/domain/assess';
import { CATEGORIES, type Category } from '@/features/readings/domain/category';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { ChartPoint } from '../../domain/series';
import type { ChartTargets } from '../../domain/targetsInUse';
import { isAnnotated } from './PlotDot';

function Entry({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      {children}
      <ThemedText size="caption" colour="soft" className="shrink">
        {label}
      </ThemedText>
    </View>
  );
}

/** Names each colour and target that the plot uses. */
export function DotKey({
  points,
  targets: { bands, captions },
}: {
  points: readonly ChartPoint[];
  targets: ChartTargets;
}): ReactElement {
  const palette = usePalette();
  const { targets } = useOpenProfile();
  const used = new Set(points.map(({ reading }) => categoryOf(reading, targets)));
  const shown = (Object.keys(CATEGORIES) as Category[])
    .filter((category) => used.has(category))
    .map((category) => CATEGORIES[category]);
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {[...new Set(shown.map(({ tone }) => tone))].map((tone) => (
        <Entry
          key={tone}
          label={shown.flatMap((each) => (each.tone === tone ? each.label : [])).join(' or ')}
        >
          <View
            className="h-2 w-2 rounded-full"
            style={{ backgroundColor: palette[`${tone}-mark`] }}
          />
        </Entry>
      ))}
      {points.some(isAnnotated) && (
        <Entry label="Note or tag">
          <View className="rounded-full border border-soft p-0.5">
            <View className="h-1.5 w-1.5 rounded-full bg-soft" />
          </View>
        </Entry>
      )}
      {captions.map((caption) => (
        <Entry key={caption} label={caption}>
          {bands.length > 0 ? (
            <View className="h-3 w-3 border-y border-outline bg-tint" />
          ) : (
            <View className="w-3 flex-row gap-0.5">
              <View className="h-px grow bg-outline" />
              <View className="h-px grow bg-outline" />
            </View>
          )}
        </Entry>
      ))}
    </View>
  );
}
