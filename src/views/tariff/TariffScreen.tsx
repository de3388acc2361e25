import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { NumberField } from '@/components/forms/NumberField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { StackScreen } from '@/components/screens/StackScreen';
import { RecalculationProgress } from '@/components/site/RecalculationProgress';
import { TariffFields } from '@/components/tariffForm/TariffFields';
import { useTariffForm } from '@/components/tariffForm/useTariffForm';
import type { Site } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import { selectSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

import { EarlierTariffs } from './EarlierTariffs';
import { EffectiveDateDialog } from './EffectiveDateDialog';
import { useSaveTariff } from './useSaveTariff';

interface TariffEditorProps {
  site: Site;
  focusToken?: boolean;
}

function TariffEditor({ site, focusToken }: TariffEditorProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const goBack = useGoBack();
  const link = useAppSelector(state => selectSiteLink(state, site.id));
  const form = useTariffForm(site);
  const { discardDialog, allowNavigation } = useDiscardConfirmation(
    form.formState.isDirty,
  );
  const { submitValues, unconfirmedValues, saveValues, cancelSave, isSaving } =
    useSaveTariff(site, () => {
      showSnackbar(t('tariff.saved'));
      allowNavigation();
      goBack();
    });

  const { setFocus } = form;
  useEffect(() => {
    if (focusToken) setFocus('token');
  }, [focusToken, setFocus]);

  return (
    <StackScreen
      title={t('tariff.title')}
      subtitle={site.name}
      footer={
        <>
          <RecalculationProgress siteId={site.id} />
          <PillButton
            label={t('common.save')}
            loading={isSaving}
            onPress={() => void form.handleSubmit(submitValues)()}
          />
        </>
      }
    >
      <TariffFields form={form} />
      {link?.hasMeter === false && (
        <Card title={t('tariff.noMeter')}>
          <NumberField
            control={form.control}
            name="assumedSelfConsumptionPct"
            label={t('tariff.selfConsumption')}
            hint={t('tariff.selfConsumptionHint')}
            range={SITE_RANGES.assumedSelfConsumptionPct}
            unit="%"
          />
        </Card>
      )}
      <EarlierTariffs site={site} />
      {unconfirmedValues &&
        (unconfirmedValues.currency === site.currency ? (
          <EffectiveDateDialog
            site={site}
            onConfirm={fromDate => saveValues(unconfirmedValues, fromDate)}
            onDismiss={cancelSave}
          />
        ) : (
          <ConfirmDialog
            visible
            title={t('tariff.currencyChange.title', {
              currency: unconfirmedValues.currency,
            })}
            message={t('tariff.currencyChange.message')}
            confirmLabel={t('tariff.scope.apply')}
            onConfirm={() => saveValues(unconfirmedValues, null)}
            onDismiss={cancelSave}
          />
        ))}
      {discardDialog}
    </StackScreen>
  );
}

export function TariffScreen({ route }: StackProps<'Tariff'>) {
  const site = useAppSelector(state => selectSite(state, route.params.siteId));
  return (
    site && (
      <TariffEditor
        key={site.id}
        site={site}
        focusToken={route.params.focusToken}
      />
    )
  );
}
