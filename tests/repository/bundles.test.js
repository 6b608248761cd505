import { buildSync } from 'esbuild';

/** Returns the top-level directory of every repository file that `entryFile` can load. */
function listSourceDirectories(entryFile) {
  const { metafile } = buildSync({
    entryPoints: [entryFile],
    bundle: true,
    write: false,
    metafile: true,
    format: 'esm',
    packages: 'external',
    platform: 'node',
    loader: { '.js': 'jsx', '.ttf': 'empty' },
  });
  return [...new Set(Object.keys(metafile.inputs).map((file) => file.split('/')[0]))].sort();
}

test('the production app holds nothing from dev/', () => {
  expect(listSourceDirectories('index.js')).toEqual(['assets', 'domain', 'index.js', 'src']);
});

test('the production functions hold nothing from dev/', () => {
  expect(listSourceDirectories('functions/index.js')).toEqual(['domain', 'functions']);
});
