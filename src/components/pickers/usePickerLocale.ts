import { useTranslation } from 'react-i18next';
import { enGB, registerTranslation } from 'react-native-paper-dates';

import { useFormatters } from '@/hooks/useFormatters';

/**
 * Registers the app's strings with react-native-paper-dates, which lacks several
 * of its languages, and returns the locale to pass to a picker. A picker reads
 * them in its first render, so an effect would be too late.
 */
export function usePickerLocale(): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();

  registerTranslation(locale, {
    // The remaining strings belong to picker modes that the app does not use.
    ...enGB,
    previous: t('common.previous'),
    next: t('common.next'),
  });
  return locale;
}
