import { Text as NativeText, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { Column, Fill } from '../../components/containers';
import { Heading, Text } from '../../components/Text';
import { FONTS } from '../../theme/typography';

const MARKDOWN_PARSER = MarkdownIt({ typographer: false }).disable(['link', 'image', 'autolink']);

// Every element that the bundled text uses is drawn with the app's own components.
const RENDER_RULES: RenderRules = {
  body: (node, children) => <Column key={node.key}>{children}</Column>,
  heading3: (node, children) => (
    <Heading key={node.key} variant="strong" style={{ marginTop: 10 }}>
      {children}
    </Heading>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  bullet_list: (node, children) => <Column key={node.key}>{children}</Column>,
  list_item: (node, children) => (
    <View key={node.key} style={{ flexDirection: 'row', gap: 8 }}>
      <Text aria-hidden color="textMuted">
        •
      </Text>
      <Fill>{children}</Fill>
    </View>
  ),
  textgroup: (node, children, parents) =>
    parents[0]?.type === 'heading3' ? children : <Text key={node.key}>{children}</Text>,
  strong: (node, children) => (
    <NativeText key={node.key} style={{ fontFamily: FONTS.bold }}>
      {children}
    </NativeText>
  ),
  text: (node) => node.content,
};

export function RulesMarkdown({ source }: { source: string }) {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={RENDER_RULES}>
      {source}
    </Markdown>
  );
}
