import { useSave } from '@/components/business/useSave';
import { createCellPriceChange } from '@/domain/costing';
import { toStoredDecimal, type Decimal } from '@/domain/decimal';
import { getCellId, type BusinessRecords, type Channel, type Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

/** With a single channel, a channel price would only hide the base price that the item editor shows. */
export function isSoldAtBasePriceOnly(records: BusinessRecords, itemId: string): boolean {
  const [channelId, ...otherChannelIds] = records.channels.keys();
  if (channelId === undefined || otherChannelIds.length > 0) return false;
  const channelPrice = records.channelPrices.get(getCellId(itemId, channelId));
  return !channelPrice || (channelPrice.price === null && channelPrice.isOffered);
}

/** Returns a function that sets the item's price in one channel, and leaves its other channels as they are. */
export function usePriceSave(item: Item, channel: Channel): (price: Decimal) => Promise<boolean> {
  const t = useText('items');
  const format = useFormat();
  const save = useSave();
  return (price) =>
    save(
      (records) => [
        isSoldAtBasePriceOnly(records, item.id)
          ? { action: 'update', type: 'item', id: item.id, fields: { basePrice: toStoredDecimal(price) } }
          : createCellPriceChange(records, item.id, channel.id, { price, isOffered: true }),
      ],
      { message: t('price.saved', { name: channel.name, price: format.money(price) }), hasUndo: true },
    );
}
