import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage } from '@/components/accessibility/announceMessage';
import { useAppDispatch } from '@/hooks/useStore';
import type { ConnectionState } from '@/slices/connectionState';
import { selectConnectionState } from '@/slices/connectionState';
import type { AppThunk } from '@/store';
import { refreshSite } from '@/workflows/sync/syncSite';

const BLOCKING_STATES: ConnectionState[] = [
  'unlinked',
  'no_network',
  'no_credentials',
];

interface ManualRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

function refreshConnection(siteId: string): AppThunk<Promise<ConnectionState>> {
  return async (dispatch, getState) => {
    await dispatch(refreshSite(siteId));
    return selectConnectionState(getState(), siteId);
  };
}

/** Returns undefined while a refresh cannot succeed. */
export function useManualRefresh(
  siteId: string,
  connection: ConnectionState,
): ManualRefresh | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    const result = await dispatch(refreshConnection(siteId));
    setIsRefreshing(false);
    announceMessage(
      result === 'ok'
        ? t('dashboard.header.refreshed')
        : t('dashboard.header.refreshFailed'),
    );
  }

  if (BLOCKING_STATES.includes(connection)) return undefined;
  return { isRefreshing, onRefresh: () => void runRefresh() };
}
