import { useSave } from '@/components/business/useSave';
import { AmountGridRow, type GridAmount } from '@/components/forms/AmountGridRow';
import { convertDailyToMonthly, convertMonthlyToDaily } from '@/domain/calculators';
import { createEstimateChanges, type Cell, type ItemSummary } from '@/domain/costing';
import { roundToPlaces, sumBy, toStoredDecimal } from '@/domain/decimal';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

import { createItemTotalChanges, sumItemEstimates } from './estimateTotals';
import type { SplitSettings } from './useSplitSettings';

/** Units a month per cell, or the item's total a month or a day. */
export type EntryMode = 'cell' | 'month' | 'day';

const DAILY_UNIT_PLACES = 2;
// 31 days of this total still fit the 12 integer digits of a stored estimate.
const DAILY_UNIT_RULE = { ...FIELD_RULES.unitCount, below: '10000000000' };

interface EstimateRowProps {
  summary: ItemSummary;
  mode: EntryMode;
  split: SplitSettings;
}

export function EstimateRow({ summary, mode, split: { shares, openDayCount } }: EstimateRowProps) {
  const t = useText('sales');
  const format = useFormat();
  const save = useSave();
  const { records, basisMonth } = useCosting();
  const { item, cells } = summary;
  const monthlyTotal = sumItemEstimates(records, summary);

  function describeBasis(describedCells: readonly Cell[]): string | undefined {
    const basisCells = describedCells.filter((cell) => cell.unitsSource === 'basisMonth');
    if (!basisMonth || basisCells.length === 0) return undefined;
    const units = format.number(sumBy(basisCells, (cell) => cell.expectedUnits));
    const month = format.monthName(basisMonth.monthId, 'short');
    return t(mode === 'day' ? 'basis.monthlyUnits' : 'basis.units', { month, units });
  }

  function createCellAmount(cell: Cell): GridAmount {
    return {
      id: cell.id,
      label: t('cellLabel', { item: item.name, channel: cell.channel.name }),
      caption: cell.channel.name,
      note: describeBasis([cell]),
      savedText: records.salesEstimates.get(cell.id)?.unitCount ?? '',
      rule: FIELD_RULES.unitCount,
      onSave: (value) => save((current) => createEstimateChanges(current, item.id, cell.channel.id, value)),
    };
  }

  function createTotalAmount(): GridAmount {
    const isDaily = mode === 'day';
    const total =
      isDaily && monthlyTotal
        ? roundToPlaces(convertMonthlyToDaily(monthlyTotal, openDayCount), DAILY_UNIT_PLACES)
        : monthlyTotal;
    return {
      id: item.id,
      label: item.name,
      note: describeBasis(cells),
      savedText: total ? toStoredDecimal(total) : '',
      rule: isDaily ? DAILY_UNIT_RULE : FIELD_RULES.unitCount,
      onSave(value) {
        const newTotal = isDaily && value !== null ? convertDailyToMonthly(value, openDayCount) : value;
        return save((current) => createItemTotalChanges(current, summary, newTotal, shares));
      },
    };
  }

  function describeTotal(): string | undefined {
    if (!monthlyTotal) return undefined;
    const units = format.number(monthlyTotal);
    // With a basis month, the projection can use another total than the estimate.
    if (mode !== 'month') return t(basisMonth ? 'estimatePerMonth' : 'unitsPerMonth', { units });
    if (records.channels.size === 1) return undefined;
    const channelTotals = cells.map(({ id, channel }) =>
      t('split.share', {
        name: channel.name,
        share: format.number(records.salesEstimates.get(id)?.unitCount ?? 0),
      }),
    );
    return format.details(channelTotals);
  }

  return (
    <AmountGridRow
      title={item.name}
      subtitle={describeTotal()}
      maxAmountCount={records.channels.size}
      amounts={mode === 'cell' ? cells.map(createCellAmount) : [createTotalAmount()]}
    />
  );
}
