import {
  calculateMartinRuizModifier,
  calculatePowerKwPerKwp,
  transposeHayDavies,
} from './panelPower';

const ZENITH = { east: 0, north: 0, up: 1 };
const SAMPLE = {
  hourAngleRad: 0,
  sunDirection: { east: 0, north: -0.866, up: 0.5 },
  globalHorizontalKwPerM2: 0.5,
  diffuseHorizontalKwPerM2: 0.2,
  directNormalKwPerM2: 0.6,
  anisotropyIndex: 0.4,
};

describe('transposeHayDavies', () => {
  it('preserves the global irradiance on a horizontal plane', () => {
    const { directKwPerM2, diffuseKwPerM2 } = transposeHayDavies(
      SAMPLE,
      0.5,
      1,
    );

    expect(directKwPerM2 + diffuseKwPerM2).toBeCloseTo(0.5, 9);
  });

  it('splits the irradiance on a 60° plane that faces the sun', () => {
    expect(transposeHayDavies(SAMPLE, 1, 0.5)).toEqual({
      directKwPerM2: expect.closeTo(0.76, 9),
      diffuseKwPerM2: expect.closeTo(0.115, 9),
    });
  });
});

describe('calculateMartinRuizModifier', () => {
  it.each([
    [1, 1],
    [0.5, 0.958],
    [0, 0],
  ])('maps cosIncidence %d to %d', (cosIncidence, expected) => {
    expect(calculateMartinRuizModifier(cosIncidence)).toBeCloseTo(expected, 3);
  });
});

describe('calculatePowerKwPerKwp', () => {
  it.each([
    [-8, 0.86],
    [17, 0.774],
  ])(
    'converts 1 kW/m² in air of %d °C to %d kW',
    (airTemperatureC, expectedKw) => {
      const sample = {
        ...SAMPLE,
        sunDirection: ZENITH,
        globalHorizontalKwPerM2: 1,
        diffuseHorizontalKwPerM2: 0,
        directNormalKwPerM2: 1,
      };

      expect(
        calculatePowerKwPerKwp(sample, ZENITH, airTemperatureC),
      ).toBeCloseTo(expectedKw, 6);
    },
  );
});
