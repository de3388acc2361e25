import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BRANDS } from '@/api/brands';
import type { Credentials } from '@/api/InverterProvider';
import type { ProviderError } from '@/api/ProviderError';
import { PillButton } from '@/components/buttons/PillButton';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Columns } from '@/components/Columns';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ProviderErrorDialog } from '@/components/dialogs/ProviderErrorDialog';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { ListGroup } from '@/components/lists/ListGroup';
import { StackScreen } from '@/components/screens/StackScreen';
import { DisconnectRow } from '@/components/site/DisconnectRow';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { INVERTER_BRANDS } from '@/domain/entities/inverterLink';
import type { Site } from '@/domain/entities/site';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { setActiveSite } from '@/slices/sites';
import { SPACING } from '@/theme/tokens';
import type { StackProps } from '@/views/navigation/routes';

import { CredentialsCard } from './CredentialsCard';
import { KeyInstructions } from './KeyInstructions';
import { LinkStatus } from './LinkStatus';
import { PlantCard } from './PlantCard';
import { useConnectionTest } from './useConnectionTest';
import { useLinkForm } from './useLinkForm';
import { usePlantList } from './usePlantList';

const BRAND_OPTIONS = INVERTER_BRANDS.map(brand => ({
  value: brand,
  label: BRANDS[brand].displayName,
}));

interface LinkEditorProps {
  site: Site;
  link: InverterLink | null;
  storedCredentials: Credentials;
}

export function LinkEditor({ site, link, storedCredentials }: LinkEditorProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackProps<'InverterLink'>['navigation']>();
  const goBack = useGoBack();
  const [error, setError] = useState<ProviderError | null>(null);
  const form = useLinkForm(site, link, storedCredentials);
  const brand = useWatch({ control: form.control, name: 'brand' });
  const { dirtyFields } = form.formState;
  const { discardDialog, allowNavigation } = useDiscardConfirmation(
    Boolean(dirtyFields.credentials ?? dirtyFields.plantIds),
  );

  function showError(providerError: ProviderError) {
    if (providerError.invalidField === null) {
      setError(providerError);
    } else {
      form.setError(
        `credentials.${brand}.${providerError.invalidField}`,
        { message: t('inverterLink.invalidKey') },
        { shouldFocus: true },
      );
    }
  }

  function openDashboard() {
    if (!navigation.isFocused()) return;
    haptics.playSuccess();
    dispatch(setActiveSite(site.id));
    allowNavigation();
    navigation.popTo('Home', { screen: 'Dashboard' });
  }

  const plantList = usePlantList(form, showError);
  const connectionTest = useConnectionTest({
    siteId: site.id,
    form,
    onLinked: openDashboard,
    onError: showError,
  });
  const isBusy = plantList.isLoading || connectionTest.isPending;

  return (
    <StackScreen
      title={t(link ? 'inverterLink.title' : 'inverterLink.connectTitle')}
      subtitle={site.name}
      footer={
        <Columns>
          {!link && (
            <PillButton
              variant="tonal"
              label={t('inverterLink.connectLater')}
              onPress={goBack}
              style={styles.button}
            />
          )}
          <PillButton
            label={t('inverterLink.test')}
            disabled={plantList.isLoading}
            loading={connectionTest.isPending}
            onPress={connectionTest.startTest}
            style={styles.button}
          />
        </Columns>
      }
    >
      {link && <LinkStatus link={link} timeZone={site.timeZone} />}
      <SegmentedControl
        label={t('inverterLink.brand')}
        options={BRAND_OPTIONS}
        value={brand}
        onChange={selectedBrand => {
          if (!isBusy) form.setValue('brand', selectedBrand);
        }}
      />
      <Fragment key={brand}>
        <KeyInstructions brand={brand} />
        <CredentialsCard control={form.control} brand={brand} />
        <PlantCard
          form={form}
          brand={brand}
          plantList={plantList}
          siteCapacityKwp={site.capacityKwp}
          disabled={connectionTest.isPending}
        />
      </Fragment>
      {link && (
        <ListGroup>
          <DisconnectRow
            siteId={site.id}
            disabled={isBusy}
            onDisconnected={() => {
              allowNavigation();
              goBack();
            }}
          />
        </ListGroup>
      )}
      {error && (
        <ProviderErrorDialog
          error={error}
          service={BRANDS[brand].displayName}
          authAdvice={t(`inverterLink.brands.${brand}.authAdvice`)}
          onDismiss={() => setError(null)}
        />
      )}
      <ConfirmDialog
        destructive
        visible={connectionTest.needsConfirmation}
        title={t('inverterLink.replace.title')}
        message={t('inverterLink.replace.message')}
        confirmLabel={t('inverterLink.replace.confirm')}
        onConfirm={connectionTest.confirmTest}
        onDismiss={connectionTest.cancelTest}
      />
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.sm } });
