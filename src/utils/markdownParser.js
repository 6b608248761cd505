import { MarkdownIt, tokensToAST } from 'react-native-markdown-display';

const FRONT_MATTER_PATTERN = /^---[ \t]*\r?\n([\w-]+:[\s\S]*?)\r?\n---[ \t]*(?:\r?\n|$)/;
const TASK_MARKER_PATTERN = /^\[([ xX])\]\s+/;
const HIDDEN_ELEMENT_TAG_PATTERN = /^<(\/?)(?:script|style)\b/i;
const LINE_BREAK_TAG_PATTERN = /^<br\s*\/?>$/i;
const MAX_TABLE_ROWS_PER_BLOCK = 30;

// HTML is parsed so that it can be dropped; otherwise it would be shown as text.
const blockParser = MarkdownIt({ html: true }).disable('inline');
const inlineParser = MarkdownIt({ html: true, linkify: true });

/** Moves the `[x]` of each task from its text to `meta.isChecked` of its list item. */
function markTaskItems(tokens) {
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open' || tokens[index + 1].type !== 'paragraph_open') return;
    const inlineToken = tokens[index + 2];
    const [marker, state] = TASK_MARKER_PATTERN.exec(inlineToken.content) ?? [];
    if (!marker) return;
    token.meta = { isChecked: state !== ' ' };
    inlineToken.content = inlineToken.content.slice(marker.length);
  });
}

function splitTable(table) {
  const [head, body] = table.children;
  if (!body) return [table];
  const blockCount = Math.ceil(body.children.length / MAX_TABLE_ROWS_PER_BLOCK);
  const rowCount = Math.ceil(body.children.length / blockCount);
  return Array.from({ length: blockCount }, (_, index) => {
    const rows = body.children.slice(index * rowCount, (index + 1) * rowCount);
    return {
      ...table,
      key: `${table.key}/${index}`,
      children: [head, { ...body, children: rows }],
    };
  });
}

/** Splits long lists and tables, so that they too are virtualized. */
function splitIntoBlocks(node) {
  if (node.type === 'html_block') return [];
  if (node.type === 'table') return splitTable(node);
  if (!node.type.endsWith('_list')) return [node];
  return node.children.map((item) => ({
    ...node,
    key: item.key,
    children: [item],
    isContinuation: item.index > 0,
  }));
}

/**
 * Returns the top-level `blocks` of a document as AST nodes, and its link `references`. The text of
 * each `inline` node stays unparsed until parseInline is called for it.
 */
export function parseBlocks(source) {
  const [frontMatterSource = '', frontMatter] = FRONT_MATTER_PATTERN.exec(source) ?? [];
  const environment = {};
  const tokens = blockParser.parse(source.slice(frontMatterSource.length), environment);
  markTaskItems(tokens);

  const blocks = tokensToAST(tokens).flatMap(splitIntoBlocks);
  if (frontMatter) {
    blocks.unshift({
      type: 'front_matter',
      key: 'front_matter',
      content: frontMatter,
      children: [],
    });
  }
  return { blocks, references: environment.references };
}

/** Drops HTML tags other than `<br>`, and the text between script or style tags. */
function removeHtml(tokens) {
  let isInHiddenElement = false;
  return tokens.filter(({ type, content, nesting }) => {
    // Opening and closing tokens always stay, since the AST needs them balanced.
    if (type !== 'html_inline') return nesting !== 0 || !isInHiddenElement;
    const [hiddenElementTag, closingSlash] = HIDDEN_ELEMENT_TAG_PATTERN.exec(content) ?? [];
    if (hiddenElementTag) isInHiddenElement = !closingSlash;
    return LINE_BREAK_TAG_PATTERN.test(content);
  });
}

/** Returns the AST `nodes` of a line of text, and apart from them its `images`: `{ url, description }`. */
export function parseInline(source, references) {
  const [{ children }] = inlineParser.parseInline(source, { references });
  const tokens = removeHtml(children);
  const textTokens = tokens.filter(({ type }) => type !== 'image');
  const hasText = textTokens.some(({ content }) => content.trim() !== '');

  return {
    nodes: hasText ? tokensToAST(textTokens) : [],
    images: tokens
      .filter(({ type }) => type === 'image')
      .map((image) => ({
        url: image.attrGet('src'),
        description: removeHtml(image.children)
          .map(({ content }) => content)
          .join(''),
      })),
  };
}

/** Returns the source text of a heading block, or null for any other block. */
export function getHeadingText(block) {
  return block.type.startsWith('heading') ? block.children[0].content : null;
}
