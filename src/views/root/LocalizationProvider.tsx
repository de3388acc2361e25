import type { PropsWithChildren } from 'react';
import { useEffect, useLayoutEffect, useState } from 'react';

import { FormattersContext } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/slices/settings';
import { i18n } from '@/translations/i18n';
import { getLocalization } from '@/translations/localization';

export function LocalizationProvider({ children }: PropsWithChildren) {
  const { device, lifecycle } = useServices();
  const settings = useAppSelector(selectSettings);
  const [deviceLocale, setDeviceLocale] = useState(() => device.getLocale());
  const { language, formatters } = getLocalization(settings, deviceLocale);

  // Android keeps the app running when the user changes the system language.
  useEffect(
    () =>
      lifecycle.subscribeToChanges(() => setDeviceLocale(device.getLocale())),
    [device, lifecycle],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
