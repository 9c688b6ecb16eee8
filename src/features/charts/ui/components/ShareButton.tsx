import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import type { Period } from '@/features/readings/domain/period';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { RoundButton } from '@/shared/ui/RoundButton';

type ExportParams = NonNullable<ReactNavigation.RootParamList['Export']>;

interface Props extends Pick<ExportParams, 'type' | 'sheet' | 'firstDay'> {
  period: Period;
  tags: TagFilter | undefined;
}

/** Opens Export on what the screen shows. */
export function ShareButton({ period, tags, ...shown }: Props): ReactElement {
  const navigation = useNavigation();
  const { id } = useOpenProfile();
  function share(): void {
    handFilterTo('Export', id, { tags });
    navigation.navigate('Export', { ...period, ...shown });
  }
  return <RoundButton icon="share-2" label="Share" onPress={share} />;
}
