import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { renderWithProviders } from '@test/screens/renderWithProviders';

import { useSampleState } from './useSampleState';

/** Emits 2 s of samples at 50 Hz, each in a React batch of its own. */
async function countRenders(processSample) {
  const onRender = jest.fn();
  function SampleConsumer() {
    onRender(useSampleState(processSample));
    return null;
  }
  const { services } = await renderWithProviders(<SampleConsumer />);
  onRender.mockClear();

  for (const index of range(100)) {
    await act(() =>
      services.motionSensors.emitSample({ timestampSeconds: index / 50 }),
    );
  }
  return onRender.mock.calls.length;
}

it('processes every sample but renders at most 10 times a second', async () => {
  const processSample = jest.fn(sample => sample.timestampSeconds);

  const renderCount = await countRenders(processSample);

  expect(processSample).toHaveBeenCalledTimes(100);
  expect(renderCount).toBeGreaterThan(15);
  expect(renderCount).toBeLessThanOrEqual(20);
});

it('does not render again for an equal result', async () => {
  expect(await countRenders(() => ({ tiltDeg: 30 }))).toBe(1);
});
