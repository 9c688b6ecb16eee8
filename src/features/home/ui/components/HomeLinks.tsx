import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

export function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel>
      <LinkRow
        icon="file-text"
        title="Reports"
        subtitle="Your week or month, and a page for the doctor"
        onPress={() => navigation.navigate('Reports')}
      />
      <LinkRow
        icon="book-open"
        title="Learn"
        subtitle="Short articles and a food list"
        onPress={() => navigation.navigate('Learn')}
      />
    </Panel>
  );
}
