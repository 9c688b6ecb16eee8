import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TagUse } from '@/features/readings/infrastructure/tagQueries';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ThemedText } from '@/shared/ui/ThemedText';

import { describeUse } from '../../domain/tagList';
import { DeleteTagSheet, MergeTagSheet, RenameTagSheet } from './EditTagSheets';
import { TagComparison } from './TagComparison';

const EDITS = [
  { label: 'Rename', look: 'quiet', Sheet: RenameTagSheet },
  { label: 'Merge', look: 'quiet', Sheet: MergeTagSheet },
  { label: 'Delete', look: 'danger', Sheet: DeleteTagSheet },
] as const;

interface Props {
  tag: TagUse;
  others: readonly TagUse[];
  onShowReadings: () => void;
  onClose: () => void;
}

/** One tag's page. */
export function TagSheet({ tag, others, onShowReadings, onClose }: Props): ReactElement {
  const today = useCurrentDay();
  const [edit, setEdit] = useState<(typeof EDITS)[number]>();
  if (edit) {
    return (
      <edit.Sheet tag={tag} others={others} onClose={() => setEdit(undefined)} onDone={onClose} />
    );
  }
  const offered = EDITS.filter(({ Sheet }) => Sheet !== MergeTagSheet || others.length > 0);
  return (
    <BottomSheet
      title={tag.name}
      onClose={onClose}
      footer={<ActionButton label="Show in History" onPress={onShowReadings} />}
    >
      <ThemedText size="detail" colour="soft">
        {describeUse(tag, today)}
      </ThemedText>
      <View className="flex-row flex-wrap gap-2">
        {offered.map((one) => (
          <View key={one.label} className="grow">
            <ActionButton compact label={one.label} look={one.look} onPress={() => setEdit(one)} />
          </View>
        ))}
      </View>
      <TagComparison tag={tag.name} />
    </BottomSheet>
  );
}
