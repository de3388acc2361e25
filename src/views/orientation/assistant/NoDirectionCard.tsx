import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/buttons/PillButton';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';
import type { MissingNorthStatus } from '@/domain/orientation/session/northAcquisition';
import { SPACING } from '@/theme/tokens';
import {
  ClearanceIllustration,
  DisturbanceIllustration,
  PhoneOnPanelIllustration,
} from '@/views/orientation/illustrations/assistantIllustrations';
import { Instruction } from '@/views/orientation/Instruction';
import type { OrientationNavigation } from '@/views/orientation/routes';
import { useSession } from '@/views/orientation/SessionProvider';
import { useSunAvailability } from '@/views/orientation/useSunAvailability';

const CONTENT = {
  pending: {
    Illustration: ClearanceIllustration,
    titleKey: 'north.pendingTitle',
    bodyKey: 'north.pendingBody',
  },
  acquiring: {
    Illustration: ClearanceIllustration,
    titleKey: 'north.acquiringTitle',
    bodyKey: 'north.acquiringBody',
  },
  expired: {
    Illustration: ClearanceIllustration,
    titleKey: 'north.expiredTitle',
    bodyKey: 'north.expiredBody',
  },
  disturbed: {
    Illustration: DisturbanceIllustration,
    titleKey: 'north.disturbedTitle',
    bodyKey: 'north.disturbedBody',
  },
  skipped: {
    Illustration: PhoneOnPanelIllustration,
    titleKey: 'north.tiltOnly',
    bodyKey: 'north.skippedBody',
  },
  unavailable: {
    Illustration: PhoneOnPanelIllustration,
    titleKey: 'north.tiltOnly',
    bodyKey: 'north.unavailableBody',
  },
  faceDown: {
    Illustration: PhoneOnPanelIllustration,
    titleKey: 'faceDown.title',
    bodyKey: 'faceDown.body',
  },
} as const;

function OptionButton(action: ButtonAction) {
  return (
    <PillButton
      {...action}
      variant="tonal"
      size="small"
      style={styles.option}
    />
  );
}

interface NoDirectionCardProps {
  reason: MissingNorthStatus | 'faceDown';
}

/** Replaces the dial while there is no azimuth, with the text and actions for `reason`. */
export function NoDirectionCard({ reason }: NoDirectionCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<OrientationNavigation>();
  const { session } = useSession();
  const isSunSuitable = useSunAvailability() === 'suitable';
  const { Illustration, titleKey, bodyKey } = CONTENT[reason];
  const isCompassFailing =
    reason === 'disturbed' || reason === 'expired' || reason === 'unavailable';

  return (
    <Card style={styles.card}>
      <Instruction
        illustration={<Illustration />}
        title={t(`orientation.${titleKey}`)}
        body={t(`orientation.${bodyKey}`)}
      />
      <View style={styles.options}>
        {reason === 'disturbed' && (
          <OptionButton
            label={t('calibration.compass.title')}
            onPress={() => navigation.navigate('CompassCalibration')}
          />
        )}
        {isCompassFailing && isSunSuitable && (
          <OptionButton
            label={t('calibration.sun.title')}
            onPress={() => navigation.navigate('SunCalibration')}
          />
        )}
        {(reason === 'pending' ||
          reason === 'acquiring' ||
          reason === 'expired') && (
          <OptionButton
            label={t('orientation.north.skip')}
            onPress={session.skipNorth}
          />
        )}
        {reason === 'skipped' && (
          <OptionButton
            label={t('orientation.north.find')}
            onPress={session.acquireNorth}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
