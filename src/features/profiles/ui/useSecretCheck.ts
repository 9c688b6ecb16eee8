import { useState, useSyncExternalStore } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { Refusal } from '@/shared/utils/errors';
import { countOf } from '@/shared/utils/numbers';

import type { ProfileIdentity } from '../application/access';
import { tryFingerprint, trySecret, type SecretKind } from '../application/unlock';
import { MAX_WRONG_TRIES, pinFault, secondsToWait } from '../domain/lock';
import { useLockStatus } from './useLocks';

export interface SecretCheck {
  typed: string;
  setTyped: (typed: string) => void;
  submit: () => void;
  /** Present when the profile opens with a fingerprint. */
  askFingerprint?: () => void;
  error: string | undefined;
  secondsLeft: number;
  /** The PIN that this phone knew no longer opens the profile. */
  replaced: boolean;
}

const WRONG = { pin: 'Wrong PIN', recovery: 'Wrong recovery code' };

function onTick(notify: () => void): () => void {
  const timer = setInterval(notify, 250);
  return () => clearInterval(timer);
}

/** The state behind every screen that takes a PIN or a recovery code. */
export function useSecretCheck(
  profile: ProfileIdentity,
  kind: SecretKind,
  onRight: () => void,
): SecretCheck {
  const [typed, setTyped] = useState('');
  const status = useLockStatus(profile);
  const secondsLeft = useSyncExternalStore(onTick, () =>
    status.data ? secondsToWait(status.data, Date.now()) : 0,
  );

  const attempt = useAction(async () => {
    const fault = kind === 'pin' && pinFault(typed);
    if (fault) throw new Refusal(fault);
    if (kind === 'pin') setTyped('');
    const right = await trySecret(profile, kind, typed);
    const wrongTries = (await status.refetch()).data?.wrongTries;
    if (right) {
      setTyped('');
      onRight();
    } else if (wrongTries) {
      const left = countOf(MAX_WRONG_TRIES - wrongTries, 'try', 'tries');
      throw new Refusal(`${WRONG[kind]}. ${left} left.`);
    }
  });
  const fingerprint = useAction(async () => {
    if (await tryFingerprint(profile)) onRight();
  });

  return {
    typed,
    setTyped,
    submit: () => void attempt.run(),
    askFingerprint: status.data?.fingerprint === 'on' ? fingerprint.run : undefined,
    error: secondsLeft > 0 ? 'Too many wrong tries' : (attempt.problem ?? fingerprint.problem),
    secondsLeft,
    replaced: status.data?.replaced ?? false,
  };
}
