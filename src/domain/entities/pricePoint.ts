import type { IsoDateTime } from './primitives';

/** A wholesale price at the market's own resolution. `end` is exclusive. */
export interface PricePoint {
  zone: string;
  start: IsoDateTime;
  end: IsoDateTime;
  pricePerMwh: number;
  currency: string;
  source: 'entsoe' | 'fallback';
}
