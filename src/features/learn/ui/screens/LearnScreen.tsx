import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { optionsOf } from '@/shared/ui/Choice';
import { KeyboardSafe } from '@/shared/ui/KeyboardSafe';
import { PageHeader } from '@/shared/ui/PageHeader';
import { SearchBox } from '@/shared/ui/SearchBox';
import { Segments } from '@/shared/ui/Segments';

import { ArticleList } from '../components/ArticleList';
import { FoodList } from '@/features/foods/ui/components/FoodList';

const SECTIONS = optionsOf({ articles: 'Articles', foods: 'Foods' });

export function LearnScreen(): ReactElement {
  const navigation = useNavigation();
  const [section, setSection] = useState<'articles' | 'foods'>('articles');
  const [query, setQuery] = useState('');
  return (
    <View className="flex-1 bg-page">
      <KeyboardSafe>
        <PageHeader title="Learn" onBack={navigation.goBack}>
          <Segments label="Section" options={SECTIONS} value={section} onChange={setSection} />
          {section === 'foods' && (
            <SearchBox label="Search foods" value={query} onChange={setQuery} />
          )}
        </PageHeader>
        {section === 'foods' ? <FoodList query={query} /> : <ArticleList />}
      </KeyboardSafe>
    </View>
  );
}
