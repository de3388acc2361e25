import type { Plant } from '@/api/InverterProvider';

export interface FakePlant extends Plant {
  capacityKwp: number;
  /** 0 without a battery. */
  batteryKwh: number;
  /** Without a meter, the inverter also stops reporting at night. */
  hasMeter: boolean;
  /** Multiplies the load of one household. */
  loadFactor: number;
}

export const PLANTS = {
  battery: {
    id: '1298491919448631801',
    name: 'Home roof',
    capacityKwp: 9.8,
    batteryKwh: 7.7,
    hasMeter: true,
    loadFactor: 1.25,
  },
  noBattery: {
    id: '1298491919448631802',
    name: 'Lake house',
    capacityKwp: 6.4,
    batteryKwh: 0,
    hasMeter: true,
    loadFactor: 0.9,
  },
  noMeter: {
    id: '1298491919448631803',
    name: 'Barn',
    capacityKwp: 4.2,
    batteryKwh: 0,
    hasMeter: false,
    loadFactor: 0,
  },
  tiny: {
    id: '1298491919448631804',
    name: 'Garden shed',
    capacityKwp: 0.1,
    batteryKwh: 0,
    hasMeter: true,
    loadFactor: 0.02,
  },
  huge: {
    id: '1298491919448631805',
    name: 'Logistics centre',
    capacityKwp: 1000,
    batteryKwh: 0,
    hasMeter: true,
    loadFactor: 220,
  },
} satisfies Record<string, FakePlant>;
