import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { PhoneOnlyPage } from '@/shared/ui/PhoneOnlyPage';

import { healthBridge, type HealthBridge } from '../../application/healthBridge';
import { linkedProfile, readLink } from '../../application/linkState';
import { typesOn } from '../../domain/healthLink';
import { LinkStatus } from '../components/LinkStatus';
import { TypeSwitches } from '../components/TypeSwitches';

const TITLE = 'Health link';

function Health({ bridge }: { bridge: HealthBridge }): ReactElement {
  const navigation = useNavigation();
  const query = useProfileQuery(['healthLink'], async (db, { id }) => {
    const linked = await linkedProfile(db);
    return { link: await readLink(db, id), other: linked?.id === id ? undefined : linked };
  });
  return (
    <Page title={TITLE} onBack={navigation.goBack}>
      <Loaded query={query}>
        {({ link, other }) =>
          other ? (
            <Panel>
              <EmptyState
                icon="users"
                text={`${bridge.name} holds one person’s data, and is linked to ${other.name}’s logbook. To link yours instead, turn it off in that profile first.`}
              />
            </Panel>
          ) : (
            <>
              <TypeSwitches bridge={bridge} link={link} />
              {typesOn(link).length > 0 && <LinkStatus bridge={bridge} link={link} />}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

export function HealthScreen(): ReactElement {
  const bridge = healthBridge.get();
  if (bridge) return <Health bridge={bridge} />;
  return (
    <PhoneOnlyPage
      title={TITLE}
      icon="heart"
      text="The link to Health Connect or Apple Health needs the phone app. In a browser you can type your readings or import a file."
    />
  );
}
