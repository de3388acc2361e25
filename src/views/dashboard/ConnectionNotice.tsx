import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import type { ProviderErrorKind } from '@/api/ProviderError';
import { Notice } from '@/components/feedback/Notice';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { useProviderErrorText } from '@/hooks/useProviderErrorText';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncFailure } from '@/slices/syncFailures';

import type { DashboardProps } from './useDashboard';

interface ProviderErrorNoticeProps {
  kind: ProviderErrorKind;
  link: InverterLink;
  onFix: () => void;
}

function ProviderErrorNotice({ kind, link, onFix }: ProviderErrorNoticeProps) {
  const { t } = useTranslation();
  const failure = useAppSelector(state =>
    selectSyncFailure(state, link.siteId, 'live'),
  );
  const { title, advice, providerText } = useProviderErrorText(
    { kind, providerMessage: failure?.providerMessage ?? null },
    BRANDS[link.brand].displayName,
  );

  if (kind === 'auth' || kind === 'plant_not_found') {
    return (
      <Notice
        tone="error"
        icon={kind === 'auth' ? 'key-alert-outline' : undefined}
        title={title}
        body={providerText ?? advice}
        action={{ label: t('dashboard.connection.fix'), onPress: onFix }}
      />
    );
  }

  const nextStep =
    kind === 'clock_skew' ? advice : t('dashboard.connection.retrying');
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={title}
      body={compact([providerText, nextStep]).join('\n')}
    />
  );
}

export function ConnectionNotice({ dashboard }: DashboardProps) {
  const { site, link, reading, connection } = dashboard;
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!link || connection === 'ok' || connection === 'unlinked') return null;

  function openInverterLink() {
    navigation.navigate('InverterLink', { siteId: site.id });
  }

  switch (connection) {
    case 'no_network':
      return (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={t('dashboard.connection.offline')}
          body={t(
            `dashboard.connection.${reading ? 'savedValues' : 'retrying'}`,
          )}
        />
      );
    case 'no_credentials':
      return (
        <Notice
          icon="key-outline"
          title={t('dashboard.connection.keysTitle', {
            service: BRANDS[link.brand].displayName,
          })}
          body={t('dashboard.connection.keysBody')}
          action={{
            label: t('dashboard.connection.enterKeys'),
            onPress: openInverterLink,
          }}
        />
      );
    case 'storage':
      return (
        <Notice
          tone="error"
          title={t('dashboard.header.refreshFailed')}
          body={t('common.saveFailed')}
        />
      );
    default:
      return (
        <ProviderErrorNotice
          kind={connection}
          link={link}
          onFix={openInverterLink}
        />
      );
  }
}
