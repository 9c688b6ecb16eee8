import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useMinute } from '@/shared/hooks/useClock';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Badge } from '@/shared/ui/Badge';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { nameTimes } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { LONGEST_SPAN } from '../../domain/adherence';
import { doseName, type Dose } from '../../domain/dose';
import { stateOf, type Medicine, type MedicineState } from '../../domain/medicine';
import { describeDates, describeDays, fullName } from '../../domain/wording';
import { AdherencePanel } from '../components/AdherencePanel';
import { CourseActions } from '../components/CourseActions';
import { DoseRow } from '../components/DoseRow';
import { MissingMedicine } from '../components/MissingMedicine';
import { STATE_LOOKS } from '../statusLooks';
import { useDoses } from '../useDoses';

const FIRST_DOSES = 4;
const MORE_DOSES = 20;

function Schedule({ medicine, state }: { medicine: Medicine; state: MedicineState }): ReactElement {
  const navigation = useNavigation();
  const edit = {
    label: 'Edit',
    onPress: () => navigation.navigate('MedicineForm', { id: medicine.id }),
  };
  return (
    <Panel title={fullName(medicine)} action={edit}>
      <InsetRow
        icon="clock"
        title={nameTimes(medicine.times)}
        subtitle={`${describeDays(medicine.days)}\n${describeDates(medicine)}`}
        trailing={state !== 'current' && <Badge label={STATE_LOOKS[state].label} tone="grey" />}
      />
    </Panel>
  );
}

function RecentDoses({ doses, now }: { doses: Dose[]; now: number }): ReactElement | null {
  const [count, setCount] = useState(FIRST_DOSES);
  if (doses.length === 0) return null;
  return (
    <Panel title="Recent doses">
      {doses
        .slice(-count)
        .reverse()
        .map((dose) => (
          <DoseRow key={doseName(dose)} dose={dose} now={now} byDay />
        ))}
      {doses.length > count && (
        <ActionButton
          compact
          look="link"
          label="Show more"
          onPress={() => setCount(count + MORE_DOSES)}
        />
      )}
    </Panel>
  );
}

export function MedicineScreen({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useDoses(LONGEST_SPAN, today);
  return (
    <Page title="Medicine" onBack={navigation.goBack}>
      <Loaded query={query}>
        {({ medicines, doses }) => {
          const medicine = medicines.find((candidate) => candidate.id === id);
          if (!medicine) return <MissingMedicine />;
          const own = doses.filter(({ medicineId }) => medicineId === id);
          const state = stateOf(medicine, today);
          return (
            <>
              <Schedule medicine={medicine} state={state} />
              <AdherencePanel doses={own} now={now} />
              <RecentDoses doses={own} now={now} />
              <CourseActions medicine={medicine} state={state} onDeleted={navigation.goBack} />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
