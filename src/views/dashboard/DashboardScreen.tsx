import { BackfillCard } from '@/components/history/BackfillCard';

import { ConnectInverterCard } from './ConnectInverterCard';
import { ConnectionNotice } from './ConnectionNotice';
import { DashboardSkeleton } from './DashboardSkeleton';
import { ForecastCard } from './ForecastCard';
import { DashboardLayout } from './header/DashboardLayout';
import { PowerCard } from './livePower/PowerCard';
import { OutageNotice } from './OutageNotice';
import { FallbackPriceNotice } from './prices/FallbackPriceNotice';
import { PriceCard } from './prices/PriceCard';
import { RatiosCard } from './RatiosCard';
import { TodayTiles } from './TodayTiles';
import { useDashboard } from './useDashboard';

export function DashboardScreen() {
  const dashboard = useDashboard();
  const { site, connection, reading, total } = dashboard;
  const hasMeasurements = reading !== null || total !== null;

  if (connection === 'ok' && !hasMeasurements) {
    return (
      <DashboardLayout dashboard={dashboard}>
        <DashboardSkeleton />
      </DashboardLayout>
    );
  }

  return (
    <DashboardLayout dashboard={dashboard}>
      <ConnectionNotice dashboard={dashboard} />
      {connection === 'ok' && <OutageNotice dashboard={dashboard} />}
      <PowerCard dashboard={dashboard} />
      {connection === 'unlinked' && <ConnectInverterCard siteId={site.id} />}
      {hasMeasurements && <TodayTiles dashboard={dashboard} />}
      <FallbackPriceNotice dashboard={dashboard} />
      <BackfillCard siteId={site.id} />
      {hasMeasurements && <RatiosCard dashboard={dashboard} />}
      <ForecastCard dashboard={dashboard} />
      <PriceCard dashboard={dashboard} />
    </DashboardLayout>
  );
}
