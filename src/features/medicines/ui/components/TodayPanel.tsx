import type { ComponentProps, ReactElement } from 'react';

import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { doseName, todaysDoses, type Dose } from '../../domain/dose';
import { DoseRow } from './DoseRow';

// Between an icon and a button, a word such as Hydrochlorothiazide would break in two.
const LONG_WORD = /\S{14}/;

interface Props extends Pick<ComponentProps<typeof Panel>, 'action'> {
  doses: readonly Dose[];
  now: number;
}

export function TodayPanel({ doses, now, action }: Props): ReactElement {
  const todays = todaysDoses(doses, now);
  const withIcon = !todays.some(({ medicine }) => LONG_WORD.test(medicine.name));
  return (
    <Panel title="Today’s medicines" action={action}>
      {todays.map((dose) => (
        <DoseRow key={doseName(dose)} dose={dose} now={now} withIcon={withIcon} />
      ))}
      {todays.length === 0 && <ThemedText colour="soft">No doses today.</ThemedText>}
    </Panel>
  );
}
