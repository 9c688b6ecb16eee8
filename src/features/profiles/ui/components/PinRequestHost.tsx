import type { ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { ThemedText } from '@/shared/ui/ThemedText';

import { usePinRequest, type PinRequest } from '../../application/access';
import { useSecretCheck } from '../useSecretCheck';
import { CheckButtons, PinCheckPad } from './PinCheck';

function PinSheet({ profile, opensWith, hint, answer }: PinRequest): ReactElement {
  const check = useSecretCheck(profile, 'pin', () => answer(true));
  return (
    <BottomSheet
      title={`Enter ${profile.name}’s PIN`}
      onClose={() => answer(false)}
      footer={<CheckButtons check={check} offersFingerprint={opensWith === 'pinOrFingerprint'} />}
    >
      {hint && <ThemedText colour="soft">{hint}</ThemedText>}
      <PinCheckPad check={check} />
    </BottomSheet>
  );
}

function NoPinSheet({ profile: { name }, answer }: PinRequest): ReactElement {
  const close = (): void => answer(false);
  return (
    <BottomSheet
      title={`${name}’s logbook is locked`}
      onClose={close}
      footer={<ActionButton label="Got it" onPress={close} />}
    >
      <ThemedText colour="soft">
        It has no PIN on this phone yet. {name} can switch to it and choose one.
      </ThemedText>
    </BottomSheet>
  );
}

/** Shows what `requestAccess` and `confirmPin` ask. */
export function PinRequestHost(): ReactElement | null {
  const { request } = usePinRequest();
  if (!request) return null;
  const Sheet = request.opensWith === 'nothing' ? NoPinSheet : PinSheet;
  return <Sheet key={request.profile.id + request.hint} {...request} />;
}
