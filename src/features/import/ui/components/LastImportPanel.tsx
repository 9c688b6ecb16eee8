import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { useProgress } from '@/shared/ui/useProgress';
import { nameDayRange } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import type { FinishedImport } from '../../application/importMemory';
import { undoImport } from '../../application/importReadings';

interface Props {
  finished: FinishedImport;
  /** Straight after an import, Undo needs no second question. */
  justNow: boolean;
}

export function LastImportPanel({ finished, justNow }: Props): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  const progress = useProgress();
  const { count, fileName, days } = finished;
  const summary = `${countOf(count, 'reading')} imported`;
  useAnnouncement(justNow ? summary : undefined);

  const undo = useAction(async () => {
    const sure =
      justNow ||
      (await confirm({
        title: 'Undo this import?',
        message: `The readings that came from ${fileName} are removed, with any changes that you have made to them since.`,
        action: 'Remove readings',
        destructive: true,
      }));
    if (!sure) return;
    const removed = await undoImport(db, profile.id, finished, progress.begin('Removing readings'));
    showMessage(`Import undone: ${countOf(removed, 'reading')} removed`);
  });

  return (
    <Panel title={justNow ? 'Import finished' : 'Last import'}>
      <InsetRow
        icon="check"
        tone="green"
        title={summary}
        subtitle={`${fileName}\n${nameDayRange(days.from, days.to)}`}
      />
      <Problem text={undo.problem} />
      {undo.busy && progress.line}
      <ActionButton
        look="quiet"
        label="Open History"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'History' }))}
      />
      <ActionButton
        look="link"
        icon="rotate-ccw"
        label="Undo"
        busy={undo.busy}
        onPress={undo.run}
      />
    </Panel>
  );
}
