import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import { LinkRow, ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';

import { confirmPin } from '../../application/access';
import { removePin, setFingerprint } from '../../application/changeLock';
import { useLockStatus } from '../useLocks';
import { useOpenProfile } from '../useOpenProfile';

const ANY_FINGER = {
  title: 'Open with a fingerprint?',
  message:
    'Any finger or face enrolled on this phone will open this profile, not only yours. The phone’s passcode will not.',
  action: 'Turn on',
};

export function LockPanel({ onChoosePin }: { onChoosePin: () => void }): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const status = useLockStatus(profile.id);
  const action = useAction((work: () => Promise<void>) => work());

  const choosePin = (): Promise<void> =>
    action.run(async () => {
      if (await confirmPin(profile)) onChoosePin();
    });
  const remove = (): Promise<void> =>
    action.run(async () => {
      if (await removePin(db, profile)) showMessage('PIN removed');
    });
  const toggleFingerprint = (on: boolean): Promise<void> =>
    action.run(async () => {
      if (!on || (await confirm(ANY_FINGER))) await setFingerprint(profile, on);
    });

  return (
    <Panel title="Lock">
      <Loaded query={status}>
        {(lock) =>
          lock ? (
            <>
              <LinkRow
                icon="lock"
                title="Change PIN"
                subtitle="With a new recovery code"
                onPress={choosePin}
              />
              {lock.fingerprint !== 'unavailable' && (
                <ToggleRow
                  icon="user-check"
                  title="Fingerprint"
                  subtitle="Any finger or face enrolled on this phone"
                  on={lock.fingerprint === 'on'}
                  onChange={toggleFingerprint}
                />
              )}
              <LinkRow
                icon="unlock"
                title="Remove PIN"
                subtitle="Anyone with this phone can then open it"
                onPress={remove}
              />
            </>
          ) : (
            <LinkRow
              icon="lock"
              title="Set a PIN"
              subtitle="Keep this logbook private on a shared phone"
              onPress={choosePin}
            />
          )
        }
      </Loaded>
      <Problem text={action.problem} />
    </Panel>
  );
}
