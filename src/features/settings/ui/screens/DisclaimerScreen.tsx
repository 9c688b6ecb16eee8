import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Disclaimer } from '@/features/profiles/ui/components/Disclaimer';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';

export function DisclaimerScreen(): ReactElement {
  return (
    <Page title="Disclaimer" onBack={useNavigation().goBack}>
      <Panel>
        <Disclaimer />
      </Panel>
    </Page>
  );
}
