import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSession, useSync } from '@/stores/useAccount';

import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard() {
  const t = useText('account');
  const format = useFormat();
  const navigation = useAppNavigation();
  const email = useSession((state) => state.email);
  const { failure, pendingCount, rejectedCount, isRunning, syncNow } = useSync((state) => state);
  const { status, icon, tone, title, lastSyncText } = useSyncSummary();

  function getExplanation(): string {
    if (status === 'offline' || status === 'signInRequired') return t(`explanation.${status}`);
    if (status === 'failed') return t(`explanation.${failure ?? 'server'}`);
    return t(status === 'synced' && rejectedCount === 0 ? 'explanation.synced' : 'explanation.saved');
  }

  return (
    <>
      <Card className="items-center gap-2 pt-6">
        <IconCircle name={icon} tone={tone} size={72} />
        <Text role="heading" accessibilityLiveRegion="polite" variant="title" align="center">
          {title}
        </Text>
        {pendingCount > 0 && (
          <Badge tone={tone} label={t('waiting', { count: pendingCount })} className="self-center" />
        )}
        <Text color="secondary" align="center">
          {getExplanation()}
        </Text>
        {lastSyncText !== undefined && (
          <Text variant="caption" color="secondary" align="center">
            {lastSyncText}
          </Text>
        )}
        {status === 'signInRequired' ? (
          <Button
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn')}
            className="mt-2 self-stretch"
          />
        ) : (
          <Button
            variant="tinted"
            icon="sync"
            label={t('syncNow')}
            isLoading={isRunning}
            // A failure shows in `status`.
            onPress={() => void syncNow().catch(() => undefined)}
            className="mt-2 self-stretch"
          />
        )}
      </Card>
      {email !== null && (
        <RowGroup>
          <Row icon="account-outline" title={t('section')} subtitle={format.isolate(email)} />
        </RowGroup>
      )}
    </>
  );
}
