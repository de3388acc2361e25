import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DialogProps } from '@/components/dialogs/AppDialog';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { RadioRow } from '@/components/lists/RadioRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSites, setActiveSite } from '@/slices/sites';
import { joinQuantity } from '@/translations/numberFormatters';

export function SiteSwitcherDialog({
  visible,
  onDismiss,
}: Omit<DialogProps, 'title'>) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sites = useAppSelector(selectSites);
  const activeSite = useActiveSite();

  function openSiteSetup() {
    onDismiss();
    navigation.navigate('SiteSetup');
  }

  return (
    <AppDialog
      visible={visible}
      title={t('dashboard.header.switchSite')}
      action={{ label: t('dashboard.header.addSite'), onPress: openSiteSetup }}
      dismissLabel={t('common.close')}
      onDismiss={onDismiss}
    >
      <View role="radiogroup">
        {sites.map(({ id, name, capacityKwp }) => (
          <RadioRow
            key={id}
            label={name}
            description={joinQuantity({
              value: formatDecimal(capacityKwp),
              unit: 'kWp',
            })}
            checked={id === activeSite.id}
            onPress={() => {
              onDismiss();
              dispatch(setActiveSite(id));
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}
