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

interface PlantCardProps {
  form: LinkForm;
  brand: InverterBrand;
  plantList: PlantList;
  disabled: boolean;
}

export function PlantCard({
  form,
  brand,
  plantList,
  disabled,
}: PlantCardProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const fieldName = `plantIds.${brand}` as const;
  const plantId = useWatch({ control: form.control, name: fieldName });
  const plants = plantList.plantsByBrand[brand];
  const selectedPlant = plants?.find(({ id }) => id === plantId);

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
