import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getSamplePath(...segments: string[]): string {
  const samplesDirectory = process.env.SAMPLES_DIRECTORY;
  if (!samplesDirectory) {
    throw new Error(
      'SAMPLES_DIRECTORY is unset. Set it to the directory of the third-party samples: SAMPLES_DIRECTORY=path/to/samples npm run test:conformance',
    );
  }
  return path.resolve(samplesDirectory, ...segments);
}

export function readSampleText(...segments: string[]): string {
  return readFileSync(getSamplePath(...segments), 'utf8');
}

export function readSampleJson(...segments: string[]) {
  return JSON.parse(readSampleText(...segments));
}
