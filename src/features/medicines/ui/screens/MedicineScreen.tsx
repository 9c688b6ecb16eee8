import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useMinute } from '@/shared/hooks/useClock';
import { Badge } from '@/shared/ui/Badge';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { localDay, type Day } from '@/shared/utils/days';

import { loadMedicine } from '../../application/loadMedicine';
import { adherenceDays } from '../../domain/adherence';
import { stateOf, type CurrentMedicine } from '../../domain/medicine';
import { describeDates, describeDoses, describeSchedule, fullName } from '../../domain/wording';
import { AdherencePanel } from '../components/AdherencePanel';
import { ChangesPanel } from '../components/ChangesPanel';
import { CourseActions } from '../components/CourseActions';
import { DoseCalendar } from '../components/DoseCalendar';
import { ExtraDoseButton } from '../components/ExtraDoseButton';
import { MissingMedicine } from '../components/MissingMedicine';
import { SupplyPanel } from '../components/SupplyPanel';
import { WhenNeededRow } from '../components/WhenNeededRow';
import { STATE_LOOKS } from '../statusLooks';
import { useDoses } from '../useDoses';

function Prescribed({ medicine, today }: { medicine: CurrentMedicine; today: Day }): ReactElement {
  const navigation = useNavigation();
  const state = stateOf(medicine, today);
  const edit = {
    label: 'Edit',
    onPress: () => navigation.navigate('MedicineForm', { id: medicine.id }),
  };
  return (
    <Panel title={fullName(medicine)} action={edit}>
      <InsetRow
        icon="clock"
        title={describeSchedule(medicine)}
        subtitle={[describeDoses(medicine), describeDates(medicine)].filter(Boolean).join('\n')}
        trailing={state !== 'current' && <Badge label={STATE_LOOKS[state].label} tone="grey" />}
      />
      {medicine.whenNeeded && state === 'current' && <WhenNeededRow medicine={medicine} />}
      <ExtraDoseButton medicine={medicine} day={today} />
    </Panel>
  );
}

export function MedicineScreen({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const now = useMinute();
  const today = localDay(now);
  const query = useProfileQuery(['medicine', id, today], (db, profile) =>
    loadMedicine(db, { id, profileId: profile.id }, Date.now()),
  );
  const recent = useDoses(adherenceDays(today), id).data?.doses;
  return (
    <Page title="Medicine" onBack={navigation.goBack}>
      <Loaded query={query}>
        {(details) => {
          if (!details) return <MissingMedicine />;
          const { medicine, supply, changes, firstDay } = details;
          return (
            <>
              <Prescribed medicine={medicine} today={today} />
              {supply && <SupplyPanel supply={supply} />}
              <DoseCalendar medicineId={id} firstDay={firstDay} now={now} />
              {recent && !medicine.whenNeeded && <AdherencePanel doses={recent} now={now} />}
              {changes.length > 0 && <ChangesPanel changes={changes} />}
              <CourseActions medicine={medicine} today={today} onDeleted={navigation.goBack} />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
