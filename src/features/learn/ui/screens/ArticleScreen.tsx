import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { ARTICLE_CAVEAT, TOPICS } from '../../domain/article';
import { ARTICLES } from '../../infrastructure/articles';
import { ArticleBody } from '../components/ArticleBody';

export function ArticleScreen({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const article = ARTICLES.find((candidate) => candidate.id === id);
  if (!article) {
    return (
      <Page title="Learn" onBack={navigation.goBack}>
        <EmptyState icon="book-open" text="This article could not be found.">
          <ActionButton label="See all articles" onPress={() => navigation.navigate('Learn')} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page title={TOPICS[article.topic].label} onBack={navigation.goBack}>
      <Panel>
        <ThemedText role="heading" aria-level={2} size="title" weight="heavy">
          {article.title}
        </ThemedText>
        <ArticleBody markdown={article.body} />
      </Panel>
      <Panel title="Based on">
        {article.sources.map(({ title, publisher }) => (
          <View key={`${title} ${publisher}`}>
            <ThemedText size="detail">{title}</ThemedText>
            <ThemedText size="detail" colour="soft">
              {publisher}
            </ThemedText>
          </View>
        ))}
      </Panel>
      <Notice text={ARTICLE_CAVEAT} />
    </Page>
  );
}
