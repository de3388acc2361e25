import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { SliderField } from '@/components/forms/SliderField';
import { ListRow } from '@/components/lists/ListRow';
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

interface ProductionThresholdDialogProps {
  site: Site;
  onDismiss: () => void;
}

function ProductionThresholdDialog({
  site,
  onDismiss,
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
    onDismiss();
  }

  return (
    <AppDialog
      visible
      title={t('alerts.lowProduction.title')}
      action={{ label: t('common.save'), onPress: saveThreshold }}
      onDismiss={onDismiss}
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
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="tune-variant"
        title={t('alerts.lowProduction.title')}
        value={t('alerts.lowProduction.value', {
          percent: formatPercent(lowProductionPct),
        })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ProductionThresholdDialog
          site={site}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
