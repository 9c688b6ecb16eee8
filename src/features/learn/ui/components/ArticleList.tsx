import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import { ARTICLE_CAVEAT, TOPICS } from '../../domain/article';
import { ARTICLES } from '../../infrastructure/articles';

export function ArticleList(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView className="flex-1">
      <View className="gap-3 px-5 pt-3" style={{ paddingBottom: useSafeAreaInsets().bottom + 32 }}>
        {Object.entries(TOPICS).map(([name, { label, icon }]) => (
          <Panel key={name} title={label}>
            {ARTICLES.filter(({ topic }) => topic === name).map(({ id, title, summary }) => (
              <LinkRow
                key={id}
                icon={icon}
                title={title}
                subtitle={summary}
                onPress={() => navigation.navigate('Article', { id })}
              />
            ))}
          </Panel>
        ))}
        <Notice text={ARTICLE_CAVEAT} />
      </View>
    </ScrollView>
  );
}
