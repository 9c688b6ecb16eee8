import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow, LinkRow } from '@/shared/ui/InsetRow';
import { Waiting } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameDay } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { forgetMeter } from '../../application/knownMeters';
import type { KnownMeter, Meter } from '../../domain/meter';

interface Props<Listed> {
  meters: Listed[];
  onImport: (meter: Meter) => void;
}

export function FoundMeters({
  meters,
  searching,
  onImport,
}: Props<Meter> & { searching: boolean }): ReactElement {
  return (
    <Panel title={searching ? 'Looking for meters' : 'Meters nearby'}>
      {meters.map((meter) => (
        <LinkRow
          key={meter.id}
          icon={KINDS[meter.kind].icon}
          title={meter.name}
          subtitle={KINDS[meter.kind].label}
          onPress={() => onImport(meter)}
        />
      ))}
      {searching && (
        <>
          <ThemedText size="detail" colour="soft">
            Switch the meter on and start its Bluetooth pairing. Tap its name when it appears.
          </ThemedText>
          <Waiting />
        </>
      )}
    </Panel>
  );
}

export function KnownMeters({ meters, onImport }: Props<KnownMeter>): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const forget = useAction(async ({ id, name, held }: KnownMeter) => {
    const loss = ` You will lose ${countOf(held.length, 'reading')} that nobody has saved yet.`;
    const agreed = await confirm({
      title: `Forget ${name}?`,
      message: `The readings that you imported stay in your logbook.${held.length > 0 ? loss : ''}`,
      action: 'Forget',
      destructive: true,
    });
    if (agreed) await forgetMeter(db, profile.id, id);
  });
  return (
    <Panel title="Your meters">
      {meters.map((meter) => (
        <InsetRow
          key={meter.id}
          icon={KINDS[meter.kind].icon}
          title={meter.name}
          subtitle={
            meter.lastSync
              ? `Last import: ${nameDay(localDay(Date.parse(meter.lastSync)))}`
              : 'Nothing imported yet'
          }
        >
          <View className="flex-row flex-wrap gap-x-4 py-1">
            <ActionButton
              compact
              label="Import now"
              spokenLabel={`Import from ${meter.name}`}
              onPress={() => onImport(meter)}
            />
            <ActionButton
              compact
              look="link"
              label="Forget meter"
              spokenLabel={`Forget ${meter.name}`}
              onPress={() => forget.run(meter)}
            />
          </View>
        </InsetRow>
      ))}
      <Problem text={forget.problem} />
    </Panel>
  );
}
