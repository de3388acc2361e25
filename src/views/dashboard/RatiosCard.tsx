import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FigureGroup } from '@/components/figures/FigureGroup';
import { LegendItem } from '@/components/figures/LegendItem';
import { NO_ENERGY } from '@/domain/energy/energyTotals';
import {
  calculateSelfConsumptionPct,
  calculateSelfSufficiencyPct,
  calculateSelfSuppliedKwh,
} from '@/domain/energy/ratios';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { NoMeterCard } from './NoMeterCard';
import { RatioRing } from './RatioRing';
import type { DashboardProps } from './useDashboard';

/** At font scale 1. Below this width, the text wraps under the ring. */
const MIN_TEXT_WIDTH = 150;

interface RatioRowProps {
  title: string;
  caption?: string;
  ratioPct: number | null;
  remainderColor: ColorName;
  children: ReactNode;
}

function RatioRow({ title, caption, children, ...ring }: RatioRowProps) {
  const { formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const basisStyle = { flexBasis: MIN_TEXT_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      <RatioRing {...ring} />
      <View style={[styles.text, basisStyle]}>
        <FigureGroup
          labelParts={[title, formatPercent(ring.ratioPct), caption]}
          style={styles.heading}
        >
          <AppText variant="bodyStrong">{title}</AppText>
          {caption !== undefined && (
            <AppText variant="caption">{caption}</AppText>
          )}
        </FigureGroup>
        {children}
      </View>
    </View>
  );
}

export function RatiosCard({ dashboard }: DashboardProps) {
  const { link, reading, total } = dashboard;
  const { t } = useTranslation();
  const { formatEnergy } = useFormatters();
  if (link?.hasMeter === false) return <NoMeterCard />;

  const energy = total ?? NO_ENERGY;
  const { productionKwh, consumptionKwh, importKwh, exportKwh } = energy;
  const hasBattery = reading !== null && reading.batteryPowerW !== null;
  const retainedKwh = exportKwh === null ? null : productionKwh - exportKwh;

  // A battery that trades with the grid can make a difference negative.
  const formatDifference = (energyKwh: number | null) =>
    formatEnergy(energyKwh === null ? null : Math.max(0, energyKwh));

  return (
    <Card>
      <RatioRow
        title={t('dashboard.ratios.selfConsumption')}
        ratioPct={calculateSelfConsumptionPct(energy)}
        remainderColor="export"
      >
        <LegendItem
          color="selfSupplied"
          label={t(`dashboard.ratios.${hasBattery ? 'usedOrStored' : 'used'}`)}
          value={formatDifference(retainedKwh)}
        />
        <LegendItem
          color="export"
          label={t('dashboard.ratios.exported')}
          value={formatEnergy(exportKwh)}
        />
      </RatioRow>
      <Divider bold />
      <RatioRow
        title={t('dashboard.ratios.selfSufficiency')}
        caption={
          consumptionKwh === null
            ? undefined
            : t('dashboard.ratios.consumption', {
                energy: formatEnergy(consumptionKwh),
              })
        }
        ratioPct={calculateSelfSufficiencyPct(energy)}
        remainderColor="import"
      >
        <LegendItem
          color="selfSupplied"
          label={t(
            `dashboard.ratios.${hasBattery ? 'solarAndBattery' : 'solar'}`,
          )}
          value={formatDifference(calculateSelfSuppliedKwh(energy))}
        />
        <LegendItem
          color="import"
          label={t('dashboard.ratios.imported')}
          value={formatEnergy(importKwh)}
        />
      </RatioRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
