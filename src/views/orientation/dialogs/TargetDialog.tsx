import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { createFormResolver } from '@/components/forms/createFormResolver';
import { FieldRow } from '@/components/forms/FieldRow';
import { NumberField } from '@/components/forms/NumberField';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import { RadioRow } from '@/components/lists/RadioRow';
import type { PanelOrientation } from '@/domain/entities/site';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { useDirectionFormatter } from '@/views/orientation/useDirectionFormatter';

export interface Target extends PanelOrientation {
  kind: 'best' | 'site' | 'custom';
}

interface TargetDialogProps {
  target: Target;
  presets: Target[];
  onChange: (target: Target) => void;
  onDismiss: () => void;
}

export function TargetDialog({
  target,
  presets,
  onChange,
  onDismiss,
}: TargetDialogProps) {
  const { t } = useTranslation();
  const { formatDegrees, formatNumberInput } = useFormatters();
  const formatDirection = useDirectionFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const [kind, setKind] = useState(target.kind);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(
      z.object({
        tiltDeg: createNumberSchema(SITE_RANGES.tiltDeg, '°'),
        azimuthDeg: createNumberSchema(SITE_RANGES.azimuthDeg, '°'),
      }),
    ),
    defaultValues: {
      tiltDeg: formatNumberInput(target.tiltDeg),
      azimuthDeg: formatNumberInput(target.azimuthDeg),
    },
  });

  function applyTarget(selectedTarget: Target) {
    onChange(selectedTarget);
    onDismiss();
  }

  const selectedPreset = presets.find(preset => preset.kind === kind);
  const submitTarget = selectedPreset
    ? () => applyTarget(selectedPreset)
    : handleSubmit(orientation => applyTarget({ kind, ...orientation }));

  return (
    <AppDialog
      visible
      title={t('orientation.target.title')}
      dismissOnBackdrop={kind !== 'custom'}
      action={{ label: t('common.done'), onPress: submitTarget }}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label={t('orientation.target.title')}>
        {presets.map(preset => (
          <RadioRow
            key={preset.kind}
            label={t(`orientation.target.${preset.kind}`)}
            description={`${formatDegrees(preset.tiltDeg)} · ${formatDirection(preset.azimuthDeg)}`}
            checked={kind === preset.kind}
            onPress={() => setKind(preset.kind)}
          />
        ))}
        <RadioRow
          label={t('orientation.target.custom')}
          checked={kind === 'custom'}
          onPress={() => setKind('custom')}
        />
      </View>
      {kind === 'custom' && (
        <FieldRow>
          <NumberField
            control={control}
            name="tiltDeg"
            label={t('orientation.tilt.label')}
            range={SITE_RANGES.tiltDeg}
            unit="°"
          />
          <NumberField
            control={control}
            name="azimuthDeg"
            label={t('orientation.direction')}
            range={SITE_RANGES.azimuthDeg}
            unit="°"
          />
        </FieldRow>
      )}
    </AppDialog>
  );
}
