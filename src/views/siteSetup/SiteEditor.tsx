import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { StackScreen } from '@/components/screens/StackScreen';
import { RecalculationProgress } from '@/components/site/RecalculationProgress';
import type { Site } from '@/domain/entities/site';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { editSite } from '@/workflows/sites/editSite';

import { CostFields } from './CostFields';
import { useLocationInput } from './location/useLocationInput';
import { SystemFields } from './SystemFields';
import { useCostForm } from './useCostForm';
import { useSystemForm } from './useSystemForm';

/** The first and the last step on one page. The tariff has its own screen. */
export function SiteEditor({ site }: { site: Site }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const goBack = useGoBack();
  const today = useToday(site.timeZone);
  const systemForm = useSystemForm(site);
  const location = useLocationInput(systemForm);
  const costForm = useCostForm(site.currency, today, site);
  const isSystemDirty = systemForm.formState.isDirty;
  const isCostDirty = costForm.formState.isDirty;
  const { discardDialog, allowNavigation } = useDiscardConfirmation(
    isSystemDirty || isCostDirty,
  );

  const submitForms = systemForm.handleSubmit(system =>
    costForm.handleSubmit(async cost => {
      await dispatch(editSite(site.id, { ...system, ...cost }));
      showSnackbar(t('siteForm.saved'));
      allowNavigation();
      goBack();
    })(),
  );
  const submission = useAsyncAction(() => submitForms());

  return (
    <StackScreen
      title={t('siteForm.editTitle')}
      footer={
        <>
          <RecalculationProgress siteId={site.id} />
          <PillButton
            label={t('common.save')}
            loading={submission.isPending}
            onPress={submission.start}
          />
        </>
      }
    >
      <SystemFields form={systemForm} location={location} />
      <CostFields form={costForm} currency={site.currency} today={today} />
      {discardDialog}
    </StackScreen>
  );
}
