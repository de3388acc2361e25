import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Coordinates } from '@/domain/entities/site';

export type TabRoutes = {
  Dashboard: undefined;
  History: undefined;
  Calendar: undefined;
  Insights: undefined;
  More: undefined;
};

export type StackRoutes = {
  /** The tabs, or Welcome while no site exists. */
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  /** Adds a site, or edits the one with `siteId`. */
  SiteSetup:
    | {
        siteId?: string;
        /** Set by the Orientation screen when it returns to the form. */
        measured?: { tiltDeg: number; azimuthDeg: number | null };
      }
    | undefined;
  InverterLink: { siteId: string };
  Simulator: undefined;
  Tariff: { siteId: string; focusToken?: boolean };
  Day: { date: IsoDate };
  Alerts: { siteId: string };
  Settings: undefined;
  Backup: undefined;
  Sites: undefined;
  Site: { siteId: string };
  About: undefined;
  Licenses: undefined;
  Reports: { range?: DateRange } | undefined;
  /** With `coordinates`, it measures for the SiteSetup form below it. */
  Orientation: { siteId: string } | { coordinates: Coordinates };
};

export type StackProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
