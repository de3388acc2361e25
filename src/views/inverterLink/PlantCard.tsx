import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Plant } from '@/api/InverterProvider';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import { SelectDialog } from '@/components/dialogs/SelectDialog';
import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/forms/TextField';
import type { InverterBrand } from '@/domain/entities/inverterLink';
import { useFormatters } from '@/hooks/useFormatters';

import type { LinkForm } from './useLinkForm';
import type { PlantList } from './usePlantList';

/** A smaller share is plausible as rounding in the maker's cloud. */
const MAX_CAPACITY_DEVIATION = 0.1;

interface PlantCardProps {
  form: LinkForm;
  brand: InverterBrand;
  plantList: PlantList;
  siteCapacityKwp: number;
  disabled: boolean;
}

export function PlantCard({
  form,
  brand,
  plantList,
  siteCapacityKwp,
  disabled,
}: PlantCardProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const fieldName = `plantIds.${brand}` as const;
  const plantId = useWatch({ control: form.control, name: fieldName });
  const plants = plantList.plantsByBrand[brand];
  const selectedPlant = plants?.find(({ id }) => id === plantId);
  const plantCapacityKwp = selectedPlant?.capacityKwp || siteCapacityKwp;
  const hasCapacityMismatch =
    Math.abs(plantCapacityKwp / siteCapacityKwp - 1) > MAX_CAPACITY_DEVIATION;

  function toOption({ id, name, capacityKwp }: Plant) {
    const description =
      capacityKwp === null ? id : `${formatDecimal(capacityKwp)} kWp · ${id}`;
    return { value: id, label: name, description };
  }

  const options = plants?.map(toOption) ?? [];

  return (
    <Card title={t('inverterLink.plant')}>
      <PillButton
        variant="tonal"
        size="small"
        icon="magnify"
        label={t('inverterLink.findPlant')}
        disabled={disabled}
        loading={plantList.isLoading}
        onPress={plantList.loadPlants}
      />
      {plants?.length === 0 && (
        <Notice
          tone="warning"
          title={t('inverterLink.noPlants')}
          body={t('inverterLink.noPlantsAdvice')}
        />
      )}
      <TextField
        control={form.control}
        name={fieldName}
        label={t('inverterLink.plantId')}
        hint={
          selectedPlant?.name ?? t(`inverterLink.brands.${brand}.plantIdHint`)
        }
        autoComplete="off"
        autoCorrect={false}
        keyboardType="number-pad"
      />
      {hasCapacityMismatch && (
        <Notice
          tone="warning"
          title={t('inverterLink.capacityMismatch', {
            capacity: formatDecimal(plantCapacityKwp),
          })}
          body={t('inverterLink.capacityAdvice', {
            capacity: formatDecimal(siteCapacityKwp),
          })}
        />
      )}
      <SelectDialog
        visible={plantList.openBrand === brand}
        title={t('inverterLink.choosePlant')}
        options={options}
        value={plantId}
        onSelect={id =>
          form.setValue(fieldName, id, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
        onDismiss={plantList.closePicker}
      />
    </Card>
  );
}
