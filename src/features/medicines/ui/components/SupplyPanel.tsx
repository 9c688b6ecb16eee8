import { useState, type ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import { countSupply, forgetSupply } from '../../application/saveMedicine';
import type { Supply } from '../../domain/supply';
import { describeSupply } from '../../domain/wording';
import { SupplyField } from './SupplyField';

function CountSheet({
  supply: { medicine },
  onClose,
}: {
  supply: Supply;
  onClose: () => void;
}): ReactElement {
  const db = useDb();
  const [typed, setTyped] = useState('');
  const save = useAction(async (write: () => Promise<unknown>) => {
    await write();
    onClose();
  });
  const footer = (
    <>
      <ActionButton
        label="Save"
        busy={save.busy}
        onPress={() => save.run(() => countSupply(db, medicine, typed))}
      />
      <ActionButton
        look="link"
        label="Stop counting the supply"
        onPress={() => save.run(() => forgetSupply(db, medicine))}
      />
    </>
  );
  return (
    <BottomSheet title={`Count ${medicine.name}`} onClose={onClose} footer={footer}>
      <SupplyField
        autoFocus
        prescription={medicine}
        value={typed}
        error={save.problem}
        onChangeText={setTyped}
      />
    </BottomSheet>
  );
}

export function SupplyPanel({ supply }: { supply: Supply }): ReactElement {
  const [counting, setCounting] = useState(false);
  return (
    <Panel title="Supply" action={{ label: 'Count again', onPress: () => setCounting(true) }}>
      <InsetRow
        icon="package"
        tone={supply.low ? 'yellow' : undefined}
        title={describeSupply(supply)}
        subtitle="This is your last count, minus the doses marked as taken since then"
      />
      {counting && <CountSheet supply={supply} onClose={() => setCounting(false)} />}
    </Panel>
  );
}
