import type { ReactElement } from 'react';

import { BottomSheet } from '@/shared/ui/BottomSheet';

import { usePinRequest, type PinRequest } from '../../application/access';
import { useSecretCheck } from '../useSecretCheck';
import { CheckButtons, PinCheckPad } from './PinCheck';

function PinSheet({ profile, allowsFingerprint, answer }: PinRequest): ReactElement {
  const check = useSecretCheck(profile, 'pin', () => answer(true));
  return (
    <BottomSheet
      title={`Enter ${profile.name}’s PIN`}
      onClose={() => answer(false)}
      footer={<CheckButtons check={check} offersFingerprint={allowsFingerprint} />}
    >
      <PinCheckPad check={check} />
    </BottomSheet>
  );
}

/** Shows what `requestAccess` and `confirmPin` ask. */
export function PinRequestHost(): ReactElement | null {
  const { request } = usePinRequest();
  return request ? <PinSheet key={request.profile.id} {...request} /> : null;
}
