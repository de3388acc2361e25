// Exports the production Hermes bundles and checks their contents and size.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleProblems } from './findBundleProblems';

const OUTPUT_DIRECTORY = 'dist/production';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({ bundle: z.string() }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(fileName: string): unknown {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'),
  );
}

// hermes-compiler has no binary for Linux on Arm.
const hasHermesCompiler =
  process.platform !== 'linux' || process.arch === 'x64';
const bytecodeFlag = hasHermesCompiler ? '' : '--no-bytecode';

const exportResult = spawnSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`,
  { shell: true, stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
);
if (exportResult.status !== 0) process.exit(1);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  console.log(`${platform} bundle: ${(sizeBytes / 1e6).toFixed(2)} MB`);

  for (const problem of findBundleProblems({
    sizeBytes,
    sourcePaths: sources,
  })) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
