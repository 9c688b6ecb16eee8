import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useHandedFilter } from '@/features/readings/ui/filter/handedFilter';
import { optionsOf } from '@/shared/ui/Choice';
import { PageHeader } from '@/shared/ui/PageHeader';
import { Segments } from '@/shared/ui/Segments';

import { AllTags } from '../components/AllTags';
import { CompareTags, type Compared } from '../components/CompareTags';

const VIEWS = { list: 'All tags', compare: 'Compare' };
const FIRST_PERIOD = { days: 90 };

/** `compare` opens the comparison, of sugar or of pressure. */
export function TagsScreen({ compare }: { compare?: 'glucose' | 'bp' }): ReactElement {
  const navigation = useNavigation();
  const [view, setView] = useState<keyof typeof VIEWS>(compare ? 'compare' : 'list');
  const [compared, setCompared] = useState<Compared>({
    measure: compare === 'bp' ? 'bp' : undefined,
    period: FIRST_PERIOD,
  });
  useHandedFilter('Tags', ({ from, to }) =>
    setCompared((current) => ({ ...current, period: from ? { from, to } : undefined })),
  );
  return (
    <View className="flex-1 bg-page">
      <PageHeader title="Tags" onBack={navigation.goBack}>
        <Segments label="View" options={optionsOf(VIEWS)} value={view} onChange={setView} />
      </PageHeader>
      {view === 'list' ? <AllTags /> : <CompareTags compared={compared} onChange={setCompared} />}
    </View>
  );
}
