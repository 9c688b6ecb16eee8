import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import type { Supply } from '../../domain/supply';
import { describeSupply } from '../../domain/wording';

/** Home's card. */
export function LowSupplies({ supplies }: { supplies: readonly Supply[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel>
      {supplies.map((supply) => (
        <LinkRow
          key={supply.medicine.id}
          icon="package"
          tone="yellow"
          title={`${supply.medicine.name} ${supply.left > 0 ? 'is running low' : 'may have run out'}`}
          subtitle={
            supply.left > 0 ? describeSupply(supply) : 'If you have more, tap here to count again'
          }
          onPress={() => navigation.navigate('Medicine', { id: supply.medicine.id })}
        />
      ))}
    </Panel>
  );
}
