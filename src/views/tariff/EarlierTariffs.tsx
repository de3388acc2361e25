import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { DatePicker } from '@/components/pickers/DatePicker';
import { PickerSheet } from '@/components/pickers/PickerSheet';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getLastDateBounds } from '@/domain/tariff/tariffHistory';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatTariff } from '@/translations/formatTariff';
import { changeTariffLastDate } from '@/workflows/tariff/changeTariff';

/** Lists the latest first. A row opens a picker for the tariff's last date. */
export function EarlierTariffs({ site }: { site: Site }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDate, formatPrice } = formatters;
  const { showSnackbar } = useSnackbar();
  const dispatch = useAppDispatch();
  const lifetime = { from: site.installDate, to: useToday(site.timeZone) };
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const saving = useAsyncAction(async (index: number, lastDate: IsoDate) => {
    setEditedIndex(null);
    await dispatch(changeTariffLastDate({ siteId: site.id, index, lastDate }));
    showSnackbar(t('tariff.saved'));
  });
  if (site.earlierTariffs.length === 0) return null;

  const rows = site.earlierTariffs.map((tariff, index) => (
    <ListRow
      key={index}
      title={formatTariff(tariff, site.currency, { t, formatters })}
      value={t('tariff.earlierDetails', {
        date: formatDate(tariff.lastDate, 'short'),
        price: formatPrice(tariff.feedInTariff, site.currency),
      })}
      disabled={saving.isPending}
      onPress={() => setEditedIndex(index)}
    />
  ));

  return (
    <>
      <ListGroup title={t('tariff.earlierTariffs')} hasIcons={false}>
        {rows.reverse()}
      </ListGroup>
      {editedIndex !== null && (
        <PickerSheet
          title={t('tariff.lastDay')}
          onDismiss={() => setEditedIndex(null)}
        >
          <DatePicker
            value={site.earlierTariffs[editedIndex]?.lastDate ?? null}
            bounds={getLastDateBounds(site, editedIndex, lifetime)}
            onSelect={lastDate => saving.start(editedIndex, lastDate)}
          />
        </PickerSheet>
      )}
    </>
  );
}
