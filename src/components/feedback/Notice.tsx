import { compact } from 'es-toolkit/array/compact';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import type { ButtonAction } from '@/components/buttons/PillButton';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { TONE_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';

const TONE_DEFAULTS = {
  info: { defaultIcon: 'information-outline', buttonVariant: 'primary' },
  success: { defaultIcon: 'check-circle-outline', buttonVariant: 'success' },
  warning: { defaultIcon: 'alert-outline', buttonVariant: 'warning' },
  error: { defaultIcon: 'alert-circle-outline', buttonVariant: 'danger' },
} as const;

/** The action wraps below the text unless this width remains beside it. */
const MIN_TEXT_WIDTH = 300;

/** At font scale 1, with padding. The icon is centred on this line. */
const FIRST_LINE_HEIGHT = 24;

export interface NoticeProps {
  tone?: keyof typeof TONE_DEFAULTS;
  icon?: IconName;
  title: string;
  body?: string;
  action?: ButtonAction;
}

/** A banner that screen readers announce when it appears or its text changes. */
export function Notice({
  tone = 'info',
  icon,
  title,
  body,
  action,
}: NoticeProps) {
  const { container, content } = TONE_COLORS[tone];
  const { defaultIcon, buttonVariant } = TONE_DEFAULTS[tone];
  const { fontScale } = useWindowDimensions();
  const firstLineStyle = { minHeight: FIRST_LINE_HEIGHT * fontScale };
  useAnnouncement(compact([title, body]).join('\n'));

  return (
    <Card color={container} style={styles.notice}>
      <View style={[styles.icon, firstLineStyle]}>
        <Icon name={icon ?? defaultIcon} color={content} />
      </View>
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'group'}
          style={styles.text}
        >
          <AppText variant="bodyStrong" color={content}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="caption" color={content} style={FONTS.regular}>
              {body}
            </AppText>
          )}
        </View>
        {action && (
          <PillButton
            {...action}
            variant={buttonVariant}
            size="small"
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row' },
  icon: { alignSelf: 'flex-start', justifyContent: 'center' },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  text: {
    flexGrow: 1,
    flexBasis: MIN_TEXT_WIDTH,
    maxWidth: '100%',
    gap: SPACING.xxs,
    paddingTop: SPACING.xxs,
  },
  action: { alignSelf: 'center', paddingHorizontal: SPACING.lg },
});
