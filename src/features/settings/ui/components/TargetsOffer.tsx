import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Panel } from '@/shared/ui/Panel';
import { showFailure } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { closeTargetsOffer } from '../../application/targetsOffer';

export function TargetsOffer(): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  const { id } = useOpenProfile();

  const close = (): void => void closeTargetsOffer(db, id).catch(showFailure);
  function accept(): void {
    close();
    navigation.navigate('Targets');
  }
  return (
    <Panel title="Did your clinic give you sugar targets?">
      <ThemedText size="detail" colour="soft">
        Enter them, and every colour and chart will follow them.
      </ThemedText>
      <View className="flex-row flex-wrap gap-3">
        <ActionButton compact label="Enter targets" onPress={accept} />
        <ActionButton compact look="link" label="Not now" onPress={close} />
      </View>
    </Panel>
  );
}
