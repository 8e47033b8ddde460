import { useSave } from '@/components/business/useSave';
import { createSellingPriceChange } from '@/domain/costing';
import { type Decimal } from '@/domain/decimal';
import { type Channel, type Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

/** Returns a function that sets the item's price in one channel, and leaves its other channels as they are. */
export function usePriceSave(item: Item, channel: Channel): (price: Decimal) => Promise<boolean> {
  const t = useText('items');
  const format = useFormat();
  const save = useSave();
  return (price) =>
    save((records) => [createSellingPriceChange(records, item.id, channel.id, price)], {
      message: t('price.saved', { name: channel.name, price: format.money(price) }),
      hasUndo: true,
    });
}
