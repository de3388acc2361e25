import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { getTariffOnDate } from '@/domain/tariff/tariffHistory';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectPriceTokenProblem } from '@/slices/priceTokenProblem';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

import { findPrice } from './priceColumns';

const ACTION_KEYS = {
  noToken: 'dashboard.fallback.addToken',
  refusedToken: 'dashboard.fallback.fixToken',
  unavailable: undefined,
} as const;

export function FallbackPriceNotice({ dashboard }: DashboardProps) {
  const { site, date, total, prices, nowMs } = dashboard;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const cause = useAppSelector(
    state => selectPriceTokenProblem(state, site.id) ?? 'unavailable',
  );
  const usesFallback =
    total?.priceBasis === 'fallback' ||
    findPrice(prices.today, nowMs)?.source === 'fallback';
  if (!usesFallback) return null;

  const { fixedTariff } = getTariffOnDate(site, date);
  const actionKey = ACTION_KEYS[cause];
  return (
    <Notice
      icon="cash-clock"
      title={t('dashboard.fallback.title', {
        price: formatPrice(fixedTariff, site.currency),
      })}
      body={t(`dashboard.fallback.${cause}`)}
      action={
        actionKey && {
          label: t(actionKey),
          onPress: () =>
            navigation.navigate('Tariff', {
              siteId: site.id,
              focusToken: true,
            }),
        }
      }
    />
  );
}
