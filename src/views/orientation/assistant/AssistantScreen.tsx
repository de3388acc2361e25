import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { StackScreen } from '@/components/screens/StackScreen';
import type { Site } from '@/domain/entities/site';
import { createOrientationYield } from '@/domain/forecast/orientationYield';
import type { PanelReading } from '@/domain/orientation/session/observation';
import { SPACING } from '@/theme/tokens';
import { SaveDialog } from '@/views/orientation/dialogs/SaveDialog';
import type { Target } from '@/views/orientation/dialogs/TargetDialog';
import { TargetDialog } from '@/views/orientation/dialogs/TargetDialog';
import type { OrientationNavigation } from '@/views/orientation/routes';
import { SensorFallbackScreen } from '@/views/orientation/SensorFallbackScreen';
import {
  useMeasurement,
  useSession,
} from '@/views/orientation/SessionProvider';
import { useSizeClass } from '@/views/orientation/useSizeClass';

import { AccuracyBadge } from './AccuracyBadge';
import { HelpButton } from './HelpButton';
import { Instruments } from './Instruments';
import { MainAction } from './MainAction';
import { TargetButton } from './TargetButton';
import { YieldRow } from './YieldRow';

interface AssistantScreenProps {
  /** Null while measuring for the site form. */
  site: Site | null;
  onFinish: (reading: PanelReading) => void;
  onOpenSiteForm: () => void;
}

export function AssistantScreen({
  site,
  onFinish,
  onOpenSiteForm,
}: AssistantScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<OrientationNavigation>();
  const { session, coordinates } = useSession();
  const measurement = useMeasurement();
  const sizeClass = useSizeClass();
  const [orientationYield] = useState(() =>
    createOrientationYield(coordinates),
  );
  const bestTarget: Target = {
    kind: 'best',
    ...orientationYield.bestOrientation,
  };
  const siteTargets: Target[] = site
    ? [{ kind: 'site', tiltDeg: site.tiltDeg, azimuthDeg: site.azimuthDeg }]
    : [];
  const [target, setTarget] = useState(bestTarget);
  const [isTargetDialogOpen, setIsTargetDialogOpen] = useState(false);
  const [readingToSave, setReadingToSave] = useState<PanelReading | null>(null);

  useEffect(() => session.setTarget(target), [session, target]);

  if (measurement === null)
    return <SensorFallbackScreen isWaiting onOpenSiteForm={onOpenSiteForm} />;

  // In a short window, the instruments come first so that they need no scrolling.
  const isStatusFirst = sizeClass === 'medium' || sizeClass === 'large';
  const statusRow = (
    <View style={styles.statusRow}>
      <AccuracyBadge north={measurement.north} />
      <TargetButton
        target={target}
        onPress={() => setIsTargetDialogOpen(true)}
      />
    </View>
  );

  return (
    <StackScreen
      title={t('orientation.title')}
      actions={
        <>
          <LabeledIconButton
            icon="tune-variant"
            label={t('calibration.title')}
            onPress={() => navigation.navigate('Calibration')}
          />
          <HelpButton />
        </>
      }
      footer={
        <MainAction
          measurement={measurement}
          saveLabel={t(
            site ? 'orientation.save.title' : 'orientation.useValues',
          )}
          onSave={site ? setReadingToSave : onFinish}
        />
      }
    >
      {isStatusFirst && statusRow}
      <Instruments measurement={measurement} target={target} />
      <YieldRow
        measurement={measurement}
        orientationYield={orientationYield}
        site={site}
      />
      {!isStatusFirst && statusRow}
      {isTargetDialogOpen && (
        <TargetDialog
          target={target}
          presets={[bestTarget, ...siteTargets]}
          onChange={setTarget}
          onDismiss={() => setIsTargetDialogOpen(false)}
        />
      )}
      {site && readingToSave && (
        <SaveDialog
          site={site}
          reading={readingToSave}
          orientationYield={orientationYield}
          onDismiss={() => setReadingToSave(null)}
          onSaved={() => onFinish(readingToSave)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    // The target button's touch area provides the spacing.
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
