const MAX_BUNDLE_BYTES = 10_000_000;

interface Bundle {
  sizeBytes: number;
  /** The source map's `sources`: paths from the project root, as "/src/App.tsx". */
  sourcePaths: string[];
}

/** Returns one message for each reason not to release the bundle. */
export function findBundleProblems({ sizeBytes, sourcePaths }: Bundle) {
  const problems = sourcePaths
    .filter(sourcePath => /^\/(dev|test)\//.test(sourcePath))
    .map(sourcePath => `contains ${sourcePath}`);
  // A change in the path format would otherwise disable the check above.
  if (!sourcePaths.includes('/index.ts')) {
    problems.push('source map does not list /index.ts');
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`${sizeBytes} bytes exceed the limit of ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}
