import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Profile } from '@/features/profiles/domain/profile';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { Notice, Problem } from '@/shared/ui/Notice';
import { showFailure } from '@/shared/ui/snackbar';

import { chooseProfile } from '../../application/chooseProfile';
import { forgetDeletedNames, keepOnThisPhone } from '../../application/deletedElsewhere';
import { joinLogbook } from '../../application/joinLogbook';
import { dismissTrouble, type SyncNews } from '../../application/notices';
import { syncNow, useSyncActivity } from '../../application/syncNow';
import { describeDeleted } from '../../domain/wording';

const TROUBLE = {
  failing: 'Sync is not working. Your logbook is safe on this phone.',
  signedOut: 'Sync has stopped because this phone was signed out. Your logbook is safe here.',
};

function Card({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <Notice tone="yellow" icon="cloud" text={text}>
      {children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </Notice>
  );
}

function Unfinished(): ReactElement {
  const db = useDb();
  if (useSyncActivity().status === 'syncing') {
    return <Card text="Your logbook is still arriving, so the newest readings may be missing." />;
  }
  return (
    <Card text="Sync was cut short, so the newest readings may be missing. It will continue when the phone is online.">
      <ActionButton compact label="Retry" onPress={() => syncNow(db)} />
    </Card>
  );
}

function SecondLogbook({ inAccount }: { inAccount: Profile }): ReactElement {
  const db = useDb();
  const own = useOpenProfile();
  const join = useAction(async () => {
    const noPin = own.locked && !inAccount.locked ? ' That logbook has no PIN yet.' : '';
    const sure = await confirm({
      title: 'Move into the account’s logbook?',
      message: `The readings and medicines that you added on this phone move into it, and it keeps its own units and targets. You are reminded only once of a medicine that is in both.${noPin}`,
      action: 'Move',
    });
    if (sure) await joinLogbook(db, own, inAccount);
  });
  return (
    <>
      <Card text={`The account already has a logbook for ${inAccount.name}. Is it yours?`}>
        <ActionButton
          compact
          look="link"
          label="No, keep them apart"
          onPress={() => chooseProfile(db, own, false).catch(showFailure)}
        />
        <ActionButton compact label="Yes, open it" busy={join.busy} onPress={join.run} />
      </Card>
      <Problem text={join.problem} />
    </>
  );
}

export function SyncNotice({ news }: { news: SyncNews }): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  const { id } = useOpenProfile();
  switch (news.about) {
    case 'unfinished':
      return <Unfinished />;
    case 'secondLogbook':
      return <SecondLogbook inAccount={news.inAccount} />;
    case 'deleted':
      return (
        <Card text={describeDeleted(news.names)}>
          <ActionButton
            compact
            label="OK"
            onPress={() => forgetDeletedNames(db).catch(showFailure)}
          />
        </Card>
      );
    case 'kept':
      return (
        <Card text="This logbook was deleted on another phone. It is still here because this phone had changes that were not sent yet. It no longer syncs. Do you want to keep it?">
          <ActionButton
            compact
            look="link"
            label="Go to Delete profile"
            onPress={() => navigation.navigate('ProfileSettings')}
          />
          <ActionButton
            compact
            label="Keep it"
            onPress={() => keepOnThisPhone(db, id).catch(showFailure)}
          />
        </Card>
      );
    default:
      return (
        <Card text={TROUBLE[news.about]}>
          <ActionButton
            compact
            look="link"
            label="Not now"
            spokenLabel="Not now, hide the sync notice"
            onPress={() => dismissTrouble(db).catch(showFailure)}
          />
          <ActionButton compact label="Check sync" onPress={() => navigation.navigate('Sync')} />
        </Card>
      );
  }
}
