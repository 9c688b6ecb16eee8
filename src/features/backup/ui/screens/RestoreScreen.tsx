import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { onLongAbsence } from '@/features/profiles/application/absence';
import { Step } from '@/features/profiles/ui/components/Step';
import { chooseFile } from '@/shared/files/chooseFile';
import { removePickedFiles } from '@/shared/files/pickedFile';
import { useAction } from '@/shared/hooks/useAction';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { useProgress } from '@/shared/ui/useProgress';
import { formatDay } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import {
  prepareRestore,
  restoreBackup,
  type PreparedRestore,
} from '../../application/restoreBackup';
import { InvalidBackup } from '../../domain/backup';
import { readBackup } from '../../domain/readBackup';
import { describeRestore, restoredNothing, type RestoreMode } from '../../domain/changes';
import { RestorePreview } from '../components/RestorePreview';

interface Props {
  onBack: () => void;
  /** Gets what the restore did, in words, and the profiles that were not here before it. */
  onRestored: (report: string, absentIds: string[]) => void;
}

const TITLE = 'Restore';

/** Needs no open profile, so that first launch can show it too. */
export function RestoreScreen({ onBack, onRestored }: Props): ReactElement {
  const db = useDb();
  const progress = useProgress();
  const [prepared, setPrepared] = useState<PreparedRestore>();
  const [invalid, setInvalid] = useState<InvalidBackup>();
  const [fruitless, setFruitless] = useState<string>();
  useAnnouncement(fruitless);
  // The PINs that were given for it must not wait for whoever picks up the phone next.
  useEffect(() => prepared && onLongAbsence(() => setPrepared(undefined)), [prepared]);

  const choose = useAction(async () => {
    setInvalid(undefined);
    setFruitless(undefined);
    try {
      const file = await chooseFile();
      if (!file) return;
      const backup = await readBackup(file, progress.begin('Checking the file'));
      setPrepared(await prepareRestore(db, backup, progress.begin('Comparing with this phone')));
    } catch (error) {
      removePickedFiles();
      if (!(error instanceof InvalidBackup)) throw error;
      setInvalid(error);
    }
  });
  const restore = useAction(async (chosen: PreparedRestore, mode: RestoreMode) => {
    setFruitless(undefined);
    const counts = await restoreBackup(db, chosen, mode, progress.begin('Restoring'));
    const report = describeRestore(counts, mode);
    // The file stays chosen, so that Replace is one tap away.
    if (restoredNothing(counts)) return setFruitless(report);
    removePickedFiles();
    onRestored(report, chosen.absentIds);
  });

  if (prepared) {
    const allDeleted = prepared.deletedIds.length === prepared.logbooks.length;
    const likeliest: RestoreMode = allDeleted ? 'replace' : 'merge';
    const modeButton = (label: string, mode: RestoreMode): ReactElement => (
      <View className="grow">
        <ActionButton
          look={mode === likeliest ? 'main' : 'quiet'}
          label={label}
          disabled={restore.busy}
          onPress={() => restore.run(prepared, mode)}
        />
      </View>
    );
    return (
      <Step
        title={TITLE}
        onBack={restore.busy ? undefined : () => setPrepared(undefined)}
        question="Replace or merge?"
        hint={`This backup was made on ${formatDay(localDay(Date.parse(prepared.exportedAt)))}.`}
        footer={
          <>
            {restore.busy && progress.line}
            {fruitless && <Notice tone="yellow" text={fruitless} />}
            <Problem text={restore.problem && `${restore.problem} Nothing was changed.`} />
            <View className="flex-row flex-wrap gap-2">
              {modeButton('Replace', 'replace')}
              {modeButton('Merge', 'merge')}
            </View>
          </>
        }
      >
        <RestorePreview {...prepared} />
      </Step>
    );
  }
  return (
    <Step
      title={TITLE}
      onBack={onBack}
      question="Choose your backup file"
      footer={
        <>
          {choose.busy && progress.line}
          <ActionButton icon="folder" label="Choose file" busy={choose.busy} onPress={choose.run} />
        </>
      }
    >
      {invalid && (
        <Notice tone="red" text={invalid.message}>
          <ThemedText size="detail" colour="red-ink">
            {invalid.reason} Nothing was changed.
          </ThemedText>
        </Notice>
      )}
      <Problem text={choose.problem} />
      <InsetRow
        icon="file"
        title="Look for “logbook-backup”"
        subtitle="The file’s name ends with its date. Look where you saved or sent it."
      />
      <InsetRow
        icon="check-circle"
        title="Nothing changes yet"
        subtitle="The app checks the file and shows you what it holds. Then you decide."
      />
    </Step>
  );
}
