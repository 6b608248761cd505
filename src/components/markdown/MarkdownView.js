import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useContentInsets } from '../../hooks/useContentInsets.js';
import { LINK_ERROR_TOAST, useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useToast } from '../../hooks/useToast.js';
import { findAnchorIndex } from '../../utils/markdownLinks.js';
import { getHeadingText, parseBlocks } from '../../utils/markdownParser.js';
import MarkdownBlock from './MarkdownBlock.js';
import { MarkdownContext } from './markdownContext.js';

function parseDocument(source, title) {
  const { blocks, references } = parseBlocks(source);
  const repeatsTitle = (block) => block.type === 'heading1' && getHeadingText(block) === title;
  return { blocks: blocks.filter((block) => !repeatsTitle(block)), references };
}

/**
 * Fills a screen with a Markdown document, and renders only the blocks in view. `header` scrolls
 * above them and shows `title`, so a top-level heading with the same text is omitted.
 */
export default function MarkdownView({ source, title, header, emptyState }) {
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const contentInsets = useContentInsets();
  const [scrollRequest, setScrollRequest] = useState({ id: 0, index: null });
  const { blocks, references } = useMemo(() => parseDocument(source, title), [source, title]);

  const context = useMemo(() => {
    function scrollToAnchor(url) {
      const index = findAnchorIndex(blocks.map(getHeadingText), url);
      if (index < 0) {
        showToast(LINK_ERROR_TOAST);
      } else {
        setScrollRequest(({ id }) => ({ id: id + 1, index }));
      }
    }

    function openLink(url) {
      return url.startsWith('#') ? scrollToAnchor(url) : openUrl(url);
    }

    return { references, openLink };
  }, [blocks, openUrl, references, showToast]);

  return (
    <MarkdownContext value={context}>
      <FlashList
        // scrollToIndex uses stale offsets for distant blocks, so a link reopens the list instead.
        key={scrollRequest.id}
        initialScrollIndex={scrollRequest.index}
        data={blocks}
        renderItem={({ item }) => <MarkdownBlock block={item} />}
        keyExtractor={(block) => block.key}
        getItemType={(block) => block.type}
        contentContainerStyle={contentInsets}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </MarkdownContext>
  );
}
