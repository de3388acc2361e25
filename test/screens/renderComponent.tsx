import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';

import { FormattersContext } from '@/hooks/useFormatters';
import { paperThemes } from '@/theme/themes';
import { createFormatters } from '@/translations/formatters';
import { i18n } from '@/translations/i18n';

const formatters = createFormatters({
  locale: 'en-GB',
  uses24HourClock: true,
  units: 'kWh',
});

function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <PaperProvider theme={paperThemes.light}>{children}</PaperProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}

/** Renders with the theme and English text, but without a store or services. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: ComponentProviders });
}
