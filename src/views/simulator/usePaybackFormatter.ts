import { useTranslation } from 'react-i18next';

/** Returns a formatter for `paybackYears`. */
export function usePaybackFormatter() {
  const { t } = useTranslation();

  return (paybackYears: number | null): string => {
    if (paybackYears === null) return t('simulator.noPayback');
    if (paybackYears === 0) return t('simulator.noCost');
    return t('simulator.year', { year: paybackYears });
  };
}
