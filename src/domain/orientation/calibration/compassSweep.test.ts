import { sortBy } from 'es-toolkit';
import { vec3 } from 'gl-matrix';

import { BERLIN_FIELD, connectPhone } from '@test/orientation/connectPhone';

import { createCompassSweep } from './compassSweep';

function runSweep(scriptName, transformField = (fieldUt, _seconds) => fieldUt) {
  const sweep = createCompassSweep(BERLIN_FIELD.fieldNormUt);
  const phone = connectPhone(sample =>
    sweep.processSample({
      ...sample,
      rawMagneticFieldUt: transformField(
        sample.rawMagneticFieldUt,
        sample.timestampSeconds,
      ),
    }),
  );
  phone.startScript(scriptName);
  return { verdict: phone.advanceSeconds(61), states: phone.results };
}

it('finds the hard-iron offset from a figure eight', () => {
  expect(runSweep('figureEight').verdict).toEqual({
    status: 'accepted',
    quality: 'good',
    offsetUt: [62, -140, 385].map(offsetUt => expect.closeTo(offsetUt, 0)),
  });
});

it('finds the hard-iron offset despite soft iron', () => {
  const applySoftIron = ([x, y, z]) => [
    x + 0.06 * z,
    0.94 * y,
    1.06 * z + 0.06 * x,
  ];

  const { verdict } = runSweep('figureEight', applySoftIron);

  expect(
    vec3.distance(verdict.offsetUt, applySoftIron([62, -140, 385])),
  ).toBeLessThan(0.3);
});

it('reports progress that only rises', () => {
  const states = runSweep('figureEight').states.filter(
    state => state.status === 'sweeping',
  );

  expect(states).toEqual(sortBy(states, ['progressPct']));
  expect(states.at(-1).progressPct).toBeGreaterThan(80);
});

it('rejects a sweep in one plane', () => {
  expect(runSweep('planarSweep').verdict.reason).toBe('planar');
});

it('rejects a phone that hardly moves', () => {
  expect(runSweep('wobble').verdict.reason).toBe('incomplete');
});

it('rejects a field that changes during the sweep', () => {
  const { verdict } = runSweep('figureEight', ([x, y, z], seconds) => [
    x + 20 * Math.sin(5 * Math.min(seconds, 10)),
    y,
    z,
  ]);

  expect(verdict.reason).toBe('distorted');
});

it('rejects a field 30% under the model', () => {
  const { verdict } = runSweep('figureEight', field =>
    field.map(componentUt => 0.7 * componentUt),
  );

  expect(verdict.reason).toBe('wrongStrength');
});

it('reports a missing uncalibrated stream within 4 s', () => {
  const sweep = createCompassSweep(BERLIN_FIELD.fieldNormUt);
  const phone = connectPhone(sweep.processSample, { hasMagnetometer: false });

  expect(phone.advanceSeconds(4).reason).toBe('noData');
});
