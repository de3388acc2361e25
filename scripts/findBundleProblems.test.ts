import { findBundleProblems } from './findBundleProblems';

function buildBundle({ sizeBytes = 10_000_000, sourcePath = '/src/App.tsx' }) {
  return { sizeBytes, sourcePaths: ['/index.ts', sourcePath] };
}

it('accepts 10 MB of production code', () => {
  expect(findBundleProblems(buildBundle({}))).toEqual([]);
});

it('accepts a dev directory inside a package', () => {
  const bundle = buildBundle({ sourcePath: '/node_modules/a/dev/index.js' });

  expect(findBundleProblems(bundle)).toEqual([]);
});

it.each(['/dev/fakeInverter.ts', '/test/builders.ts'])(
  'reports %s',
  sourcePath => {
    expect(findBundleProblems(buildBundle({ sourcePath }))).toEqual([
      `contains ${sourcePath}`,
    ]);
  },
);

it('reports a bundle over 10 MB', () => {
  expect(findBundleProblems(buildBundle({ sizeBytes: 10_000_001 }))).toEqual([
    '10000001 bytes exceed the limit of 10000000',
  ]);
});

it('reports a source map in another path format', () => {
  const bundle = { sizeBytes: 1, sourcePaths: ['/project/index.ts'] };

  expect(findBundleProblems(bundle)).toEqual([
    'source map does not list /index.ts',
  ]);
});
