import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { DialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { SliderField } from '@/components/forms/SliderField';
import { DialogRow } from '@/components/lists/DialogRow';
import type { Site } from '@/domain/entities/site';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { saveAlertRule } from '@/workflows/alerts/saveAlertRule';

const THRESHOLD_PCT_RANGE = { min: 5, max: 90 };
const THRESHOLD_STEP_PCT = 5;
/** Weather alone triggers this threshold on about one day in eight. */
const FREQUENT_ALERT_PCT = 30;

interface ProductionThresholdDialogProps extends DialogProps {
  site: Site;
}

function ProductionThresholdDialog({
  site,
  ...dialog
}: ProductionThresholdDialogProps) {
  const { t } = useTranslation();
  const { formatEnergy, formatPercent, formatPercentParts } = useFormatters();
  const dispatch = useAppDispatch();
  const { lowProductionPct } = useSiteRules(site);
  const [thresholdPct, setThresholdPct] = useState(lowProductionPct);
  const today = useToday(site.timeZone);
  const expectedKwh = useMemo(
    () => createSiteForecast(site).getDayKwh(today),
    [site, today],
  );

  function saveThreshold() {
    dispatch(
      saveAlertRule(site, 'low_production', { threshold: thresholdPct }),
    );
    dialog.onDismiss();
  }

  return (
    <AppDialog
      {...dialog}
      action={{ label: t('common.save'), onPress: saveThreshold }}
    >
      <SliderField
        label={t('alerts.lowProduction.label')}
        value={thresholdPct}
        quantity={formatPercentParts(thresholdPct)}
        range={THRESHOLD_PCT_RANGE}
        step={THRESHOLD_STEP_PCT}
        onChange={setThresholdPct}
      />
      {expectedKwh > 0 && (
        <AppText>
          {t('alerts.lowProduction.example', {
            energy: formatEnergy((expectedKwh * thresholdPct) / 100),
            expected: formatEnergy(expectedKwh),
          })}
        </AppText>
      )}
      <AppText
        variant="caption"
        color={
          thresholdPct > FREQUENT_ALERT_PCT ? 'warning' : 'onSurfaceVariant'
        }
      >
        {t('alerts.lowProduction.hint', {
          percent: formatPercent(FREQUENT_ALERT_PCT),
        })}
      </AppText>
    </AppDialog>
  );
}

export function ProductionThresholdRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { lowProductionPct } = useSiteRules(site);

  return (
    <DialogRow
      icon="tune-variant"
      title={t('alerts.lowProduction.title')}
      value={t('alerts.lowProduction.value', {
        percent: formatPercent(lowProductionPct),
      })}
      renderDialog={dialog => (
        <ProductionThresholdDialog {...dialog} site={site} />
      )}
    />
  );
}
