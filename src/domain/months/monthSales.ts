import type Big from 'big.js';

import { groupBy } from '../collections';
import { calculateChannelTerms, type VatTerms } from '../costing/channelTerms';
import { calculateCommission, calculateJobCommission, calculateNetPrice } from '../costing/profitFormula';
import { sumBy, toBig, toNullableBig, ZERO } from '../decimal';
import { type BusinessRecords, getChannelIncomeId } from '../records';
import { compareText } from '../search';
import { getClosedSnapshot, type MonthSnapshot } from './basisMonth';
import { getMonthData, getMonthTerms, type MonthTerms } from './monthTerms';

/** A month's sale lines and incomes with their terms, as a snapshot stores them. */
export type MonthSales = Pick<MonthSnapshot, 'channels' | 'items'>;

export interface ChannelSales {
  channelId: string;
  name: string;
  unitCount: Big;
  /** Σ units × price: the prefilled income. */
  expectedIncome: Big;
  /** Null until it is entered. */
  income: Big | null;
}

export interface SalesTotals {
  incomeTotal: Big;
  vat: Big;
  commission: Big;
  fixedFees: Big;
  packagingCost: Big;
  jobCommission: Big;
}

export function collectMonthSales(records: BusinessRecords, monthId: string, terms: MonthTerms): MonthSales {
  const { saleLines, channelIncomes } = getMonthData(records, monthId);
  const channels = terms.channels.map((channel) => ({
    ...channel,
    income: channelIncomes.get(getChannelIncomeId(monthId, channel.id))?.amount ?? null,
  }));
  const items = Array.from(
    groupBy(saleLines.values(), (line) => line.itemId),
    ([itemId, lines]) => ({
      ...terms.getItemTerms(itemId),
      units: channels.map((channel) => lines.find((line) => line.channelId === channel.id)?.units ?? null),
    }),
  );
  return { channels, items: items.sort((left, right) => compareText(left.id, right.id)) };
}

export function summarizeChannelSales({ channels, items }: MonthSales): ChannelSales[] {
  return channels.map((channel, index) => ({
    channelId: channel.id,
    name: channel.name,
    unitCount: sumBy(items, (item) => toBig(item.units[index] ?? ZERO)),
    expectedIncome: sumBy(items, (item) =>
      toBig(item.units[index] ?? ZERO).times(item.prices[index] ?? ZERO),
    ),
    income: toNullableBig(channel.income),
  }));
}

/** Each channel's units and income, without the cost of calculating the month's materials. */
export function listChannelSales(records: BusinessRecords, monthId: string): ChannelSales[] {
  const snapshot = getClosedSnapshot(getMonthData(records, monthId).record);
  return summarizeChannelSales(
    snapshot ?? collectMonthSales(records, monthId, getMonthTerms(records, monthId)),
  );
}

export function calculateSalesTotals({ channels, items }: MonthSales, vatTerms: VatTerms): SalesTotals {
  const services = items.filter((item) => item.job);
  const channelTotals = channels.map((channel, index): SalesTotals => {
    const terms = calculateChannelTerms(channel, vatTerms);
    const income = toBig(channel.income ?? ZERO);
    const unitCount = sumBy(items, (item) => toBig(item.units[index] ?? ZERO));
    return {
      incomeTotal: income,
      vat: income.minus(calculateNetPrice(terms, income)),
      commission: calculateCommission(terms, income),
      fixedFees: unitCount.times(terms.fixedFee),
      packagingCost: unitCount.times(terms.packagingCost),
      jobCommission: sumBy(services, ({ job, units, prices }) => {
        const netPrice = calculateNetPrice(terms, toBig(prices[index] ?? ZERO));
        return calculateJobCommission(job, netPrice).times(units[index] ?? ZERO);
      }),
    };
  });
  const sumField = (field: keyof SalesTotals): Big => sumBy(channelTotals, (totals) => totals[field]);
  return {
    incomeTotal: sumField('incomeTotal'),
    vat: sumField('vat'),
    commission: sumField('commission'),
    fixedFees: sumField('fixedFees'),
    packagingCost: sumField('packagingCost'),
    jobCommission: sumField('jobCommission'),
  };
}
