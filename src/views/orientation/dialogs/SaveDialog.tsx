import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import type { PanelOrientation, Site } from '@/domain/entities/site';
import type { OrientationYield } from '@/domain/forecast/orientationYield';
import type { PanelReading } from '@/domain/orientation/session/observation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useDirectionFormatter } from '@/views/orientation/useDirectionFormatter';
import { editSite } from '@/workflows/sites/editSite';

import { ChangeRow } from './ChangeRow';

interface SaveDialogProps {
  site: Site;
  reading: PanelReading;
  orientationYield: OrientationYield;
  onDismiss: () => void;
  onSaved: () => void;
}

export function SaveDialog({
  site,
  reading,
  orientationYield,
  onDismiss,
  onSaved,
}: SaveDialogProps) {
  const { t } = useTranslation();
  const { formatDegrees, formatEnergy } = useFormatters();
  const formatDirection = useDirectionFormatter();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const dispatch = useAppDispatch();

  const changes = {
    tiltDeg: reading.tiltDeg,
    azimuthDeg: reading.azimuthDeg ?? site.azimuthDeg,
  };
  const calculateYearKwh = (orientation: PanelOrientation) =>
    Math.round(
      orientationYield.getYearKwhPerKwp(orientation) * site.capacityKwp,
    );
  const oldKwh = calculateYearKwh(site);
  const newKwh = calculateYearKwh(changes);

  function describeForecastChange() {
    if (newKwh === oldKwh) return t('orientation.save.same');
    const energy = formatEnergy(Math.abs(newKwh - oldKwh));
    return t(
      newKwh > oldKwh ? 'orientation.save.more' : 'orientation.save.less',
      { energy },
    );
  }

  const saving = useAsyncAction(async () => {
    // The dialog would cover the snackbar, also that of a failure.
    onDismiss();
    await dispatch(editSite(site.id, changes));
    haptics.playSuccess();
    showSnackbar(t('orientation.save.done', { site: site.name }));
    onSaved();
  });

  return (
    <AppDialog
      visible
      title={t('orientation.save.title')}
      action={{ label: t('common.save'), onPress: saving.start }}
      onDismiss={onDismiss}
    >
      <AppText color="onSurfaceVariant">{site.name}</AppText>
      <ChangeRow
        label={t('orientation.tilt.label')}
        from={formatDegrees(site.tiltDeg)}
        to={formatDegrees(changes.tiltDeg)}
      />
      <ChangeRow
        label={t('orientation.direction')}
        from={formatDirection(site.azimuthDeg)}
        to={formatDirection(changes.azimuthDeg)}
        caption={
          reading.azimuthDeg === null
            ? t('orientation.save.notMeasured')
            : undefined
        }
      />
      <ChangeRow
        label={t('orientation.save.forecast')}
        from={formatEnergy(oldKwh)}
        to={formatEnergy(newKwh)}
        caption={describeForecastChange()}
      />
    </AppDialog>
  );
}
