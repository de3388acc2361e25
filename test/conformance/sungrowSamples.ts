import { connectToSungrowServer } from '@test/servers/sungrowConnection';

import { readSampleJson } from './samples';

/** Serves the sample once, or each response once where the sample is an array. */
export function serveSample(endpoint: string, samplePath: string, state = {}) {
  const bodies = [readSampleJson('sungrow', samplePath)].flat();
  return connectToSungrowServer({
    ...state,
    responses: { [endpoint]: bodies.map(body => ({ body })) },
  });
}
