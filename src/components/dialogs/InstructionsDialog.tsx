import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/log';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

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
  const numberBackground = useBackgroundStyle('secondaryContainer');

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
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, numberBackground]}>
            <AppText variant="captionStrong" color="onSecondaryContainer">
              {index + 1}
            </AppText>
          </View>
          <AppText selectable style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    borderRadius: RADII.pill,
  },
  text: { flex: 1, minWidth: 0 },
});
