import type { DocType, RowReview } from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

/** Words what saving the row would change, old value to new; null when its values are not yet valid. */
export function useChangeText({ oldValue, newValue, packs }: RowReview, docType: DocType): string | null {
  const t = useText('scan');
  const format = useFormat();
  if (docType === 'salesReport')
    return oldValue && t('change.replacesUnits', { units: format.number(oldValue) });
  if (!newValue) return packs && t('change.purchaseOnly');

  const prices = { oldPrice: oldValue && format.money(oldValue), newPrice: format.money(newValue) };
  const isSamePrice = oldValue?.eq(newValue) ?? false;
  if (!packs) {
    if (!oldValue) return prices.newPrice;
    return t(isSamePrice ? 'change.samePrice' : 'change.price', prices);
  }

  const oldPack = packs.old && format.quantity(packs.old.value, packs.old.unit);
  const values = { ...prices, oldPack, pack: format.quantity(packs.new.value, packs.new.unit) };
  if (!oldValue) return t('change.newPackPrice', values);
  if (oldPack !== values.pack) return t('change.packAndPrice', values);
  return t(isSamePrice ? 'change.samePackPrice' : 'change.packPrice', values);
}
