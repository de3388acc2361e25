import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { InstructionsDialog } from '@/components/dialogs/InstructionsDialog';
import { DialogRow } from '@/components/lists/DialogRow';
import { ListGroup } from '@/components/lists/ListGroup';
import type { InverterBrand } from '@/domain/entities/inverterLink';

export function KeyInstructions({ brand }: { brand: InverterBrand }) {
  const { t } = useTranslation();
  const steps = Object.values(
    t(`inverterLink.brands.${brand}.steps`, { returnObjects: true }),
  );

  return (
    <ListGroup>
      <DialogRow
        icon="key-outline"
        title={t('inverterLink.howTo')}
        value={t('inverterLink.howToDuration')}
        renderDialog={dialog => (
          <InstructionsDialog
            {...dialog}
            steps={steps}
            url={BRANDS[brand].portalUrl}
          />
        )}
      />
    </ListGroup>
  );
}
