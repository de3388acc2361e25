export interface SliderScale {
  max: number;
  step: number;
}

const LARGEST_SCALE = { max: 2000, step: 50 };

const SCALES: SliderScale[] = [
  { max: 1, step: 0.05 },
  { max: 2, step: 0.1 },
  { max: 5, step: 0.1 },
  { max: 10, step: 0.1 },
  { max: 20, step: 0.5 },
  { max: 50, step: 1 },
  { max: 100, step: 1 },
  { max: 200, step: 5 },
  { max: 500, step: 10 },
  { max: 1000, step: 10 },
];

const MAX_BATTERY_KWH_PER_KWP = 2;

function findScale(value: number): SliderScale {
  return SCALES.find(({ max }) => max >= value) ?? LARGEST_SCALE;
}

/** Sized for the site. The fields also accept values beyond the sliders. */
export function getSliderScales(capacityKwp: number) {
  return {
    addKwp: findScale(capacityKwp),
    batteryKwh: findScale(capacityKwp * MAX_BATTERY_KWH_PER_KWP),
  };
}
