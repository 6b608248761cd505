import { use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AstRenderer } from 'react-native-markdown-display';
import { parseInline } from '../../utils/markdownParser.js';
import AppText from '../common/AppText.js';
import { MarkdownContext } from './markdownContext.js';
import MarkdownImage from './MarkdownImage.js';
import MarkdownLink from './MarkdownLink.js';
import MarkdownSpan from './MarkdownSpan.js';

function renderSpan(node, children) {
  return (
    <MarkdownSpan key={node.key} type={node.type}>
      {children}
    </MarkdownSpan>
  );
}

const INLINE_RULES = {
  body: (node, children) => children,
  text: (node) => node.content,
  softbreak: () => ' ',
  hardbreak: () => '\n',
  // parseInline keeps no tag other than <br>.
  html_inline: () => '\n',
  strong: renderSpan,
  em: renderSpan,
  s: renderSpan,
  code_inline: (node) => renderSpan(node, node.content),
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
};

const inlineRenderer = new AstRenderer(INLINE_RULES, {});

/** The text of one paragraph, heading or table cell, with its images beneath it. */
export default function MarkdownText({ source, ...textProps }) {
  const { references } = use(MarkdownContext);
  const { nodes, images } = useMemo(() => parseInline(source, references), [source, references]);

  return (
    <View style={styles.container}>
      {nodes.length > 0 && (
        <AppText selectable {...textProps}>
          {inlineRenderer.render(nodes)}
        </AppText>
      )}
      {images.map((image, index) => (
        <MarkdownImage key={`${index} ${image.url}`} {...image} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8 } });
