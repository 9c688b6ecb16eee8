import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import { LinkRow, ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';

import { confirmPin } from '../../application/access';
import { removePin, setFingerprint } from '../../application/changeLock';
import { pinIdsOf } from '../../domain/pinHash';
import { useLockStatus } from '../useLocks';
import { useOpenProfile } from '../useOpenProfile';

const ANY_FINGER = {
  title: 'Open with a fingerprint?',
  message:
    'Any fingerprint or face that unlocks this phone will open this profile, even if it is not yours. The phone’s passcode will not open it.',
  action: 'Turn on',
};

export function LockPanel({ onChoosePin }: { onChoosePin: () => void }): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const status = useLockStatus(profile);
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
      {pinIdsOf(profile).length > 1 && (
        <Notice
          tone="yellow"
          text="This profile had a different PIN on another phone, and now opens with each of them. Change the PIN to keep only one."
        />
      )}
      <Loaded query={status}>
        {(lock) =>
          lock ? (
            <>
              <LinkRow
                icon="lock"
                title="Change PIN"
                subtitle="You also get a new recovery code"
                onPress={choosePin}
              />
              {lock.fingerprint !== 'unavailable' && (
                <ToggleRow
                  icon="user-check"
                  title="Fingerprint"
                  subtitle="Any fingerprint or face that unlocks this phone"
                  on={lock.fingerprint === 'on'}
                  onChange={toggleFingerprint}
                />
              )}
              <LinkRow
                icon="unlock"
                title="Remove PIN"
                subtitle="Anyone can then open this logbook, on any of your phones"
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
