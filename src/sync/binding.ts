import type { ApiClient } from '@/api/client';
import { MAX_BATCH_SIZE, pullRecords } from '@/api/syncCalls';
import type { Currency } from '@/domain/records';
import { toEntity } from '@/storage/businessTables';
import { sumPartitionCounts } from '@/storage/manifest';
import type { RecordRepository, Transaction } from '@/storage/recordRepository';
import {
  getMonthPartitionKeys,
  getPartitionKey,
  getPartitionMonthId,
  type VersionedRecord,
} from '@/storage/storedRecord';

import { fromWireRecord } from './merge';

export interface Credentials {
  token: string;
  accountId: string;
  email: string;
}

export interface DataSummary {
  businessName: string | null;
  currency: Currency | null;
  itemCount: number;
  materialCount: number;
  monthCount: number;
}

export interface BothHaveData {
  kind: 'bothHaveData';
  phone: DataSummary;
  cloud: DataSummary;
  canCombine: boolean;
  /** The months that both hold. Combining keeps the account's. */
  droppedMonthIds: string[];
  cloudBusiness: VersionedRecord | null;
}

export interface BoundToOtherAccount {
  kind: 'boundToOtherAccount';
  otherEmail: string | null;
  unsentCount: number;
  hasCloudData: boolean;
}

/** A sign-in that waits for the owner's choice. */
export type BindingConflict = BothHaveData | BoundToOtherAccount;
export type BindingChoice = 'erasePhone' | 'combine';
export type BindingPlan = { kind: 'resume' | 'upload' | 'download' } | BindingConflict;

/** Counts the records that are not deleted, without keeping them. */
class RecordTally {
  business: VersionedRecord | null = null;
  readonly monthIds = new Set<string>();
  private readonly countsByType = new Map<string, number>();

  add(records: readonly VersionedRecord[]): void {
    for (const record of records.filter(({ isDeleted }) => !isDeleted)) {
      this.countsByType.set(record.type, (this.countsByType.get(record.type) ?? 0) + 1);
      if (record.type === 'business') this.business = record;
      const monthId = getPartitionMonthId(getPartitionKey(record));
      if (monthId !== undefined) this.monthIds.add(monthId);
    }
  }

  /** Onboarding creates the Business and its first channel. */
  get isOnlyOnboarding(): boolean {
    return [...this.countsByType].every(
      ([type, count]) => count === 1 && ['business', 'channel'].includes(type),
    );
  }

  get summary(): DataSummary {
    const business = this.business && toEntity<'business'>(this.business);
    return {
      businessName: business?.name ?? null,
      currency: business?.currency ?? null,
      itemCount: this.countsByType.get('item') ?? 0,
      materialCount: this.countsByType.get('material') ?? 0,
      monthCount: this.monthIds.size,
    };
  }
}

async function tallyPhoneRecords(transaction: Transaction): Promise<RecordTally> {
  const tally = new RecordTally();
  for (const partitionKey of Object.keys(transaction.manifest.partitions)) {
    tally.add(await transaction.readRecords(partitionKey));
  }
  return tally;
}

async function tallyCloudRecords(api: ApiClient, token: string): Promise<RecordTally> {
  const tally = new RecordTally();
  for (let cursor: string | null = null, hasMore = true; hasMore;) {
    const page = await pullRecords(api, cursor, MAX_BATCH_SIZE, { token });
    tally.add(page.records.map(fromWireRecord));
    ({ cursor, hasMore } = page);
  }
  return tally;
}

/** Decides what a sign-in does with the phone's records. It writes nothing, on the phone or on the server. */
export async function planBinding(
  repository: RecordRepository,
  api: ApiClient,
  { token, accountId }: Credentials,
): Promise<BindingPlan> {
  const manifest = await repository.runTransaction(async (transaction) => transaction.manifest);
  const { replica } = manifest;
  if (replica.accountId === accountId) return { kind: 'resume' };

  const hasCloudData = (await pullRecords(api, null, 1, { token })).records.length > 0;
  if (replica.accountId !== null && sumPartitionCounts(manifest, 'recordCount') > 0) {
    const unsentCount =
      sumPartitionCounts(manifest, 'pendingCount') + sumPartitionCounts(manifest, 'rejectedCount');
    return { kind: 'boundToOtherAccount', otherEmail: replica.accountEmail, unsentCount, hasCloudData };
  }
  if (!hasCloudData) return { kind: 'upload' };

  const phone = await repository.runTransaction(tallyPhoneRecords);
  if (phone.isOnlyOnboarding) return { kind: 'download' };

  const cloud = await tallyCloudRecords(api, token);
  return {
    kind: 'bothHaveData',
    phone: phone.summary,
    cloud: cloud.summary,
    canCombine: cloud.business === null || cloud.summary.currency === phone.summary.currency,
    droppedMonthIds: [...phone.monthIds].filter((monthId) => cloud.monthIds.has(monthId)).sort(),
    cloudBusiness: cloud.business,
  };
}

/** Marks every acknowledged record pending, tombstones included. Each partition is its own commit. */
export async function markAllForResend(transaction: Transaction): Promise<void> {
  for (const partitionKey of Object.keys(transaction.manifest.partitions)) {
    const records = (await transaction.readRecords(partitionKey))
      .filter((record) => !record.pendingReason)
      .map((record) => ({ ...record, pendingReason: 'resend' as const }));
    if (records.length > 0) await transaction.commit({ records });
  }
}

interface BindingOptions {
  isDownloading?: boolean;
  combineWith?: BothHaveData;
}

/** Binds the phone's records to an account and resets the cursor. The next sync uploads all of them. */
export function bindRecords(
  repository: RecordRepository,
  { accountId, email }: Omit<Credentials, 'token'>,
  { isDownloading = false, combineWith }: BindingOptions = {},
): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    await markAllForResend(transaction);
    await transaction.commit({
      replica: { accountId, accountEmail: email, cursor: null, isDownloading },
      records: combineWith?.cloudBusiness ? [combineWith.cloudBusiness] : [],
      droppedPartitionKeys: combineWith?.droppedMonthIds.flatMap(getMonthPartitionKeys),
    });
  });
}

export function unbindRecords(repository: RecordRepository): Promise<void> {
  return repository.runTransaction((transaction) =>
    transaction.commit({
      replica: { accountId: null, accountEmail: null, cursor: null, isDownloading: false },
    }),
  );
}
