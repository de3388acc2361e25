import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { StackScreen } from '@/components/screens/StackScreen';
import { TariffFields } from '@/components/tariffForm/TariffFields';
import type { TariffFormOutput } from '@/components/tariffForm/useTariffForm';
import { useTariffForm } from '@/components/tariffForm/useTariffForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/tokens';
import type { StackProps } from '@/views/navigation/routes';
import { savePriceToken } from '@/workflows/prices/priceToken';
import { createSite } from '@/workflows/sites/createSite';

import { CostFields } from './CostFields';
import { useLocationInput } from './location/useLocationInput';
import { proposeTariffDefaults } from './proposeTariffDefaults';
import { StepIndicator } from './StepIndicator';
import { SystemFields } from './SystemFields';
import { useCostForm } from './useCostForm';
import { useStepIndex } from './useStepIndex';
import type { SystemValues } from './useSystemForm';
import { useSystemForm } from './useSystemForm';
import { YieldPreview } from './YieldPreview';

export function AddSiteSteps() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackProps<'SiteSetup'>['navigation']>();
  const { stepIndex, showNextStep } = useStepIndex();
  const [system, setSystem] = useState<SystemValues | null>(null);
  const [pricing, setPricing] = useState<TariffFormOutput | null>(null);
  const today = useToday(system?.timeZone ?? 'UTC');

  const systemForm = useSystemForm();
  const location = useLocationInput(systemForm);
  const tariffForm = useTariffForm();
  const currency = useWatch({ control: tariffForm.control, name: 'currency' });
  const costForm = useCostForm(currency, today);
  const { isDirty } = systemForm.formState;
  const { discardDialog } = useDiscardConfirmation(isDirty && stepIndex === 0);

  const systemStep = {
    fields: <SystemFields form={systemForm} location={location} />,
    buttonLabel: t('siteForm.nextTariff'),
    submitForm: systemForm.handleSubmit(values => {
      if (values.timeZone !== system?.timeZone)
        proposeTariffDefaults(tariffForm, values.timeZone);
      setSystem(values);
      showNextStep();
    }),
  };
  const tariffStep = {
    fields: <TariffFields form={tariffForm} />,
    buttonLabel: t('siteForm.nextCost'),
    submitForm: tariffForm.handleSubmit(values => {
      setPricing(values);
      showNextStep();
    }),
  };
  const costStep = {
    fields: (
      <>
        <CostFields form={costForm} currency={currency} today={today} />
        {system && <YieldPreview system={system} />}
      </>
    ),
    buttonLabel: t('siteForm.saveSite'),
    submitForm: costForm.handleSubmit(async cost => {
      if (!system || !pricing) return;
      const { tariff, token, ...siteFields } = pricing;
      if (token) await dispatch(savePriceToken(token));
      const site = await dispatch(
        createSite({ ...system, ...tariff, ...siteFields, ...cost }),
      );
      navigation.replace('InverterLink', { siteId: site.id });
    }),
  };

  const steps = [systemStep, tariffStep, costStep];
  const step = steps[stepIndex] ?? costStep;
  const submission = useAsyncAction(() => step.submitForm());
  const stepLabel = t('siteForm.step', {
    step: stepIndex + 1,
    total: steps.length,
  });
  useAnnouncement(stepLabel);

  return (
    <StackScreen
      // Each step starts at the top of the scroll view.
      key={stepIndex}
      title={t('siteForm.addTitle')}
      actions={
        <AppText variant="caption" style={styles.stepLabel}>
          {stepLabel}
        </AppText>
      }
      footer={
        <PillButton
          label={step.buttonLabel}
          loading={submission.isPending}
          onPress={submission.start}
        />
      }
    >
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      {step.fields}
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ stepLabel: { marginRight: SPACING.md } });
