import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Icon } from '@/components/Icon';
import { StackScreen } from '@/components/screens/StackScreen';
import { TONE_COLORS } from '@/theme/colors';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';
import { Instruction } from '@/views/orientation/Instruction';

const DISC_SIZE = 136;

interface CalibrationResultScreenProps {
  screenTitle: string;
  isAccepted: boolean;
  acceptedTitle: string;
  body: string;
  onRetry: () => void;
  onDone: () => void;
}

export function CalibrationResultScreen({
  screenTitle,
  isAccepted,
  acceptedTitle,
  body,
  onRetry,
  onDone,
}: CalibrationResultScreenProps) {
  const { t } = useTranslation();
  const { container, content } =
    TONE_COLORS[isAccepted ? 'success' : 'warning'];
  const background = useBackgroundStyle(container);

  return (
    <StackScreen
      title={screenTitle}
      footer={
        <>
          {isAccepted && (
            <PillButton label={t('common.done')} onPress={onDone} />
          )}
          <PillButton
            variant={isAccepted ? 'tonal' : 'primary'}
            label={t('common.retry')}
            onPress={onRetry}
          />
        </>
      }
    >
      <Instruction
        illustration={
          <View style={[styles.disc, background]}>
            <Icon
              name={isAccepted ? 'check-bold' : 'alert-outline'}
              size={64}
              color={content}
            />
          </View>
        }
        title={isAccepted ? acceptedTitle : t('calibration.failed')}
        body={body}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
});
