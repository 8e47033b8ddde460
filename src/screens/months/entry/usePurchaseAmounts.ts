import { useRef, useState } from 'react';

import { useSave } from '@/components/business/useSave';
import { useDialog } from '@/components/ui/Dialog';
import { addVat, removeVat } from '@/domain/calculators';
import { isZero, toBig } from '@/domain/decimal';
import { formatMoneyInput, roundMoney } from '@/domain/money';
import { createAmountChanges, type PurchaseEntry } from '@/domain/months';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';
import { useBusiness } from '@/stores/useRecords';

/** Shows and takes purchase amounts with or without VAT. They are always stored without it. */
export function usePurchaseAmounts() {
  const t = useText('months');
  const save = useSave();
  const { choose } = useDialog();
  const { createId } = useServices();
  const { vatRate, currency } = useBusiness();
  const [includesVat, setIncludesVat] = useState(false);
  // By entry key. The owner may type amounts with VAT first and find the switch afterwards.
  const amountsTypedWithoutVat = useRef(new Map<string, { entry: PurchaseEntry; amount: string }>());

  function formatAmount({ line }: PurchaseEntry): string {
    if (!line || isZero(toBig(line.amount))) return '';
    return formatMoneyInput(
      roundMoney(includesVat ? addVat(line.amount, vatRate) : line.amount, currency),
      currency,
    );
  }

  function saveAmount(entry: PurchaseEntry, amount: string | null): Promise<boolean> {
    if (amount === null || includesVat) amountsTypedWithoutVat.current.delete(entry.key);
    else amountsTypedWithoutVat.current.set(entry.key, { entry, amount });
    const netAmount = amount !== null && includesVat ? removeVat(amount, vatRate) : amount;
    return save((records) => createAmountChanges(records, entry, netAmount, createId()));
  }

  async function changeIncludesVat(isIncluded: boolean) {
    const typedAmounts = [...amountsTypedWithoutVat.current.values()];
    if (isIncluded && typedAmounts.length > 0) {
      const answer = await choose({
        icon: 'percent-outline',
        title: t('purchases.vatQuestion'),
        actions: [
          { value: 'included', label: t('purchases.vatWasIncluded'), variant: 'primary' },
          { value: 'excluded', label: t('purchases.vatWasExcluded'), variant: 'tinted' },
        ],
      });
      if (answer === null) return;
      if (answer === 'included') {
        const isSaved = await save((records) =>
          typedAmounts.flatMap(({ entry, amount }) =>
            createAmountChanges(records, entry, removeVat(amount, vatRate), createId()),
          ),
        );
        if (!isSaved) return;
      }
      amountsTypedWithoutVat.current.clear();
    }
    setIncludesVat(isIncluded);
  }

  return { includesVat, changeIncludesVat, formatAmount, saveAmount };
}

export type PurchaseAmounts = ReturnType<typeof usePurchaseAmounts>;
