import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import type { AppDialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useAppSelector } from '@/hooks/useStore';
import { selectStorageStatus } from '@/slices/runtime';
import { selectSites } from '@/slices/sites';

import { ProblemDetails } from './ProblemDetails';
import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';
import type { RestoreFlow, RestoreStep } from './useRestoreFlow';

type StepProps = Pick<
  AppDialogProps,
  'title' | 'action' | 'dismissLabel' | 'children'
>;

/** All steps share one modal, so it stays open from one to the next. */
export function RestoreDialog({
  step,
  chooseFile,
  confirmRestore,
  cancelRestore,
}: RestoreFlow & { step: RestoreStep }) {
  const { t } = useTranslation();
  const storageStatus = useAppSelector(selectStorageStatus);
  const hasSites = useAppSelector(selectSites).length > 0;
  const replacesData = storageStatus !== 'ready' || hasSites;

  function getProgressProps(title: string, progress: number): StepProps {
    return {
      title,
      dismissLabel: t('common.cancel'),
      children: <TaskProgress label={title} progress={progress} />,
    };
  }

  function getStepProps(): StepProps {
    switch (step.name) {
      case 'checking':
        return getProgressProps(t('backup.restore.checking'), step.progress);
      case 'rejected':
        return {
          title: t('backup.restore.rejectedTitle'),
          dismissLabel: t('common.close'),
          action: {
            label: t('backup.restore.chooseAnother'),
            onPress: chooseFile,
          },
          children: <ProblemDetails problem={step.problem} />,
        };
      case 'confirming':
        return {
          title: t('backup.restore.confirmTitle'),
          action: {
            label: t('backup.restore.confirm'),
            destructive: replacesData,
            onPress: () => confirmRestore(step.backup),
          },
          children: (
            <RestorePreview backup={step.backup} replacesData={replacesData} />
          ),
        };
      case 'restoring':
        return {
          ...getProgressProps(t('backup.restore.progress'), step.progress),
          // The button stays, so the second tap of a double tap cannot hit Cancel.
          action: {
            label: t('backup.restore.confirm'),
            loading: true,
            onPress: noop,
          },
        };
      case 'failed':
        return {
          title: t('backup.restore.failedTitle'),
          action: {
            label: t('common.retry'),
            onPress: () => confirmRestore(step.backup),
          },
          children: (
            <>
              <AppText role="alert">{t('common.saveFailed')}</AppText>
              {hasSites && (
                <AppText color="onSurfaceVariant">
                  {t('backup.restore.unchanged')}
                </AppText>
              )}
            </>
          ),
        };
    }
  }

  const stepProps = getStepProps();
  useAnnouncement(stepProps.title);

  return (
    <AppDialog
      visible
      dismissOnBackdrop={false}
      onDismiss={cancelRestore}
      {...stepProps}
    />
  );
}
