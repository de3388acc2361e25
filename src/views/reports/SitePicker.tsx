import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceDialog } from '@/components/dialogs/ChoiceDialog';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';

interface SitePickerProps {
  site: Site;
  onSelectSite: (siteId: string) => void;
}

/** With a single site, the row only names it. */
export function SitePicker({ site, onSelectSite }: SitePickerProps) {
  const { t } = useTranslation();
  const sites = useAppSelector(selectSites);
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    setIsOpen(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="solar-power-variant-outline"
          title={t('reports.site')}
          value={site.name}
          onPress={sites.length > 1 ? openDialog : undefined}
        />
      </ListGroup>
      <ChoiceDialog
        visible={isOpen}
        title={t('reports.site')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={site.id}
        onSelect={onSelectSite}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
