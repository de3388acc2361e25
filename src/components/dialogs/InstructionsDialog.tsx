import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NumberedStep } from '@/components/lists/NumberedStep';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/log';

import type { DialogProps } from './AppDialog';
import { AppDialog } from './AppDialog';

interface InstructionsDialogProps extends DialogProps {
  steps: string[];
  /** The website on which the user follows the steps. */
  url: string;
}

export function InstructionsDialog({
  steps,
  url,
  ...dialog
}: InstructionsDialogProps) {
  const { t } = useTranslation();
  const { device } = useServices();

  function openWebsite() {
    device
      .openUrl(url)
      .catch((error: unknown) => logError(`Opening ${url} failed`, error));
  }

  return (
    <AppDialog
      {...dialog}
      dismissLabel={t('common.close')}
      action={{ label: t('common.openWebsite'), onPress: openWebsite }}
    >
      {steps.map((step, index) => (
        <NumberedStep key={step} stepNumber={index + 1}>
          <AppText selectable>{step}</AppText>
        </NumberedStep>
      ))}
    </AppDialog>
  );
}
