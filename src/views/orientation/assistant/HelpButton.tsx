import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { Badge } from '@/components/feedback/Badge';
import { NumberedStep } from '@/components/lists/NumberedStep';
import { TOLERANCE_DEG } from '@/domain/orientation/session/alignment';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { markHelpSeen, selectHasSeenHelp } from '@/slices/orientation';
import { PhoneOnPanelIllustration } from '@/views/orientation/illustrations/assistantIllustrations';
import { useSizeClass } from '@/views/orientation/useSizeClass';

interface HelpStepProps {
  stepNumber: number;
  title: string;
  body: string;
}

function HelpStep({ stepNumber, title, body }: HelpStepProps) {
  return (
    <NumberedStep stepNumber={stepNumber}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText color="onSurfaceVariant">{body}</AppText>
    </NumberedStep>
  );
}

/** The dialog is initially open until `hasSeenHelp` is true. */
export function HelpButton() {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  const dispatch = useAppDispatch();
  const hasSeenHelp = useAppSelector(selectHasSeenHelp);
  const hasIllustration = useSizeClass() !== 'extraSmall';
  const [isOpen, setIsOpen] = useState(!hasSeenHelp);

  function closeHelp() {
    setIsOpen(false);
    dispatch(markHelpSeen());
  }

  return (
    <>
      <LabeledIconButton
        icon="help-circle-outline"
        label={t('orientation.help.title')}
        onPress={() => setIsOpen(true)}
      />
      <AppDialog
        visible={isOpen}
        title={t('orientation.help.title')}
        dismissLabel={t('orientation.help.dismiss')}
        onDismiss={closeHelp}
      >
        {hasIllustration && (
          <View style={styles.illustration}>
            <PhoneOnPanelIllustration />
          </View>
        )}
        <Badge
          tone="warning"
          icon="alert-outline"
          label={t('orientation.help.safety')}
        />
        <HelpStep
          stepNumber={1}
          title={t('orientation.north.find')}
          body={t('orientation.help.northBody')}
        />
        <HelpStep
          stepNumber={2}
          title={t('orientation.help.layTitle')}
          body={t('orientation.help.layBody', {
            angle: formatDegrees(TOLERANCE_DEG),
          })}
        />
        <HelpStep
          stepNumber={3}
          title={t('orientation.help.saveTitle')}
          body={t('orientation.help.saveBody')}
        />
      </AppDialog>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 140 },
});
