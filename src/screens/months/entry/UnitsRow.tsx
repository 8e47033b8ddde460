import { memo } from 'react';

import { useSave } from '@/components/business/useSave';
import { AmountGridRow, type GridAmount } from '@/components/forms/AmountGridRow';
import { toStoredDecimal } from '@/domain/decimal';
import { createIncomeResetChanges, createSaleLineChanges, type SaleEntry } from '@/domain/months';
import { FIELD_RULES } from '@/domain/validation';
import { useText } from '@/i18n/LocaleProvider';

interface UnitsRowProps {
  monthId: string;
  /** The entries of one item. */
  entries: readonly SaleEntry[];
  channelCount: number;
}

/** Every save rebuilds all entries, so rows are compared by value and only the edited one renders again. */
function hasSameValues(previous: UnitsRowProps, next: UnitsRowProps): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}

export const UnitsRow = memo(function UnitsRow({ monthId, entries, channelCount }: UnitsRowProps) {
  const t = useText('sales');
  const save = useSave();
  const hasManyChannels = channelCount > 1;

  function createAmount({ id, itemId, itemName, channelId, channelName, units }: SaleEntry): GridAmount {
    return {
      id,
      label: hasManyChannels ? t('cellLabel', { item: itemName, channel: channelName }) : itemName,
      caption: hasManyChannels ? channelName : undefined,
      savedText: units ? toStoredDecimal(units) : '',
      rule: FIELD_RULES.units,
      onSave: (value) =>
        save((records) => [
          ...createSaleLineChanges(records, { monthId, itemId, channelId, units: value }),
          ...createIncomeResetChanges(records, monthId, [channelId]),
        ]),
    };
  }

  return (
    <AmountGridRow
      title={entries[0]?.itemName ?? ''}
      amounts={entries.map(createAmount)}
      maxAmountCount={channelCount}
    />
  );
}, hasSameValues);
