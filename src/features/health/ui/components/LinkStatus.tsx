import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { nameMoment } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import { importAndSend } from '../../application/importAndSend';
import type { HealthBridge } from '../../application/healthBridge';
import type { HealthLink } from '../../domain/healthLink';

export function LinkStatus({
  bridge,
  link,
}: {
  bridge: HealthBridge;
  link: HealthLink;
}): ReactElement {
  const db = useDb();
  const update = useAction(async () => {
    const count = await importAndSend(db, bridge);
    if (count === undefined) return;
    showMessage(
      count > 0
        ? `${countOf(count, 'reading')} imported`
        : `Nothing new. If you expected something, check this app’s permissions in ${bridge.permissionsPlace}.`,
    );
  });
  const unsent = link.unsent.filter(({ type }) => link.on[type]).length;
  return (
    <Panel title="Updates">
      <InsetRow
        icon="refresh-cw"
        title={
          link.lastImportAt ? `Last update: ${nameMoment(link.lastImportAt)}` : 'Not updated yet'
        }
        subtitle="The health link updates whenever you open the app."
      />
      {unsent > 0 && (
        <Notice
          tone="yellow"
          text={`${countOf(unsent, 'change')} could not be sent to ${bridge.name} yet. Your logbook has everything, and the app will try again.`}
        />
      )}
      {link.unsuitable.length > 0 && (
        <Notice
          tone="grey"
          text={`${bridge.name} did not accept ${countOf(link.unsuitable.length, 'reading')} from your logbook. It cannot store some values, such as HI, LO or a very high pressure.`}
        />
      )}
      <Problem text={update.problem ?? link.problem} />
      <ActionButton
        compact
        look="quiet"
        label="Update now"
        busy={update.busy}
        onPress={update.run}
      />
    </Panel>
  );
}
