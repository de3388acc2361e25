import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { EnergyBreakdown } from '@/domain/history/energyBreakdown';
import { ProportionBar } from '@/views/history/ProportionBar';

const BAR_HEIGHT = 40;

/** Replaces the hourly chart of a day that has a daily total but no readings. */
export function DailyTotalBar({ energy }: { energy: EnergyBreakdown }) {
  const { t } = useTranslation();

  return (
    <>
      <ProportionBar
        height={BAR_HEIGHT}
        parts={[
          { value: energy.selfSuppliedKwh ?? 0, color: 'selfSupplied' },
          { value: energy.exportKwh ?? 0, color: 'export' },
          { value: energy.unmeteredKwh, color: 'production' },
          { value: energy.importKwh ?? 0, color: 'import' },
        ]}
      />
      <AppText variant="caption">{t('history.chart.totalOnly')}</AppText>
    </>
  );
}
