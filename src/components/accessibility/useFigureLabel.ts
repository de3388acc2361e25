import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/translations/numberFormatters';

import { joinLabel } from './joinLabel';

/** Joins the parts of a figure into one phrase for screen readers. */
export function useFigureLabel(parts: (string | undefined)[]): string {
  const { t } = useTranslation();

  return joinLabel(
    parts.map(part =>
      part === MISSING_VALUE ? t('common.notAvailable') : part,
    ),
  );
}
