import type { DailyTotal } from '@/domain/entities/energy';
import type { InverterLink } from '@/domain/entities/inverterLink';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { ImportPrice } from '@/domain/tariff/importPrices';
import type { TimeSpan } from '@/domain/time/localTime';

import type { SiteRules } from './siteRules';

/** Everything that the alerts of one site depend on. */
export interface SiteSnapshot {
  site: Site;
  rules: SiteRules;
  nowMs: number;
  today: IsoDate;
  link: InverterLink | null;
  /** When the inverter measured its newest reading. */
  lastReadingMs: number | null;
  todayTotal: DailyTotal | null;
  /** The import prices from yesterday to tomorrow, in ascending order. */
  prices: ImportPrice[];
}

export interface DayFigures {
  productionKwh: number;
  savings: number;
  measuredAtMs: number;
}

export type AlertContent =
  | { type: 'daily_summary'; figures: DayFigures | null }
  | { type: 'low_production'; figures: DayFigures; expectedKwh: number }
  | { type: 'offline'; lastReadingMs: number }
  | { type: 'price_spike'; peakPricePerKwh: number; spike: TimeSpan };

export interface Alert {
  site: Site;
  content: AlertContent;
  /** Alerts of one site and type whose periods overlap report the same event. */
  period: TimeSpan;
  /** Can be in the past. */
  dueAtMs: number;
}

export function getAlertId({ site, content, period }: Alert): string {
  return `${content.type}.${site.id}.${period.startMs}`;
}
