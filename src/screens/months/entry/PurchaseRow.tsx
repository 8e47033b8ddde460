import { View } from 'react-native';

import { useSave } from '@/components/business/useSave';
import { AmountField } from '@/components/forms/AmountField';
import { AmountGridRow } from '@/components/forms/AmountGridRow';
import { useAutoSaveAmount } from '@/components/forms/useAutoSaveAmount';
import { Banner } from '@/components/ui/Banner';
import { createMaterialUpdateChanges } from '@/domain/materials';
import {
  createPacksChanges,
  findDifferentPack,
  findEntryPriceOffer,
  findPrefillPackPrice,
  type PurchaseEntry,
} from '@/domain/months';
import type { Material } from '@/domain/records';
import { toDisplayQuantity } from '@/domain/units';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

import type { PurchaseAmounts } from './usePurchaseAmounts';

interface EntryProps {
  entry: PurchaseEntry;
  amounts: PurchaseAmounts;
}

function PriceUpdateOffer({ entry, material }: { entry: PurchaseEntry; material: Material }) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const { createId, clock } = useServices();
  const offer = findEntryPriceOffer(useRecords(), entry);
  if (!offer) return null;

  const fields = { packPrice: offer.packPrice };
  const price = format.money(offer.packPrice);
  function updatePrice() {
    void save(
      (records) =>
        createMaterialUpdateChanges(records, {
          materialId: material.id,
          fields,
          historyId: createId(),
          now: clock.now(),
        }),
      { message: t('purchases.priceUpdated', { name: material.name }), hasUndo: true },
    );
  }

  return (
    <View className="px-1">
      <Banner
        tone="warning"
        icon="tag-outline"
        message={
          material.packPrice === null
            ? t('purchases.firstPrice', { price })
            : t('purchases.newPrice', { price, oldPrice: format.money(material.packPrice) })
        }
        action={{ label: t('purchases.updatePrice', { price }), onPress: updatePrice }}
      />
    </View>
  );
}

export function MaterialPurchaseRow({ entry, amounts, material }: EntryProps & { material: Material }) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const { createId } = useServices();
  const records = useRecords();
  const { name, packPrice } = material;
  // A prefilled amount is a placeholder: it arrives after Next has focused the input, and must not join what is typed.
  const isPrefilled = findPrefillPackPrice(records, entry) !== null;
  const amountText = amounts.formatAmount(entry);

  function describePack(): string {
    const boughtPack = findDifferentPack(entry);
    if (boughtPack) {
      const { value, unit } = toDisplayQuantity(boughtPack.quantity, boughtPack.unit);
      return t('purchases.boughtPack', { size: format.quantity(value, unit) });
    }
    const size = format.quantity(material.packSize, material.packUnit);
    return packPrice === null ? size : t('purchases.pack', { size, price: format.money(packPrice) });
  }

  return (
    <AmountGridRow
      title={name}
      subtitle={describePack()}
      amounts={[
        {
          id: 'packs',
          label: t('purchases.packsLabel', { name }),
          caption: t('purchases.packs'),
          savedText: entry.line?.packs ?? '',
          rule: FIELD_RULES.units,
          onSave: (packs) => save((current) => createPacksChanges(current, entry, packs, createId())),
        },
        {
          id: 'amount',
          label: t('purchases.paidLabel', { name }),
          caption: t(amounts.includesVat ? 'purchases.paidWithVat' : 'purchases.paid'),
          savedText: isPrefilled ? '' : amountText,
          placeholder: isPrefilled && amountText !== '' ? format.money(amountText) : undefined,
          rule: FIELD_RULES.income,
          onSave: (amount) => amounts.saveAmount(entry, amount),
        },
      ]}
    >
      <PriceUpdateOffer entry={entry} material={material} />
    </AmountGridRow>
  );
}

/** An amount that names no material: the month's one total, or what is left over beside the itemized lines. */
export function PurchaseTotalField({
  entry,
  amounts,
  label,
  hint,
}: EntryProps & { label: string; hint?: string }) {
  const format = useFormat();
  const { inputProps, errorText } = useAutoSaveAmount({
    savedText: amounts.formatAmount(entry),
    rule: FIELD_RULES.income,
    onSave: (amount) => amounts.saveAmount(entry, amount),
  });
  return (
    <AmountField {...inputProps} label={label} hint={hint} error={errorText} suffix={format.currencyLabel} />
  );
}
