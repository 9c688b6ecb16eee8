import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';
import { showFailure } from '@/shared/ui/snackbar';
import { explainError } from '@/shared/utils/errors';

import { RadioError, type RadioFault } from '../../application/meterRadio';
import type { MeterWork } from '../useMeterWork';

const FAULTS: Record<RadioFault, string> = {
  off: 'Bluetooth is off. Turn it on in the phone’s settings, then try again.',
  refused:
    'The app is not allowed to use Bluetooth. Allow it in the phone’s settings, where it may be called Nearby devices or Location.',
  locationOff:
    'This phone finds Bluetooth devices only while Location is on. Turn it on, then try again. The app does not read where you are.',
  unsupported: 'This phone cannot connect to Bluetooth meters. You can still type your readings.',
  notFound:
    'The meter could not be reached. Switch it on, start its Bluetooth transfer and keep it near the phone.',
};

const ENDS: Partial<Record<NonNullable<MeterWork['end']>, string>> = {
  dropped: 'The connection dropped. The readings already received are saved.',
  declined:
    'The meter would not send its readings. If the phone asks to pair, enter the code shown on the meter.',
  stopped: 'The import was stopped. The readings already received are saved.',
  closed: 'The cuff ended the connection. If a reading is missing, try again.',
};

const NOTHING_FOUND =
  'No meter was found. Switch it on, start its Bluetooth pairing and keep it near the phone. Meters that work only with their maker’s app cannot be found.';

function messageOf({ error, found, end }: MeterWork): string | undefined {
  if (error) return error instanceof RadioError ? FAULTS[error.fault] : explainError(error);
  if (found) return found.length === 0 ? NOTHING_FOUND : undefined;
  return end && ENDS[end];
}

/** Says why a search or an import fell short, and what to do. */
export function WorkNotice({
  work,
  onRetry,
}: {
  work: MeterWork;
  onRetry: () => void;
}): ReactElement | null {
  const text = work.running ? undefined : messageOf(work);
  if (!text) return null;
  const fault = work.error instanceof RadioError ? work.error.fault : undefined;
  const expected = work.end === 'closed' || work.end === 'stopped';
  return (
    <Notice tone={expected ? 'grey' : 'yellow'} text={text}>
      {fault === 'refused' && (
        <ActionButton
          compact
          label="Open settings"
          onPress={() => Linking.openSettings().catch(showFailure)}
        />
      )}
      {fault !== 'unsupported' && (
        <ActionButton
          compact
          look={expected || fault === 'refused' ? 'link' : 'main'}
          label="Try again"
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
