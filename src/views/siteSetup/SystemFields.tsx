import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import { MAX_NAME_LENGTH, SITE_RANGES } from '@/domain/entities/site';
import { getCompassPoint } from '@/translations/compassPoint';

import { LocationCard } from './location/LocationCard';
import type { LocationInput } from './location/useLocationInput';
import { MeasureButton } from './MeasureButton';
import type { SystemForm } from './useSystemForm';

interface SystemFieldsProps {
  form: SystemForm;
  location: LocationInput;
}

function AzimuthField({ control }: Pick<SystemForm, 'control'>) {
  const { t } = useTranslation();
  const { createNumberSchema } = useFieldSchemas();
  const text = useWatch({ control, name: 'azimuthDeg' });
  const azimuth = createNumberSchema(SITE_RANGES.azimuthDeg, '°').safeParse(
    text,
  );
  const unit = azimuth.success
    ? `° ${t(`common.compass.long.${getCompassPoint(azimuth.data)}`)}`
    : '°';

  return (
    <NumberField
      control={control}
      name="azimuthDeg"
      label={t('siteForm.direction')}
      range={SITE_RANGES.azimuthDeg}
      unit={unit}
    />
  );
}

export function SystemFields({ form, location }: SystemFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <Card title={t('siteForm.system')}>
        <TextField
          control={control}
          name="name"
          label={t('siteForm.name')}
          maxLength={MAX_NAME_LENGTH}
        />
        <NumberField
          control={control}
          name="capacityKwp"
          label={t('siteForm.capacity')}
          range={SITE_RANGES.capacityKwp}
          unit="kWp"
        />
        <FieldRow>
          <NumberField
            control={control}
            name="tiltDeg"
            label={t('siteForm.tilt')}
            range={SITE_RANGES.tiltDeg}
            unit="°"
          />
          <AzimuthField control={control} />
        </FieldRow>
        <AppText variant="caption">{t('siteForm.anglesHint')}</AppText>
        <MeasureButton form={form} location={location} />
      </Card>
      <LocationCard form={form} location={location} />
    </>
  );
}
