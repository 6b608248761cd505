import { fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createFakeDevice } from '../../../tests/support/fakeDevice.js';
import { ServicesContext } from '../../hooks/useServices.js';
import MarkdownView from './MarkdownView.js';

function renderMarkdown(source, title) {
  const device = createFakeDevice();
  render(
    <ServicesContext value={{ device }}>
      <MarkdownView source={source} title={title} />
    </ServicesContext>,
  );
  return device;
}

test('gives a heading its role', () => {
  renderMarkdown('## First *steps*');

  expect(screen.getByRole('heading', { name: 'First steps' })).toBeOnTheScreen();
});

test('omits a top-level heading that repeats the title', () => {
  renderMarkdown('# Outage\n\nText', 'Outage');

  expect(screen.root).toHaveTextContent('Text');
});

test('a link to a distant heading shows that heading', async () => {
  renderMarkdown(`[Undo](#roll-back)\n\n${'Step\n\n'.repeat(1000)}## Roll back`);

  fireEvent.press(screen.getByRole('link', { name: 'Undo' }));

  expect(await screen.findByRole('heading', { name: 'Roll back' })).toBeOnTheScreen();
});

test('shows each cell of a table', () => {
  renderMarkdown('| Level | Call |\n|-|-|\n| Major | **Lead** |');

  expect(screen.root).toHaveTextContent('LevelCallMajorLead');
});

test('shows the state of each task', () => {
  renderMarkdown('- [x] Deploy\n- [ ] Verify');

  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Done',
    'Not done',
  ]);
});

test('numbers a list from its first number', () => {
  renderMarkdown('3. Drain\n3. Restart');

  expect(screen.root).toHaveTextContent('3.Drain4.Restart');
});

test('shows front matter as written and not as a heading', () => {
  renderMarkdown('---\ntitle: Outage\nweight: 20\n---\nText');

  expect(screen.getByText('title: Outage\nweight: 20')).not.toHaveProp('role', 'heading');
});

test.each([
  ['```sh title="Deploy"\nls\n```', 'sh'],
  ['    ls', 'Code'],
])('labels the code block %j as %s', (source, expectedLabel) => {
  renderMarkdown(source);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('keeps HTML inside a code block', () => {
  renderMarkdown('```html\n<script src="a.js"></script>\n```');

  expect(screen.getByText('<script src="a.js"></script>')).toBeOnTheScreen();
});

test.each([
  ['a script block', '<script>\nalert(1)\n\nalert(2)\n</script>\n\nSafe text'],
  ['an inline script', 'Safe <script>*alert*(1)</script>text'],
  ['an inline style', 'Safe <STYLE>p {}</STYLE>text'],
  ['a comment', '<!-- note\n\nto self -->\n\nSafe text'],
  ['inline tags', 'Safe <b onclick="alert(1)">text</b><img src=x onerror=alert(1)>'],
  ['a block inside a quote', '> <iframe src="https://example.com"></iframe>\n\nSafe text'],
])('strips %s', (description, source) => {
  renderMarkdown(source);

  expect(screen.root).toHaveTextContent('Safe text');
});

test.each([
  ['[Guide](https://example.com/a)', 'https://example.com/a'],
  ['[Guide][1]\n\n[1]: mailto:ops@example.com', 'mailto:ops@example.com'],
  ['See https://example.com/b', 'https://example.com/b'],
])('opens the link in %j', (source, expectedUrl) => {
  const device = renderMarkdown(source);

  fireEvent.press(screen.getByRole('link'));

  expect(device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'JaVa&#83;cript:alert(1)',
  'file:///notes.txt',
  'data:image/png;base64,AAAA',
  'intent://scan',
  'milepost://join/K7M2QX9A',
  '../other.md',
])('does not link to %s', (url) => {
  renderMarkdown(`[Guide](${url})`);

  expect(screen.getByText(/Guide/)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('names an image by its description', () => {
  renderMarkdown('![Pay *sheet*](https://example.com/sheet.png)');

  expect(screen.getByLabelText('Pay sheet')).toBeOnTheScreen();
});

test('replaces an image that is not served over HTTPS with its description', () => {
  renderMarkdown('![Pay sheet](http://example.com/sheet.png)');

  expect(screen.getByText('Image not available: Pay sheet')).toBeOnTheScreen();
});

test.each([
  ['paragraphs', 'Entry\n\n'.repeat(2000)],
  ['list items', '- Entry\n'.repeat(2000)],
])('mounts only the first of 2,000 %s', (description, source) => {
  renderMarkdown(source);

  expect(screen.getAllByText('Entry').length).toBeLessThan(50);
});

test('renders any mix of syntax without throwing', () => {
  const fragments = [
    '\n',
    '\n\n',
    '- ',
    '1. ',
    '> ',
    '# ',
    '[x] ',
    '|',
    '|-|\n',
    '---\n',
    '```',
    '*',
    'a',
    'a: ',
    '![',
    '[',
    '](#a)',
    '<script>',
    '</script>',
    '<br>',
    '    ',
  ];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments), { size: 'medium' }), (parts) => {
      expect(() => renderMarkdown(parts.join(''))).not.toThrow();
      screen.unmount();
    }),
    { seed: 1, numRuns: 60 },
  );
});
