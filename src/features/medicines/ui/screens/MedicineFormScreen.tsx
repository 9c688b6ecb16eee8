import { useNavigation } from '@react-navigation/native';
import { useId, type ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { FormPage } from '@/shared/ui/FormPage';
import { Loaded } from '@/shared/ui/Loaded';

import { keptDraft } from '../../application/keptDraft';
import { findMedicine } from '../../infrastructure/medicineTable';
import { MedicineForm } from '../components/MedicineForm';
import { MissingMedicine } from '../components/MissingMedicine';

function OpeningForm({ id }: { id?: string }): ReactElement {
  const navigation = useNavigation();
  // The form starts from what it is first given, so each visit loads afresh.
  const query = useProfileQuery(['medicineForm', id, useId()], async (db, profile) => {
    const medicine = id ? await findMedicine(db, profile.id, id) : undefined;
    return id && !medicine ? null : { medicine, kept: await keptDraft(id).read(db, profile.id) };
  });
  if (query.data) return <MedicineForm {...query.data} />;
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

export function MedicineFormScreen({ id }: { id?: string }): ReactElement {
  return <OpeningForm key={id} id={id || undefined} />;
}
