import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import { InstructionsDialog } from '@/components/dialogs/InstructionsDialog';
import { Badge } from '@/components/feedback/Badge';
import { SecretField } from '@/components/forms/SecretField';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { logError } from '@/log';
import { selectHasPriceToken } from '@/slices/syncActivity';
import { SPACING } from '@/theme/tokens';
import { readPriceToken } from '@/workflows/prices/readPriceToken';

import { RemoveTokenButton } from './RemoveTokenButton';
import { TestTokenButton } from './TestTokenButton';
import type { TariffForm } from './useTariffForm';

const PORTAL_URL = 'https://transparency.entsoe.eu';

export function PriceTokenCard({ form }: { form: TariffForm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasToken = useAppSelector(selectHasPriceToken);
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);
  const tokenText = useWatch({ control: form.control, name: 'token' });
  const emptyFieldHint = t(
    hasToken ? 'tariff.token.replaceHint' : 'tariff.token.hint',
  );

  useEffect(() => {
    dispatch(readPriceToken()).catch((error: unknown) =>
      logError('Reading the price token failed', error),
    );
  }, [dispatch]);

  return (
    <Card
      title={t('tariff.token.title')}
      accessory={
        hasToken && (
          <Badge tone="success" icon="check" label={t('tariff.token.saved')} />
        )
      }
    >
      <SecretField
        control={form.control}
        name="token"
        label={t('tariff.token.label')}
        hint={tokenText === '' ? emptyFieldHint : undefined}
      />
      <TestTokenButton form={form} />
      <View style={styles.textButtons}>
        <PillButton
          variant="text"
          size="small"
          label={t('tariff.token.howTo')}
          onPress={() => setAreInstructionsOpen(true)}
        />
        {hasToken && <RemoveTokenButton />}
      </View>
      <InstructionsDialog
        visible={areInstructionsOpen}
        title={t('tariff.token.howTo')}
        steps={Object.values(t('tariff.token.steps', { returnObjects: true }))}
        url={PORTAL_URL}
        onDismiss={() => setAreInstructionsOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  textButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    // A text button's touch target already provides vertical spacing.
    marginVertical: -SPACING.sm,
  },
});
