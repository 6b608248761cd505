import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AstRenderer } from 'react-native-markdown-display';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Divider from '../common/Divider.js';
import MarkdownCode from './MarkdownCode.js';
import MarkdownListItem from './MarkdownListItem.js';
import MarkdownQuote from './MarkdownQuote.js';
import MarkdownTable from './MarkdownTable.js';
import MarkdownText from './MarkdownText.js';

const LIST_ITEM_GAP = 6;

function defineHeadingRule(variant) {
  return function renderHeading(node) {
    return (
      <MarkdownText
        key={node.key}
        role="heading"
        variant={variant}
        source={node.children[0].content}
        style={styles.heading}
      />
    );
  };
}

function renderList(node, children) {
  return (
    <View key={node.key} style={styles.list}>
      {children}
    </View>
  );
}

function renderCode(node) {
  const language = node.sourceInfo.match(/[\w+#-]+/)?.[0];
  return <MarkdownCode key={node.key} code={node.content.trimEnd()} language={language} />;
}

function renderNothing() {
  return null;
}

const BLOCK_RULES = {
  body: (node, children) => children,
  front_matter: (node) => (
    <Card key={node.key}>
      <AppText selectable variant="code" color="textSecondary">
        {node.content}
      </AppText>
    </Card>
  ),
  heading1: defineHeadingRule('detailTitle'),
  heading2: defineHeadingRule('header'),
  heading3: defineHeadingRule('rowTitle'),
  heading4: defineHeadingRule('rowTitle'),
  heading5: defineHeadingRule('label'),
  heading6: defineHeadingRule('label'),
  paragraph: (node) => <MarkdownText key={node.key} source={node.children[0].content} />,
  blockquote: (node, children) => <MarkdownQuote key={node.key}>{children}</MarkdownQuote>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <MarkdownListItem key={node.key} item={node} list={list}>
      {children}
    </MarkdownListItem>
  ),
  code_block: renderCode,
  fence: renderCode,
  hr: (node) => <Divider key={node.key} style={styles.divider} />,
  table: (node) => <MarkdownTable key={node.key} table={node} />,
  html_block: renderNothing,
  // The rule of the enclosing paragraph, heading or table draws these.
  inline: renderNothing,
  thead: renderNothing,
  tbody: renderNothing,
  tr: renderNothing,
  th: renderNothing,
  td: renderNothing,
};

const blockRenderer = new AstRenderer(BLOCK_RULES, {});

/** Renders one of the blocks from parseBlocks. */
export default memo(function MarkdownBlock({ block }) {
  return (
    <View style={block.isContinuation ? styles.continuation : styles.block}>
      {blockRenderer.render([block])}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { paddingTop: 12 },
  continuation: { paddingTop: LIST_ITEM_GAP },
  heading: { marginTop: 10, marginBottom: -4 },
  list: { gap: LIST_ITEM_GAP },
  divider: { marginVertical: 6 },
});
