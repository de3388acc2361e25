import type { Settings } from '@/domain/entities/settings';

const KWH_PER_MWH = 1000;

/** Below this, MWh values that tell days apart have too many digits for a cell. */
const MIN_MWH_SCALE_KWH = 10;

interface CellFormat {
  unit: Settings['units'];
  kwhPerUnit: number;
  digitCount: number;
}

function getKwhDigitCount(scaleMaxKwh: number): number {
  if (scaleMaxKwh <= 2) return 2;
  return scaleMaxKwh <= 20 ? 1 : 0;
}

/** One format for all days of a month, with at most four digits up to 1,000 kWp. */
export function getCellFormat(
  scaleMaxKwh: number,
  preferredUnit: Settings['units'],
): CellFormat {
  if (preferredUnit === 'MWh' && scaleMaxKwh >= MIN_MWH_SCALE_KWH) {
    return {
      unit: 'MWh',
      kwhPerUnit: KWH_PER_MWH,
      digitCount: scaleMaxKwh <= KWH_PER_MWH ? 3 : 2,
    };
  }
  return {
    unit: 'kWh',
    kwhPerUnit: 1,
    digitCount: getKwhDigitCount(scaleMaxKwh),
  };
}
