import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { useGradualCount } from '@/shared/hooks/useGradualCount';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { doseName, todaysDoses, type Dose } from '../../domain/dose';
import { DoseRow } from './DoseRow';

// Between an icon and a button, a word such as Hydrochlorothiazide would break in two.
const LONG_WORD = /\S{14}/;
const SCREENFUL = 8;

interface Props extends Pick<ComponentProps<typeof Panel>, 'action'> {
  doses: readonly Dose[];
  now: number;
  /** The cards beneath. They wait until a long list is whole, so that it does not push them down. */
  children: ReactNode;
}

export function TodayPanel({ doses, now, action, children }: Props): ReactElement {
  const todays = todaysDoses(doses, now);
  const withIcon = !todays.some(({ medicine }) => LONG_WORD.test(medicine.name));
  // Only the first drawing is gradual: a dose that is added later must not hide the cards.
  const [atFirst] = useState(todays.length);
  const count = useGradualCount(atFirst, SCREENFUL);
  const whole = count === atFirst;
  return (
    <>
      <Panel title="Today’s medicines" action={action}>
        {(whole ? todays : todays.slice(0, count)).map((dose) => (
          <DoseRow key={doseName(dose)} dose={dose} now={now} withIcon={withIcon} />
        ))}
        {todays.length === 0 && <ThemedText colour="soft">No doses today.</ThemedText>}
      </Panel>
      {whole && children}
    </>
  );
}
