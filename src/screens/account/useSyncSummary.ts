import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';
import type { SyncStatus } from '@/stores/syncStore';
import { useSync } from '@/stores/useAccount';

const APPEARANCES: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  signedOut: { icon: 'cloud-off-outline', tone: 'secondary' },
  signInRequired: { icon: 'cloud-lock-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  pending: { icon: 'cloud-upload-outline', tone: 'primary' },
  synced: { icon: 'cloud-check-outline', tone: 'primary' },
};

interface SyncSummary {
  status: SyncStatus;
  icon: IconName;
  tone: Tone;
  title: string;
  /** The waiting changes if there are any, else the time of the last sync. */
  detail: string | undefined;
  lastSyncText: string | undefined;
  issueCount: number;
}

/** The sync status in the words and colours that Home, Settings and the sync screen share. */
export function useSyncSummary(): SyncSummary {
  const t = useText('account');
  const format = useFormat();
  const { clock } = useServices();
  const { status, pendingCount, rejectedCount, conflictCount, lastSyncedAt } = useSync((state) => state);

  function describeSyncTime(time: number): string {
    const values = { date: format.date(time), time: format.time(time) };
    return t(values.date === format.date(clock.now()) ? 'lastSyncToday' : 'lastSync', values);
  }

  const lastSyncText = lastSyncedAt === null ? undefined : describeSyncTime(lastSyncedAt);
  const isPartlySynced = status === 'synced' && rejectedCount > 0;
  return {
    status,
    ...APPEARANCES[isPartlySynced ? 'failed' : status],
    title: t(`status.${isPartlySynced ? 'partlySynced' : status}`),
    detail: pendingCount > 0 ? t('waiting', { count: pendingCount }) : lastSyncText,
    lastSyncText,
    issueCount: status === 'signedOut' ? 0 : rejectedCount + conflictCount,
  };
}
