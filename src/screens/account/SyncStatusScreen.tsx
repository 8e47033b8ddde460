import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/components/business/useSave';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { useSync } from '@/stores/useAccount';
import type { ConflictedRecord, RejectedRecord, SyncIssues } from '@/sync/syncIssues';

import { AccountBenefits } from './AccountBenefits';
import { ConflictCard, RejectedRecordCard } from './SyncIssueCards';
import { SyncStatusCard } from './SyncStatusCard';

const NO_ISSUES: SyncIssues = { rejectedRecords: [], conflictedRecords: [] };

type IssueRow =
  | { kind: 'rejectedHeader' | 'conflictHeader' }
  | { kind: 'rejected'; record: RejectedRecord }
  | { kind: 'conflict'; record: ConflictedRecord };

function buildRows({ rejectedRecords, conflictedRecords }: SyncIssues): IssueRow[] {
  const rejectedRows = rejectedRecords.map((record): IssueRow => ({ kind: 'rejected', record }));
  const conflictRows = conflictedRecords.map((record): IssueRow => ({ kind: 'conflict', record }));
  if (rejectedRows.length > 0) rejectedRows.unshift({ kind: 'rejectedHeader' });
  if (conflictRows.length > 0) conflictRows.unshift({ kind: 'conflictHeader' });
  return [...rejectedRows, ...conflictRows];
}

function getRowKey(row: IssueRow): string {
  return 'record' in row ? `${row.kind}/${row.record.type}/${row.record.id}` : row.kind;
}

/** Reads the issues again whenever their counts change or a sync ends. Null means that the read failed. */
function useSyncIssues(): SyncIssues | null {
  const { rejectedCount, conflictCount, lastSyncedAt, readIssues } = useSync((state) => state);
  const [issues, setIssues] = useState<SyncIssues | null>(NO_ISSUES);
  useEffect(() => {
    // Reads finish in the order in which they start, so an old result never replaces a newer one.
    readIssues().then(setIssues, () => setIssues(null));
  }, [readIssues, rejectedCount, conflictCount, lastSyncedAt]);
  return issues;
}

interface IssueHeaderProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function IssueHeader({ title, message, action }: IssueHeaderProps) {
  return (
    <View className="pt-1">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="heading" className="shrink">
          {title}
        </Text>
        {action && <Button variant="plain" {...action} />}
      </View>
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </View>
  );
}

function SyncDetails() {
  const t = useText('account');
  const tCommon = useText('common');
  const guardWrite = useWriteGuard();
  const retryRejectedRecords = useSync((state) => state.retryRejectedRecords);
  const discardLostVersions = useSync((state) => state.discardLostVersions);
  const issues = useSyncIssues();
  const { conflictedRecords } = issues ?? NO_ISSUES;

  function renderRow(row: IssueRow) {
    if (row.kind === 'rejected') return <RejectedRecordCard record={row.record} />;
    if (row.kind === 'conflict') return <ConflictCard record={row.record} />;
    if (row.kind === 'rejectedHeader') {
      const action = { label: tCommon('retry'), onPress: () => void guardWrite(retryRejectedRecords()) };
      return <IssueHeader title={t('rejected.title')} message={t('rejected.message')} action={action} />;
    }
    const action = {
      label: t('conflicts.keepAll'),
      onPress: () => void guardWrite(discardLostVersions(conflictedRecords)),
    };
    return (
      <IssueHeader
        title={t('conflicts.title')}
        message={t('conflicts.message')}
        action={conflictedRecords.length > 1 ? action : undefined}
      />
    );
  }

  return (
    <List
      data={buildRows(issues ?? NO_ISSUES)}
      keyExtractor={getRowKey}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => <View className="pt-3">{renderRow(item)}</View>}
      ListHeaderComponent={
        <View className="gap-3">
          <SyncStatusCard />
          {issues === null && <Banner tone="loss" message={t('issuesUnreadable')} />}
        </View>
      }
    />
  );
}

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const t = useText('account');
  const isSignedOut = useSync((state) => state.status === 'signedOut');
  const header = <Header title={t('syncTitle')} />;

  if (!isSignedOut) {
    return (
      <Screen header={header} hasList>
        <SyncDetails />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}
    >
      <EmptyState icon="cloud-upload-outline" title={t('signedOut.title')} message={t('signedOut.message')} />
      <AccountBenefits />
    </Screen>
  );
}
