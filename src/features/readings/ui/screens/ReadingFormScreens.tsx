import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { z } from 'zod';

import type { Profile } from '@/features/profiles/domain/profile';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { Db } from '@/shared/db/tables';
import { useDb } from '@/shared/hooks/useDb';
import { EmptyState } from '@/shared/ui/EmptyState';
import { FormPage } from '@/shared/ui/FormPage';
import { Loaded } from '@/shared/ui/Loaded';

import { openNewReading, openStoredReading, type FormStart } from '../../application/openForm';
import type { FormRequest } from '../../domain/opening';
import { READING_TYPES } from '../../domain/reading';
import { contextSchema, mealSchema } from '../../domain/readingSchema';
import { ReadingForm } from '../form/ReadingForm';

// In a browser these come from the address, as text.
const requestSchema = z
  .object({
    type: z.enum(READING_TYPES),
    day: z.iso.date(),
    context: contextSchema,
    meal: mealSchema,
    hoursAfter: z.coerce.number().pipe(z.literal([1, 2])),
    finish: z.string(),
  })
  .partial()
  .catch({});

interface OpeningProps {
  title: string;
  open: (db: Db, profile: Profile) => Promise<FormStart | null>;
}

function OpeningForm({ title, open }: OpeningProps): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const profile = useOpenProfile();
  // Loaded once for each visit: a later change to the database must not replace what is being typed.
  const start = useQuery({
    queryKey: ['readingForm', useId()],
    queryFn: () => open(db, profile),
    staleTime: 'static',
    gcTime: 0,
  });
  if (start.data) return <ReadingForm start={start.data} />;
  return (
    <FormPage title={title} onBack={navigation.goBack} footer={null}>
      <Loaded query={start}>
        {() => <EmptyState icon="search" text="This reading is no longer in the logbook." />}
      </Loaded>
    </FormPage>
  );
}

export function AddReadingScreen(request: FormRequest & { finish?: string }): ReactElement {
  const wanted = requestSchema.parse(request);
  return (
    <OpeningForm
      key={JSON.stringify(wanted)}
      title="Add reading"
      open={(db, profile) => openNewReading(db, profile, wanted)}
    />
  );
}

export function EditReadingScreen({ id }: { id: string }): ReactElement {
  return (
    <OpeningForm
      key={id}
      title="Edit reading"
      open={(db, profile) => openStoredReading(db, profile, String(id))}
    />
  );
}
