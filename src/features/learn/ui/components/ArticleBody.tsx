import type { ReactElement } from 'react';
import { View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { ThemedText } from '@/shared/ui/ThemedText';

// The library's own text has fixed sizes and no heading roles, so the app's text stands in for it.
const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} className="gap-3">
      {children}
    </View>
  ),
  heading2: ({ key }, children) => (
    <ThemedText
      key={key}
      role="heading"
      aria-level={3}
      size="lead"
      weight="strong"
      className="pt-2"
    >
      {children}
    </ThemedText>
  ),
  paragraph: ({ key }, children) => <ThemedText key={key}>{children}</ThemedText>,
  bullet_list: ({ key }, children) => (
    <View key={key} role="list" className="gap-2">
      {children}
    </View>
  ),
  list_item: ({ key }, children) => (
    <View key={key} role="listitem" className="flex-row gap-2">
      <ThemedText aria-hidden colour="link">
        •
      </ThemedText>
      <ThemedText className="flex-1">{children}</ThemedText>
    </View>
  ),
  strong: ({ key }, children) => (
    <ThemedText key={key} weight="heavy">
      {children}
    </ThemedText>
  ),
  textgroup: (_, children) => children,
  text: ({ content }) => content,
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return <Markdown rules={RULES}>{markdown}</Markdown>;
}
