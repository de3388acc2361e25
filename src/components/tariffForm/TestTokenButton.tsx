import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderError } from '@/api/ProviderError';
import { PillButton } from '@/components/buttons/PillButton';
import { ProviderErrorDialog } from '@/components/dialogs/ProviderErrorDialog';
import { Notice } from '@/components/feedback/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import { testPriceToken } from '@/workflows/prices/priceToken';
import { readPriceToken } from '@/workflows/prices/readPriceToken';

import type { TariffForm } from './useTariffForm';

interface TestResult {
  tokenText: string;
  priceZone: string;
  hasPrices: boolean;
}

/** Tests the typed token, or the stored one while the field is empty. */
export function TestTokenButton({ form }: { form: TariffForm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [tokenText, priceZone] = useWatch({
    control: form.control,
    name: ['token', 'priceZone'],
  });
  const [result, setResult] = useState<TestResult | null>(null);
  const [error, setError] = useState<ProviderError | null>(null);

  const tokenTest = useAsyncAction(async () => {
    setResult(null);
    const token = tokenText.trim() || (await dispatch(readPriceToken()));
    if (!token || !priceZone) {
      form.setError('token', {
        message: t(token ? 'tariff.token.needsZone' : 'common.field.required'),
      });
      return;
    }
    form.clearErrors('token');
    const hasPrices = await dispatch(testPriceToken(token, priceZone));
    setResult({ tokenText, priceZone, hasPrices });
  }, setError);

  return (
    <>
      {result?.tokenText === tokenText && result.priceZone === priceZone && (
        <Notice
          tone={result.hasPrices ? 'success' : 'warning'}
          title={t('tariff.token.accepted')}
          body={result.hasPrices ? undefined : t('tariff.token.noPrices')}
        />
      )}
      <PillButton
        variant="tonal"
        size="small"
        label={t('tariff.token.test')}
        loading={tokenTest.isPending}
        onPress={tokenTest.start}
      />
      {error && (
        <ProviderErrorDialog
          error={error}
          service="ENTSO-E"
          authAdvice={t('tariff.token.authAdvice')}
          onDismiss={() => setError(null)}
        />
      )}
    </>
  );
}
