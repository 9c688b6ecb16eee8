import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { FormPage } from '@/shared/ui/FormPage';
import { ThemedText } from '@/shared/ui/ThemedText';

import { admit } from '../../application/access';
import type { Profile } from '../../domain/profile';
import { AppName } from '../components/AppName';
import { Avatar } from '../components/Avatar';
import { CheckButtons, PinCheckPad } from '../components/PinCheck';
import { useSecretCheck } from '../useSecretCheck';
import { useShortScreen } from '../useShortScreen';

interface Props {
  profile: Profile;
  onForgot: () => void;
  onSwitch: () => void;
}

export function LockScreen({ profile, onForgot, onSwitch }: Props): ReactElement {
  const check = useSecretCheck(profile, 'pin', () => admit(profile));
  const short = useShortScreen();
  return (
    <FormPage title={<AppName />} footer={<CheckButtons check={check} offersFingerprint />}>
      <View className="items-center gap-1">
        {!short && <Avatar name={profile.name} />}
        <ThemedText
          role="heading"
          aria-level={2}
          size="title"
          weight="strong"
          className="max-w-full text-center"
        >
          Enter {profile.name}’s PIN
        </ThemedText>
      </View>
      <PinCheckPad check={check} />
      <View className="flex-row flex-wrap justify-around gap-x-3">
        <ActionButton look="link" compact label="Forgot PIN" onPress={onForgot} />
        <ActionButton look="link" compact label="Switch profile" onPress={onSwitch} />
      </View>
    </FormPage>
  );
}
