import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { createFormResolver } from '@/components/forms/createFormResolver';
import { NumberField } from '@/components/forms/NumberField';
import { usePriceSchema } from '@/components/forms/usePriceSchema';
import { DialogRow } from '@/components/lists/DialogRow';
import type { Site } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppDispatch } from '@/hooks/useStore';
import { saveAlertRule } from '@/workflows/alerts/saveAlertRule';

import { TodayPriceRange } from './TodayPriceRange';

interface PriceThresholdDialogProps extends DialogProps {
  site: Site;
}

function PriceThresholdDialog({ site, ...dialog }: PriceThresholdDialogProps) {
  const { t } = useTranslation();
  const { formatNumberInput, getCurrencySymbol } = useFormatters();
  const dispatch = useAppDispatch();
  const { spikePricePerKwh } = useSiteRules(site);
  const createPriceSchema = usePriceSchema();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(
      z.object({ threshold: createPriceSchema(site.currency) }),
    ),
    defaultValues: { threshold: formatNumberInput(spikePricePerKwh) },
  });

  function submitForm() {
    void handleSubmit(changes => {
      dispatch(saveAlertRule(site, 'price_spike', changes));
      dialog.onDismiss();
    })();
  }

  return (
    <AppDialog
      {...dialog}
      dismissOnBackdrop={false}
      action={{ label: t('common.save'), onPress: submitForm }}
    >
      <TodayPriceRange site={site} />
      <NumberField
        control={control}
        name="threshold"
        label={t('alerts.priceSpike.label')}
        hint={t('alerts.priceSpike.hint')}
        range={SITE_RANGES.fixedTariff}
        unit={`${getCurrencySymbol(site.currency)}/kWh`}
        onSubmitEditing={submitForm}
      />
    </AppDialog>
  );
}

export function PriceThresholdRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { spikePricePerKwh } = useSiteRules(site);

  return (
    <DialogRow
      icon="tune-variant"
      title={t('alerts.priceSpike.title')}
      value={t('alerts.priceSpike.value', {
        price: formatPrice(spikePricePerKwh, site.currency),
      })}
      renderDialog={dialog => <PriceThresholdDialog {...dialog} site={site} />}
    />
  );
}
