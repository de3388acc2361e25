import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { InstructionsDialog } from '@/components/dialogs/InstructionsDialog';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { InverterBrand } from '@/domain/entities/inverterLink';

export function KeyInstructions({ brand }: { brand: InverterBrand }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { portalUrl } = BRANDS[brand];

  return (
    <>
      <ListGroup>
        <ListRow
          icon="key-outline"
          title={t('inverterLink.howTo')}
          value={t('inverterLink.howToDuration')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <InstructionsDialog
        visible={isOpen}
        title={t('inverterLink.howTo')}
        steps={Object.values(
          t(`inverterLink.brands.${brand}.steps`, { returnObjects: true }),
        )}
        url={portalUrl}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
