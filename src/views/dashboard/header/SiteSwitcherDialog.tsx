import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DialogProps } from '@/components/dialogs/AppDialog';
import { ChoiceDialog } from '@/components/dialogs/ChoiceDialog';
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
  const options = sites.map(({ id, name, capacityKwp }) => ({
    value: id,
    label: name,
    description: joinQuantity({
      value: formatDecimal(capacityKwp),
      unit: 'kWp',
    }),
  }));

  function openSiteSetup() {
    onDismiss();
    navigation.navigate('SiteSetup');
  }

  return (
    <ChoiceDialog
      visible={visible}
      title={t('dashboard.header.switchSite')}
      action={{ label: t('dashboard.header.addSite'), onPress: openSiteSetup }}
      dismissLabel={t('common.close')}
      options={options}
      value={activeSite.id}
      onSelect={siteId => dispatch(setActiveSite(siteId))}
      onDismiss={onDismiss}
    />
  );
}
