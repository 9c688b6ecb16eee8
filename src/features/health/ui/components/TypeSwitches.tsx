import { Fragment, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showFailure } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { importAndSend } from '../../application/importAndSend';
import type { HealthBridge } from '../../application/healthBridge';
import { switchOff, switchOn } from '../../application/switchType';
import {
  HEALTH_TYPES,
  HISTORY_DAYS,
  typesOn,
  type HealthLink,
  type HealthType,
} from '../../domain/healthLink';

const HINTS: Partial<Record<HealthType, string>> = {
  heartRate: 'One reading an hour',
  steps: 'One total a day',
};

export function TypeSwitches({
  bridge,
  link,
}: {
  bridge: HealthBridge;
  link: HealthLink;
}): ReactElement {
  const db = useDb();
  const { id, name } = useOpenProfile();
  const confirmOwner = (): Promise<boolean> =>
    confirm({
      title: `Link ${name}’s logbook?`,
      message: `${bridge.name} holds one person’s data. Link it only if the data on this phone is ${name}’s. Readings sent there are not protected by your PIN.`,
      action: 'Link',
    });
  const change = useAction(async (type: HealthType, on: boolean) => {
    if (!on) return switchOff(db, id, type);
    if (typesOn(link).length === 0 && !(await confirmOwner())) return;
    await switchOn(db, bridge, id, type);
    // The first import can be long, and the other switches need not wait for it.
    importAndSend(db, bridge).catch(showFailure);
  });
  return (
    <Panel title={`Share with ${bridge.name}`}>
      <ThemedText size="detail" colour="soft">
        New readings that you type go to {bridge.name}. Other apps’ readings come into your logbook,
        starting with the last {HISTORY_DAYS} days.
      </ThemedText>
      <Problem text={change.problem} />
      {HEALTH_TYPES.map((type) => (
        <Fragment key={type}>
          <ToggleRow
            icon={KINDS[type].icon}
            title={KINDS[type].label}
            subtitle={HINTS[type]}
            on={Boolean(link.on[type])}
            disabled={change.busy}
            onChange={(on) => change.run(type, on)}
          />
          {link.refused.includes(type) && (
            <Notice
              tone="yellow"
              text={`${KINDS[type].label} is off because permission was not given. Allow reading and writing in ${bridge.permissionsPlace}, then turn it on again.`}
            />
          )}
        </Fragment>
      ))}
    </Panel>
  );
}
