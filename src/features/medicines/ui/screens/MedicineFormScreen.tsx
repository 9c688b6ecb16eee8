import { useNavigation } from '@react-navigation/native';
import { useId, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { FormPage } from '@/shared/ui/FormPage';
import { Loaded } from '@/shared/ui/Loaded';

import { openMedicineForm } from '../../application/openMedicineForm';
import { MissingMedicine } from '../components/MissingMedicine';
import { MedicineForm } from '../form/MedicineForm';

interface Props {
  id?: string;
  restart?: boolean;
}

function OpeningForm({ id, restart }: Props): ReactElement {
  const navigation = useNavigation();
  // The form starts from what it is first given, so each visit loads afresh.
  const query = useProfileQuery(['medicineForm', id, useId()], (db, profile) =>
    openMedicineForm(db, profile.id, id),
  );
  if (query.data) return <MedicineForm start={query.data} restart={restart} />;
  return (
    <FormPage
      title={id ? 'Edit medicine' : 'Add medicine'}
      onBack={navigation.goBack}
      footer={null}
    >
      <Loaded query={query}>{() => <MissingMedicine />}</Loaded>
    </FormPage>
  );
}

export function MedicineFormScreen({ id, restart }: Props): ReactElement {
  return <OpeningForm key={id} id={id || undefined} restart={restart} />;
}
