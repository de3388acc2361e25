import { sumBy } from 'es-toolkit';

import { toRadians } from '@/domain/angles';

import {
  calculateErbsDiffuseFraction,
  synthesizeDayWeather,
} from './irradiance';

describe('calculateErbsDiffuseFraction', () => {
  it.each([
    [70, 0.391],
    [100, 0.429],
  ])(
    'selects the correlation for a sunset hour angle of %d°',
    (angleDeg, expected) => {
      expect(
        calculateErbsDiffuseFraction(0.5, toRadians(angleDeg)),
      ).toBeCloseTo(expected, 3);
    },
  );

  it('clamps to 1 for a low clearness index', () => {
    expect(calculateErbsDiffuseFraction(0.1, toRadians(70))).toBe(1);
  });
});

describe('synthesizeDayWeather', () => {
  it('distributes clearnessIndex × extraterrestrial irradiation', () => {
    // 43° N receives 33.8 MJ/m² (9.38 kWh/m²) above the atmosphere on 15 April.
    const climate = {
      dayOfYear: 105,
      clearnessIndex: 0.5,
      airTemperatureC: 10,
    };

    const { samples, stepHours } = synthesizeDayWeather(43, climate);

    expect(
      sumBy(samples, sample => sample.globalHorizontalKwPerM2 * stepHours),
    ).toBeCloseTo(4.69, 2);
  });
});
