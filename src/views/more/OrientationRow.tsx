import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';
import { getCompassPoint } from '@/translations/compassPoint';

export function OrientationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const { formatDegrees } = useFormatters();

  return (
    <ListRow
      icon="compass-outline"
      title={t('more.orientation')}
      value={t('more.orientationValue', {
        tilt: formatDegrees(site.tiltDeg, 0),
        direction: t(`common.compass.long.${getCompassPoint(site.azimuthDeg)}`),
      })}
      onPress={() => navigation.navigate('Orientation', { siteId: site.id })}
    />
  );
}
