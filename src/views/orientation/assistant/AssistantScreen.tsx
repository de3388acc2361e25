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
import type { OrientationNavigation } from '@/views/orientation/routes';
import { SensorFallbackScreen } from '@/views/orientation/SensorFallbackScreen';
import {
  useMeasurement,
  useSession,
} from '@/views/orientation/SessionProvider';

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
  const [readingToSave, setReadingToSave] = useState<PanelReading | null>(null);

  useEffect(() => session.setTarget(target), [session, target]);

  if (measurement === null)
    return <SensorFallbackScreen isWaiting onOpenSiteForm={onOpenSiteForm} />;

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
      <View style={styles.statusRow}>
        <AccuracyBadge north={measurement.north} />
        <TargetButton
          target={target}
          presets={[bestTarget, ...siteTargets]}
          onChange={setTarget}
        />
      </View>
      <Instruments measurement={measurement} target={target} />
      <YieldRow
        measurement={measurement}
        orientationYield={orientationYield}
        site={site}
      />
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
