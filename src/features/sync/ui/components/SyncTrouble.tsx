import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';
import { showFailure } from '@/shared/ui/snackbar';

import { dismissTrouble } from '../../application/trouble';

const WORDS = {
  failing: 'Sync is not working. Your logbook is safe on this phone.',
  signedOut: 'Sync has stopped because this phone was signed out. Your logbook is safe here.',
};

export function SyncTrouble({ trouble }: { trouble: keyof typeof WORDS }): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  return (
    <Notice tone="yellow" icon="cloud-off" text={WORDS[trouble]}>
      <View className="flex-row flex-wrap justify-end gap-2">
        <ActionButton
          compact
          look="link"
          label="Not now"
          spokenLabel="Not now, hide the sync notice"
          onPress={() => dismissTrouble(db).catch(showFailure)}
        />
        <ActionButton compact label="Check sync" onPress={() => navigation.navigate('Sync')} />
      </View>
    </Notice>
  );
}
