import type { TFunction } from 'i18next';

import { sumBuyingCosts, type BuyingLine, type BuyingList } from '@/domain/planning';
import type { Format } from '@/i18n/createFormat';

type Translate = TFunction<'decisions'>;

/** `3 packs of 2 L` */
export function describePacks({ material, packCount }: BuyingLine, t: Translate, format: Format): string {
  return t('buying.packs', {
    count: packCount.toNumber(),
    size: format.quantity(material.packSize, material.packUnit),
  });
}

export function describeUnitsSource(
  { basisMonthId, usesEstimates }: BuyingList,
  t: Translate,
  format: Format,
): string {
  if (basisMonthId === null) return t('buying.fromEstimates');
  return t(usesEstimates ? 'buying.fromMonthAndEstimates' : 'buying.fromMonth', {
    month: format.month(basisMonthId),
  });
}

export function createShareText(
  lines: readonly BuyingLine[],
  title: string,
  t: Translate,
  format: Format,
): string {
  const hasUnpricedLine = lines.some((line) => line.cost === null);
  return [
    title,
    '',
    ...lines.map((line) =>
      t('buying.shareLine', { name: line.material.name, packs: describePacks(line, t, format) }),
    ),
    '',
    t(hasUnpricedLine ? 'buying.sharePartialTotal' : 'buying.shareTotal', {
      amount: format.moneyWithCurrency(sumBuyingCosts(lines)),
    }),
  ].join('\n');
}
