import type { ReactElement } from 'react';

import { rescueLogbook } from '@/features/records/infrastructure/logbook';
import { useAction } from '@/shared/hooks/useAction';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { hideMessage } from '@/shared/ui/snackbar';

interface Props {
  onRescued: () => void;
  onRetry: () => void;
}

export function DamagePage({ onRescued, onRetry }: Props): ReactElement {
  // The failure that found the damage may still be on screen, and no longer holds afterwards.
  const save = useAction(() => rescueLogbook().finally(hideMessage).then(onRescued));
  return (
    <Page title="The logbook is damaged">
      <Notice tone="red" text="Part of the file that holds your logbook can no longer be read." />
      <Panel title="What the app can do">
        <InsetRow
          icon="save"
          title="Save the rest"
          subtitle="All that can still be read goes into a new file. A large logbook can take a few minutes."
        />
        <InsetRow
          icon="archive"
          title="Keep the damaged file"
          subtitle="It stays on this phone, and PINs stay as they are."
        />
        <InsetRow
          icon="download"
          title="Bring back what is missing"
          subtitle="Afterwards you can restore a backup."
        />
      </Panel>
      <Problem text={save.problem} />
      <ActionButton label="Save what can be read" busy={save.busy} onPress={save.run} />
      <ActionButton look="link" label="Try again" disabled={save.busy} onPress={onRetry} />
    </Page>
  );
}
