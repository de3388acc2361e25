import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';
import type { OrientationNavigation } from '@/views/orientation/routes';

/** Shorter than a `Notice`, so that both instruments stay on the screen. */
export function CalibrationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation<OrientationNavigation>();
  const background = useBackgroundStyle('warningContainer');
  const title = t('orientation.accuracy.lowTitle');
  const body = t('orientation.accuracy.lowBody');
  useAnnouncement(title);

  return (
    <AppPressable
      label={joinLabel([title, body])}
      onPress={() => navigation.navigate('CompassCalibration')}
      style={[styles.prompt, background]}
    >
      <Icon name="alert-outline" color="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="warning" style={FONTS.regular}>
          {body}
        </AppText>
      </View>
      <Icon name="chevron-right" color="warning" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
