import { getSliderScales } from './sliderScales';

it.each([
  [0.1, 1, 1],
  [9.8, 10, 20],
  [1000, 1000, 2000],
])(
  'offers a %d kWp site up to %d kWp and %d kWh',
  (capacityKwp, maxKwp, maxKwh) => {
    expect(getSliderScales(capacityKwp)).toMatchObject({
      addKwp: { max: maxKwp },
      batteryKwh: { max: maxKwh },
    });
  },
);
