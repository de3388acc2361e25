import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '@/components/accessibility/announceMessage';
import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import type { Simulation } from '@/domain/simulator/simulateUpgrade';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { SPACING } from '@/theme/tokens';

import { roundYearlySavings } from './roundYearlySavings';
import { usePaybackFormatter } from './usePaybackFormatter';

/** Only the result of the last keystroke or slider step is announced. */
const ANNOUNCEMENT_DEBOUNCE_MS = 1000;

/** The footer does not scroll, so its text must leave room for the form. */
const MAX_FONT_SCALE = 1.3;

interface ResultFooterProps {
  simulation: Simulation;
  currency: string;
  isValid: boolean;
  onSave: () => void;
}

/** Repeats the main result, which scrolling or the keyboard can hide. */
export function ResultFooter({
  simulation,
  currency,
  isValid,
  onSave,
}: ResultFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatPayback = usePaybackFormatter();
  const styles = useHasLargeText() ? columnStyles : rowStyles;
  const estimate = simulation.history ?? simulation.bestCase;
  const { paybackYears } = estimate;

  const paybackText = paybackYears
    ? t('simulator.summary.payback', { year: paybackYears })
    : formatPayback(paybackYears);
  const savingsText = t(
    `simulator.summary.${simulation.history ? 'history' : 'bestCase'}`,
    { amount: formatMoney(roundYearlySavings(estimate), currency, 0) },
  );

  useEffect(() => {
    if (!isValid) return;
    const timer = setTimeout(
      announceMessage,
      ANNOUNCEMENT_DEBOUNCE_MS,
      joinLabel([paybackText, savingsText]),
    );
    return () => clearTimeout(timer);
  }, [isValid, paybackText, savingsText]);

  return (
    <View style={styles.footer}>
      <View accessible style={styles.result}>
        {isValid ? (
          <>
            <AppText variant="cardTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {paybackText}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {savingsText}
            </AppText>
          </>
        ) : (
          <AppText
            variant="captionStrong"
            color="error"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('simulator.invalid')}
          </AppText>
        )}
      </View>
      <PillButton
        label={t('simulator.scenarios.save')}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const columnStyles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  result: { alignItems: 'center' },
  button: { paddingHorizontal: SPACING.lg },
});

const rowStyles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  result: { flex: 1, paddingLeft: SPACING.xs },
  button: { maxWidth: '45%', paddingHorizontal: SPACING.lg },
});
