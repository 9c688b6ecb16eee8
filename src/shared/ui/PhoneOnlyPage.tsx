import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Page } from './Page';
import { Panel } from './Panel';

interface Props {
  title: string;
  icon: IconName;
  text: string;
}

/** What a browser shows in place of a screen that only a phone can serve. */
export function PhoneOnlyPage({ title, ...message }: Props): ReactElement {
  return (
    <Page title={title} onBack={useNavigation().goBack}>
      <Panel>
        <EmptyState {...message} />
      </Panel>
    </Page>
  );
}
