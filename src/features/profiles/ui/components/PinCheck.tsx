import type { ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';

import type { SecretCheck } from '../useSecretCheck';
import { PinPad } from './PinPad';

export function PinCheckPad({ check }: { check: SecretCheck }): ReactElement {
  return (
    <PinPad
      pin={check.typed}
      onChange={check.setTyped}
      onSubmit={check.submit}
      error={check.error}
      disabled={check.secondsLeft > 0}
    />
  );
}

interface Props {
  check: SecretCheck;
  offersFingerprint?: boolean;
}

/** Continue, which counts down during the wait. */
export function CheckButtons({ check, offersFingerprint }: Props): ReactElement {
  const { secondsLeft, submit, askFingerprint } = check;
  if (secondsLeft > 0) {
    return (
      <ActionButton
        look="quiet"
        icon="clock"
        disabled
        label={`Try again in ${secondsLeft} s`}
        onPress={submit}
      />
    );
  }
  return (
    <>
      <ActionButton label="Continue" onPress={submit} />
      {offersFingerprint && askFingerprint && (
        <ActionButton look="quiet" icon="unlock" label="Use fingerprint" onPress={askFingerprint} />
      )}
    </>
  );
}
