import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import { Notice } from '@/components/feedback/Notice';
import { FieldRow } from '@/components/forms/FieldRow';
import { SelectField } from '@/components/forms/SelectField';
import { useServices } from '@/hooks/useServices';
import type { SystemForm } from '@/views/siteSetup/useSystemForm';

import { CoordinateField } from './CoordinateField';
import { listTimeZoneOptions } from './timeZoneOptions';
import type { LocationInput } from './useLocationInput';

interface LocationCardProps {
  form: SystemForm;
  location: LocationInput;
}

export function LocationCard({ form, location }: LocationCardProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const timeZone = useWatch({ control: form.control, name: 'timeZone' });
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone),
    [timeZone],
  );
  const { status } = location;

  return (
    <Card title={t('siteForm.location')}>
      <FieldRow>
        <CoordinateField form={form} location={location} axis="lat" />
        <CoordinateField form={form} location={location} axis="lon" />
      </FieldRow>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`siteForm.locationFailure.${status}`)}
          body={t('siteForm.typeCoordinates')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void device.openSystemSettings(),
          }}
        />
      )}
      <PillButton
        variant="tonal"
        size="small"
        icon="crosshairs-gps"
        label={t('siteForm.useMyLocation')}
        loading={status === 'pending'}
        onPress={() => void location.requestCoordinates()}
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('siteForm.timeZone')}
        options={timeZoneOptions}
        onSelect={location.markTimeZoneCustom}
      />
      <AppText variant="caption">{t('siteForm.locationPurpose')}</AppText>
    </Card>
  );
}
