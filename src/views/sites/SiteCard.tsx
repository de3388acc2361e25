import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Card } from '@/components/Card';
import { Badge } from '@/components/feedback/Badge';
import { Icon } from '@/components/Icon';
import type { Site } from '@/domain/entities/site';
import { useLinkSummary } from '@/hooks/useLinkSummary';
import { useSiteSummary } from '@/hooks/useSiteSummary';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveSite } from '@/slices/sites';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

export function SiteCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  const details = useSiteSummary(site);
  const navigation = useNavigation();
  const tileBackground = useBackgroundStyle('secondaryContainer');
  const linkSummary = useLinkSummary(site.id);
  const isActive = useAppSelector(selectActiveSite)?.id === site.id;
  const activeLabel = isActive ? t('settings.sites.active') : undefined;

  return (
    <AppPressable
      label={joinLabel([site.name, details, linkSummary.label, activeLabel])}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    >
      <Card>
        <View style={styles.header}>
          <View style={[styles.iconTile, tileBackground]}>
            <Icon
              name="solar-power-variant"
              size={28}
              color="onSecondaryContainer"
            />
          </View>
          <View style={styles.text}>
            <AppText variant="subtitle">{site.name}</AppText>
            <AppText variant="caption">{details}</AppText>
          </View>
          <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
        </View>
        <View style={styles.badges}>
          <Badge {...linkSummary} />
          {activeLabel !== undefined && <Badge label={activeLabel} />}
        </View>
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: { padding: SPACING.md, borderRadius: RADII.card },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
