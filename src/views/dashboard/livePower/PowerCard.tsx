import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

import { FlowDiagram } from './FlowDiagram';
import { listPowerFlows } from './powerFlows';
import { SkyCard } from './SkyCard';

interface CapacityBarProps {
  powerW: number;
  capacityKwp: number;
}

function CapacityBar({ powerW, capacityKwp }: CapacityBarProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent } = useFormatters();
  const sharePct = (powerW / (capacityKwp * 1000)) * 100;
  const label = t('dashboard.power.capacityShare', {
    percent: formatPercent(sharePct),
    capacity: formatDecimal(capacityKwp),
  });

  return (
    <View style={styles.capacity}>
      <ProgressBar
        label={label}
        progressPct={sharePct}
        color="production"
        height={6}
      />
      <AppText aria-hidden variant="caption" align="center">
        {label}
      </AppText>
    </View>
  );
}

/** Shows the live reading, or the day's forecast while there is none. */
export function PowerCard({ dashboard }: DashboardProps) {
  const { site, reading, freshness, connection, forecastDayKwh } = dashboard;
  const { t } = useTranslation();
  const { formatEnergyParts, formatPowerParts } = useFormatters();

  if (!reading) {
    return (
      <SkyCard
        dashboard={dashboard}
        label={t('dashboard.power.forecastToday')}
        quantity={formatEnergyParts(forecastDayKwh)}
      />
    );
  }

  const flows = listPowerFlows(reading);
  // A backup that was just made and restored has a recent reading, but no keys.
  const isLive = freshness === 'live' && connection !== 'no_credentials';
  return (
    <SkyCard
      dashboard={dashboard}
      label={t(`dashboard.power.${isLive ? 'producingNow' : 'lastReading'}`)}
      quantity={formatPowerParts(reading.powerW)}
    >
      {flows.length > 0 ? (
        <FlowDiagram
          flows={flows}
          batterySocPct={reading.batterySocPct}
          isLive={isLive}
        />
      ) : (
        <CapacityBar powerW={reading.powerW} capacityKwp={site.capacityKwp} />
      )}
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  capacity: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
});
