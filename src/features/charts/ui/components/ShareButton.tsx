import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { TagFilter } from '@/features/readings/domain/filter';
import type { PeriodName } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { RoundButton } from '@/shared/ui/RoundButton';
import type { Day } from '@/shared/utils/days';

interface Props {
  period: PeriodName;
  to: Day;
  type?: ReadingType;
  tags: TagFilter | undefined;
}

/** Opens Export on what the screen shows. */
export function ShareButton({ tags, ...shown }: Props): ReactElement {
  const navigation = useNavigation();
  const { id } = useOpenProfile();
  function share(): void {
    handFilterTo('Export', id, { tags });
    navigation.navigate('Export', shown);
  }
  return <RoundButton icon="share-2" label="Share" onPress={share} />;
}
