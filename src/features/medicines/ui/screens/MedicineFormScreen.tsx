import { useNavigation } from '@react-navigation/native';
import { useId, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';

import { findMedicine } from '../../infrastructure/medicineTable';
import { MedicineForm } from '../components/MedicineForm';
import { MissingMedicine } from '../components/MissingMedicine';

function EditMedicine({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  // The form starts from what it is first given, so each visit loads afresh.
  const query = useProfileQuery(
    ['medicine', id, useId()],
    async (db, profile) => (await findMedicine(db, profile.id, id)) ?? null,
  );
  if (query.data) return <MedicineForm medicine={query.data} />;
  return (
    <Page title="Edit medicine" onBack={navigation.goBack}>
      <Loaded query={query}>{() => <MissingMedicine />}</Loaded>
    </Page>
  );
}

export function MedicineFormScreen({ id }: { id?: string }): ReactElement {
  return id ? <EditMedicine key={id} id={id} /> : <MedicineForm />;
}
