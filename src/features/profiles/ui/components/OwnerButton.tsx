import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import { initialsOf } from '../../domain/profile';
import { useOpenProfile } from '../useOpenProfile';

/** Says whose logbook is open, and leads to the profile picker. */
export function OwnerButton(): ReactElement {
  const navigation = useNavigation();
  const { name } = useOpenProfile();
  return (
    <View className="min-h-12 min-w-12 items-center justify-center px-1">
      <Touchable
        aria-label={`${name}’s logbook. Switch profile`}
        onPress={() => navigation.navigate('Profiles')}
        className="absolute inset-0 rounded-full bg-header-disc"
      />
      <View aria-hidden className="pointer-events-none">
        <ThemedText size="detail" weight="strong" colour="header-ink">
          {initialsOf(name)}
        </ThemedText>
      </View>
    </View>
  );
}
