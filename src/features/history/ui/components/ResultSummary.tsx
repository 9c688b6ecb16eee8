import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeFilter } from '@/features/readings/domain/filterWords';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { Results } from '../useResults';

interface Props {
  results: Pick<Results, 'filter' | 'count'>;
  onClear: () => void;
}

/** What the list is narrowed to, and how many readings that leaves. */
export function ResultSummary({ results: { filter, count }, onClear }: Props): ReactElement | null {
  const parts = describeFilter(filter);
  const found = count === undefined ? undefined : countOf(count, 'reading');
  useAnnouncement(parts.length > 0 ? found : undefined);
  if (parts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View role="status" className="shrink grow basis-[10rem]">
        <ThemedText weight="strong">{found ?? 'Counting…'}</ThemedText>
        <ThemedText size="detail" colour="soft">
          {parts.join(' · ')}
        </ThemedText>
      </View>
      <ActionButton look="link" compact label="Clear filters" onPress={onClear} />
    </View>
  );
}
