import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { SecretCheck } from '../useSecretCheck';
import { PinPad } from './PinPad';

export function PinCheckPad({ check }: { check: SecretCheck }): ReactElement {
  return (
    <PinPad
      pin={check.typed}
      onChange={check.setTyped}
      onSubmit={check.submit}
      error={check.error}
      note={check.replaced ? 'Use the PIN that was set on another phone' : undefined}
      disabled={check.secondsLeft > 0}
    />
  );
}

interface Props {
  check: SecretCheck;
  offersFingerprint?: boolean;
}

/** Continue, or the countdown that takes its place during the wait. */
export function CheckButtons({ check, offersFingerprint }: Props): ReactElement {
  const { secondsLeft, submit, askFingerprint } = check;
  if (secondsLeft > 0) {
    return (
      <View
        role="timer"
        className="min-h-14 justify-center rounded-button bg-yellow-fill px-5 py-2"
      >
        <ThemedText weight="strong" colour="yellow-ink" className="text-center">
          Try again in {countOf(secondsLeft, 'second')}
        </ThemedText>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {offersFingerprint && askFingerprint && (
        <View className="max-w-full grow">
          <ActionButton look="quiet" label="Use fingerprint" onPress={askFingerprint} />
        </View>
      )}
      <View className="max-w-full grow">
        <ActionButton label="Continue" onPress={submit} />
      </View>
    </View>
  );
}
