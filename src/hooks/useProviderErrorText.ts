import { useTranslation } from 'react-i18next';

import type { ProviderError } from '@/api/ProviderError';

/** Explains a failed request to `service`, a display name such as "Solis". */
export function useProviderErrorText(
  { kind, providerMessage }: Pick<ProviderError, 'kind' | 'providerMessage'>,
  service: string,
) {
  const { t } = useTranslation();

  return {
    title: t(`providerError.${kind}.title`, { service }),
    advice: t(`providerError.${kind}.advice`),
    providerText: providerMessage
      ? t('providerError.providerMessage', {
          service,
          message: providerMessage,
        })
      : null,
  };
}
