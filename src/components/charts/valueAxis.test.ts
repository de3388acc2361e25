import { scaleLinear } from 'd3-scale';
import fc from 'fast-check';

import { createValueAxis } from './valueAxis';

it('rounds the top up to a tick', () => {
  expect(createValueAxis([12, 55.9])).toEqual({
    min: 0,
    max: 60,
    ticks: [0, 20, 40, 60],
  });
});

it('fits the values more closely with a higher tick count', () => {
  expect(createValueAxis([-9, 67], 5).ticks).toEqual([-10, 0, 20, 40, 60]);
});

it('adds no tick for a value slightly above one', () => {
  expect(createValueAxis([0.418]).ticks).toEqual([0, 0.2, 0.4]);
});

it('gives small negative values a tick of their own', () => {
  expect(createValueAxis([-9, 55.9]).ticks).toEqual([-10, 0, 20, 40, 60]);
});

it.each([[[]], [[0, 0]], [[NaN, Infinity]]])('spans 0 to 1 for %p', values => {
  expect(createValueAxis(values)).toEqual({ min: 0, max: 1, ticks: [0, 1] });
});

function assertForAllValues(assertion) {
  const value = fc
    .integer({ min: -1e9, max: 1e9 })
    .map(integer => integer / 1e4);
  fc.assert(fc.property(fc.array(value), assertion), {
    seed: 1,
    numRuns: 2000,
  });
}

it('has two to seven ticks', () => {
  assertForAllValues(values => {
    const tickCount = createValueAxis(values).ticks.length;

    expect(tickCount).toBeGreaterThanOrEqual(2);
    expect(tickCount).toBeLessThanOrEqual(7);
  });
});

it('includes every value', () => {
  assertForAllValues(values => {
    const { min, max } = createValueAxis(values);

    expect(values.filter(value => value < min || value > max)).toEqual([]);
  });
});

it('has bounds that victory-native does not round again', () => {
  assertForAllValues(values => {
    const { min, max } = createValueAxis(values);
    const [top, bottom] = scaleLinear().domain([max, min]).nice().domain();

    expect(top - bottom).toBe(max - min);
  });
});
