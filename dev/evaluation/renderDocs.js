// The Jest suite that evaluateDocs.js runs.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { MarkdownIt } from 'react-native-markdown-display';
import MarkdownBlock from '../../src/components/markdown/MarkdownBlock.js';
import { MarkdownContext } from '../../src/components/markdown/markdownContext.js';
import { ServicesContext } from '../../src/hooks/useServices.js';
import { parseBlocks } from '../../src/utils/markdownParser.js';

const TAG_START_PATTERN = /<(?:\/?[a-z][\w-]*|!--|\?)/gi;
const referenceParser = MarkdownIt({ html: true });

/** Returns `{ name, markdown, html }`, where `html` is the example's own or markdown-it's. */
function readDocuments(fileName) {
  const readText = () => readFileSync(join(process.env.DOCS_DIRECTORY, fileName), 'utf8');
  if (fileName.endsWith('.json')) {
    return JSON.parse(readText()).map((entry) => ({
      ...entry,
      name: `${fileName} ${entry.example}`,
    }));
  }
  if (!fileName.endsWith('.md')) return [];
  const markdown = readText();
  return [{ name: fileName, markdown, html: referenceParser.render(markdown) }];
}

function listTexts(node) {
  return typeof node === 'string' ? [node] : (node.children ?? []).flatMap(listTexts);
}

/** Renders every block, without the virtualization that would skip most of them. */
function renderVisibleText(markdown) {
  const { blocks, references } = parseBlocks(markdown);
  render(
    <ServicesContext value={{}}>
      <MarkdownContext value={{ references }}>
        <View>
          {blocks.map((block) => (
            <MarkdownBlock key={block.key} block={block} />
          ))}
        </View>
      </MarkdownContext>
    </ServicesContext>,
  );
  return listTexts(screen.toJSON()).join('\n');
}

const documents = readdirSync(process.env.DOCS_DIRECTORY, { recursive: true }).flatMap(
  readDocuments,
);

test.each(documents)('$name renders without raw HTML', ({ markdown, html }) => {
  const visibleTags = renderVisibleText(markdown).match(TAG_START_PATTERN) ?? [];

  // The reference escapes a tag that is code or literal text, and passes raw HTML through.
  expect(visibleTags.filter((tag) => !html.includes(tag.replace('<', '&lt;')))).toEqual([]);
});
