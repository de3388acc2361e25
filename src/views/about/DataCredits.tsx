import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';

/** An attribution consists of proper names, so it is not translated. */
const CREDITS = [
  {
    subject: 'irradiation',
    icon: 'weather-sunny',
    attribution:
      'NASA Langley Research Center, Surface meteorology and Solar Energy 6.0',
  },
  {
    subject: 'temperature',
    icon: 'thermometer-low',
    attribution: 'NOAA, NCEP/NCAR Reanalysis 1',
  },
  {
    subject: 'calibration',
    icon: 'chart-bell-curve',
    attribution: 'PVGIS © European Union, Joint Research Centre',
  },
  {
    subject: 'magneticModel',
    icon: 'compass-outline',
    attribution:
      'World Magnetic Model 2025, NOAA NCEI, British Geological Survey',
  },
  {
    subject: 'prices',
    icon: 'transmission-tower',
    attribution: 'ENTSO-E Transparency Platform',
  },
  {
    subject: 'timeZones',
    icon: 'web',
    attribution:
      '© OpenStreetMap contributors (ODbL), Timezone Boundary Builder, IANA',
  },
  {
    subject: 'typeface',
    icon: 'format-font',
    attribution: 'Inter © The Inter Project Authors, OFL 1.1',
  },
  {
    subject: 'icons',
    icon: 'shape-outline',
    attribution: 'Material Design Icons, Pictogrammers, Apache 2.0',
  },
] as const;

export function DataCredits() {
  const { t } = useTranslation();

  return (
    <ListGroup title={t('about.credits.title')}>
      {CREDITS.map(({ subject, icon, attribution }) => (
        <ListRow
          key={subject}
          icon={icon}
          title={t(`about.credits.${subject}`)}
          value={attribution}
        />
      ))}
    </ListGroup>
  );
}
