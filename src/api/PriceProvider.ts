import type { PricePoint } from '@/domain/entities/pricePoint';
import type { IsoDateTime } from '@/domain/entities/primitives';

export interface PriceRequest {
  token: string;
  /** EIC code of the bidding zone. */
  zone: string;
  start: IsoDateTime;
  /** Exclusive. */
  end: IsoDateTime;
}

export interface PriceProvider {
  /**
   * Resolves with the published day-ahead prices in ascending order, which can
   * be none. Rejects with a `ProviderError`.
   */
  fetchPrices(request: PriceRequest): Promise<PricePoint[]>;
}
