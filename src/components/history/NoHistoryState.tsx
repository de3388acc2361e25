import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IllustrationName } from '@/components/artwork/Illustration';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import type { RootState } from '@/slices/rootReducer';

import { BackfillCard } from './BackfillCard';

const ACTION_KEYS = {
  unlinked: 'dashboard.connection.connect',
  needsKeys: 'dashboard.connection.fix',
  waiting: undefined,
} as const;

function selectCause(state: RootState, siteId: string) {
  const status = selectSiteLink(state, siteId)?.status;
  if (status === undefined) return 'unlinked';
  return status === 'auth_failed' || status === 'untested'
    ? 'needsKeys'
    : 'waiting';
}

interface NoHistoryStateProps {
  siteId: string;
  illustration?: IllustrationName;
}

/** Explains why a site has no daily total, and offers the next step. */
export function NoHistoryState({
  siteId,
  illustration = 'chart',
}: NoHistoryStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = useAppSelector(state => selectCause(state, siteId));
  const actionKey = ACTION_KEYS[cause];

  return (
    <>
      <BackfillCard siteId={siteId} />
      <EmptyState
        illustration={illustration}
        title={t('history.empty.title')}
        message={t(`history.empty.${cause}`)}
        action={
          actionKey && {
            label: t(actionKey),
            onPress: () => navigation.navigate('InverterLink', { siteId }),
          }
        }
      />
    </>
  );
}
