import type Big from 'big.js';

import { getJobTerms } from '../costing/cell';
import { sortChannels } from '../costing/channelTerms';
import { toBig } from '../decimal';
import { calculateMonthlyFixedCost } from '../fixedCosts';
import { type BusinessRecords, getCellId, type MonthData } from '../records';
import type { MonthSnapshot } from './basisMonth';

export type SnapshotChannel = MonthSnapshot['channels'][number];
export type SnapshotItem = MonthSnapshot['items'][number];

export type MonthChannel = Omit<SnapshotChannel, 'income'>;

/** What an open month is calculated with: the terms that it was closed with if it was reopened, else today's. */
export interface MonthTerms {
  vatRate: string;
  vatIncludedInPrice: boolean;
  monthlyFixedCost: Big;
  /** Every current channel, and every other one with a line in the month. */
  channels: MonthChannel[];
  /** `prices` follows the order of `channels`. */
  getItemTerms(itemId: string): Omit<SnapshotItem, 'units'>;
}

const EMPTY_MONTH: MonthData = {
  record: null,
  saleLines: new Map(),
  channelIncomes: new Map(),
  purchaseLines: new Map(),
};

/** Stands in for a channel whose record has not reached this device. */
const UNKNOWN_CHANNEL: Omit<MonthChannel, 'id'> = {
  name: '',
  commissionPct: '0',
  commissionBase: 'price',
  fixedFee: '0',
  packagingCost: '0',
  usageFactor: '1',
};

export function getMonthData(records: BusinessRecords, monthId: string): MonthData {
  return records.months.get(monthId) ?? EMPTY_MONTH;
}

function listMonthChannels(records: BusinessRecords, month: MonthData): MonthChannel[] {
  const lineChannelIds = [...month.saleLines.values(), ...month.channelIncomes.values()].map(
    (line) => line.channelId,
  );
  const currentIds = sortChannels(records.channels.values()).map((channel) => channel.id);
  const otherIds = [...new Set(lineChannelIds)].filter((id) => !records.channels.has(id)).sort();
  return [...currentIds, ...otherIds].map((id) => {
    const channel = records.channels.get(id) ?? records.deletedChannels.get(id);
    const kept = month.record?.snapshot?.channels.find((candidate) => candidate.id === id);
    const { commissionPct, commissionBase, fixedFee, packagingCost, usageFactor } =
      kept ?? channel ?? UNKNOWN_CHANNEL;
    const { name } = channel ?? kept ?? UNKNOWN_CHANNEL;
    return { id, name, commissionPct, commissionBase, fixedFee, packagingCost, usageFactor };
  });
}

export function getMonthTerms(records: BusinessRecords, monthId: string): MonthTerms {
  const month = getMonthData(records, monthId);
  const kept = month.record?.snapshot;
  const channels = listMonthChannels(records, month);
  const keptItems = new Map(kept?.items.map((item) => [item.id, item]));
  const keptChannelIndexes = new Map(kept?.channels.map((channel, index) => [channel.id, index]));

  function getItemTerms(id: string): Omit<SnapshotItem, 'units'> {
    const item = records.items.get(id) ?? records.deletedItems.get(id);
    const keptItem = keptItems.get(id);
    const prices = channels.map(
      (channel) =>
        keptItem?.prices[keptChannelIndexes.get(channel.id) ?? -1] ??
        records.channelPrices.get(getCellId(id, channel.id))?.price ??
        item?.basePrice ??
        null,
    );
    const currentJob =
      item && getJobTerms(item)
        ? { commissionPerJob: item.commissionPerJob, jobCommissionPct: item.jobCommissionPct }
        : null;
    return { id, name: (item ?? keptItem)?.name ?? '', prices, job: keptItem ? keptItem.job : currentJob };
  }

  const { vatRate, vatIncludedInPrice } = kept?.terms ?? records.business;
  const monthlyFixedCost = kept
    ? toBig(kept.terms.monthlyFixedCost)
    : calculateMonthlyFixedCost(records.fixedCosts);
  return { vatRate, vatIncludedInPrice, monthlyFixedCost, channels, getItemTerms };
}
