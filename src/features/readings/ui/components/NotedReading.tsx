import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/shared/ui/ThemedText';

import type { LoggedReading } from '../../domain/reading';
import { ReadingRow } from './ReadingRow';

export function NoteAndTags({
  reading: { note, tags },
}: {
  reading: LoggedReading;
}): ReactElement | null {
  if (!note && tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pb-1">
      {note ? (
        <ThemedText size="detail" className="w-full">
          {note}
        </ThemedText>
      ) : null}
      {tags.map((tag) => (
        <View key={tag} className="max-w-full rounded-input bg-tint px-2.5 py-0.5">
          <ThemedText size="detail" colour="link">
            {tag}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

/** A dated reading with its whole note and its tags. A tap opens Edit. */
export function NotedReading({
  reading,
  onLeave,
  children,
}: {
  reading: LoggedReading;
  onLeave?: () => void;
  children?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ReadingRow
      reading={reading}
      showsDay
      onPress={() => {
        onLeave?.();
        navigation.navigate('EditReading', { id: reading.id });
      }}
    >
      <NoteAndTags reading={reading} />
      {children}
    </ReadingRow>
  );
}
