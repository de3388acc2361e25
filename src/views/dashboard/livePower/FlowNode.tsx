import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FigureGroup } from '@/components/figures/FigureGroup';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { RADII, SPACING } from '@/theme/tokens';
import { FONTS, TABULAR_FIGURES } from '@/theme/typography';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { PowerFlow } from './powerFlows';
import { getFlowColor } from './powerFlows';

/** Three columns share the card, and a value cannot wrap. */
const MAX_FONT_SCALE = 1.4;

const GRID_LABEL_KEYS = {
  outbound: 'dashboard.power.toGrid',
  inbound: 'dashboard.power.fromGrid',
  idle: 'dashboard.power.grid',
} as const;

const BATTERY_STATE_KEYS = {
  outbound: 'dashboard.power.charging',
  inbound: 'dashboard.power.discharging',
  idle: undefined,
} as const;

const BATTERY_ICON_LEVELS = [10, 20, 30, 40, 50, 60, 70, 80, 90] as const;

function getBatteryIcon(socPct: number | null, isCharging: boolean): IconName {
  const level = BATTERY_ICON_LEVELS.find(
    levelPct => levelPct >= (socPct ?? 100),
  );
  if (isCharging) return `battery-charging-${level ?? 100}`;
  if (socPct === 0) return 'battery-outline';
  return level ? `battery-${level}` : 'battery';
}

interface FlowNodeProps {
  flow: PowerFlow;
  batterySocPct: number | null;
}

interface NodeContent {
  icon: IconName;
  label: string;
  /** Tells screen readers the direction where `label` does not. */
  state?: string;
}

function useNodeContent({ flow, batterySocPct }: FlowNodeProps): NodeContent {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (flow.node === 'home')
    return { icon: 'home-outline', label: t('dashboard.power.home') };
  if (flow.node === 'grid')
    return {
      icon: 'transmission-tower',
      label: t(GRID_LABEL_KEYS[flow.direction]),
    };

  const icon = getBatteryIcon(batterySocPct, flow.direction === 'outbound');
  const stateKey = BATTERY_STATE_KEYS[flow.direction];
  const label =
    batterySocPct === null
      ? t('dashboard.power.battery')
      : t('dashboard.power.batteryLevel', {
          percent: formatPercent(batterySocPct),
        });
  return { icon, label, state: stateKey && t(stateKey) };
}

export function FlowNode({ flow, batterySocPct }: FlowNodeProps) {
  const { formatPower } = useFormatters();
  const { icon, label, state } = useNodeContent({ flow, batterySocPct });
  const iconBackground = useBackgroundStyle('surfaceDisabled');
  const power = formatPower(flow.powerW);

  return (
    <FigureGroup labelParts={[label, state, power]} style={styles.node}>
      <View style={[styles.icon, iconBackground]}>
        <Icon name={icon} color={getFlowColor(flow)} />
      </View>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[FONTS.bold, TABULAR_FIGURES]}
      >
        {power}
      </AppText>
      <AppText
        variant="caption"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  node: { flex: 1, alignItems: 'center' },
  icon: { marginBottom: SPACING.xs, padding: 9, borderRadius: RADII.pill },
});
