import { View } from 'react-native';

import { useSave } from '@/components/business/useSave';
import { AmountField } from '@/components/forms/AmountField';
import { AmountGridRow } from '@/components/forms/AmountGridRow';
import { useAutoSaveAmount } from '@/components/forms/useAutoSaveAmount';
import { Banner } from '@/components/ui/Banner';
import { createMaterialUpdateChanges } from '@/domain/materials';
import { findPriceUpdateOffer } from '@/domain/months';
import type { Material, PurchaseLine } from '@/domain/records';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';
import { useRecords } from '@/stores/useRecords';

import { createPacksChanges, hasTypedAmount, type PurchaseEntry } from './purchaseEntries';
import type { PurchaseAmounts } from './usePurchaseAmounts';

interface EntryProps {
  entry: PurchaseEntry;
  amounts: PurchaseAmounts;
}

function PriceUpdateOffer({ material, line }: { material: Material; line: PurchaseLine }) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const { createId, clock } = useServices();
  const { materials } = useRecords();
  const offer = materials.has(material.id) && findPriceUpdateOffer(material, line, format.currency);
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
  const { name, packPrice } = material;
  const size = format.quantity(material.packSize, material.packUnit);
  // A prefilled amount is a placeholder: it arrives after Next has focused the input, and must not join what is typed.
  const isPrefilled = entry.line !== null && !hasTypedAmount(material, entry.line);
  const amountText = amounts.formatAmount(entry);
  return (
    <AmountGridRow
      title={name}
      subtitle={packPrice === null ? size : t('purchases.pack', { size, price: format.money(packPrice) })}
      amounts={[
        {
          id: 'packs',
          label: t('purchases.packsLabel', { name }),
          caption: t('purchases.packs'),
          savedText: entry.line?.packs ?? '',
          rule: FIELD_RULES.units,
          onSave: (packs) => save((records) => createPacksChanges(records, entry, packs, createId())),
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
      {entry.line && <PriceUpdateOffer material={material} line={entry.line} />}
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
