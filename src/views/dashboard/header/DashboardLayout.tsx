import type { PropsWithChildren } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { TabScreen } from '@/components/screens/TabScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsRefreshing } from '@/slices/syncActivity';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

import { SiteSwitcherDialog } from './SiteSwitcherDialog';
import { StaleBadge } from './StaleBadge';
import { useManualRefresh } from './useManualRefresh';
import { useUpdatedText } from './useUpdatedText';

/** The header, the site switcher and pull to refresh. */
export function DashboardLayout({
  dashboard,
  children,
}: PropsWithChildren<DashboardProps>) {
  const { site, link, connection } = dashboard;
  const { t } = useTranslation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isSyncing = useAppSelector(state => selectIsRefreshing(state, site.id));
  const refresh = useManualRefresh(site.id, connection);
  const updatedText = useUpdatedText(dashboard);

  const refreshButton = link && (
    <LabeledIconButton
      icon="refresh"
      label={t('dashboard.header.refresh')}
      loading={isSyncing}
      disabled={!refresh}
      onPress={() => refresh?.onRefresh()}
    />
  );

  return (
    <>
      <TabScreen
        title={site.name}
        subtitle={updatedText}
        titleAction={{
          label: t('dashboard.header.switchSite'),
          onPress: () => setIsSwitcherOpen(true),
        }}
        badge={<StaleBadge dashboard={dashboard} />}
        actions={refreshButton}
        refresh={refresh}
      >
        {children}
      </TabScreen>
      <SiteSwitcherDialog
        visible={isSwitcherOpen}
        onDismiss={() => setIsSwitcherOpen(false)}
      />
    </>
  );
}
