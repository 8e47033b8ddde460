import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { MoneyText } from '@/components/business/MoneyText';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { increasePrice } from '@/domain/calculators';
import { calculatePriceBreakdown, getProfitFormula, sortItemSummaries } from '@/domain/costing';
import { getCellId } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

import { channelSchema, feesSchema, type ChannelForm } from './channelForm';

const MAX_EXAMPLE_COUNT = 3;

/** What the best-selling items would keep under the terms being typed. `channelId` is absent for a new channel. */
export function ChannelProfitPreview({ form, channelId }: { form: ChannelForm; channelId?: string }) {
  const t = useText('channels');
  const format = useFormat();
  const costing = useCosting();
  const [typedFees, typedIncreasePct, sourceChannelId, excludedItemIds] = useWatch({
    control: form.control,
    name: ['fees', 'increasePct', 'sourceChannelId', 'excludedItemIds'],
  });
  const exampleItems = useMemo(
    () =>
      sortItemSummaries(costing.listItemSummaries(), 'units')
        .filter((summary) => !summary.isIncomplete && !excludedItemIds.includes(summary.item.id))
        .filter((summary) => (channelId ? summary.findCell(channelId) : summary.cells.length > 0))
        .slice(0, MAX_EXAMPLE_COUNT),
    [costing, channelId, excludedItemIds],
  );
  const fees = feesSchema.safeParse(typedFees).data;
  const increasePct = channelSchema.shape.increasePct.safeParse(typedIncreasePct).data;
  if (!fees || increasePct === undefined) return null;

  const examples = exampleItems.flatMap(({ item, cost }) => {
    const cellId = getCellId(item.id, channelId ?? sourceChannelId ?? '');
    const sourcePrice = costing.records.channelPrices.get(cellId)?.price ?? item.basePrice;
    if (sourcePrice === null) return [];
    const price = increasePrice(sourcePrice, increasePct, format.currency);
    return [{ item, ...calculatePriceBreakdown(getProfitFormula(costing, item, cost, fees), price) }];
  });
  if (examples.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('editor.preview')} detail={format.currencyLabel} />
      <RowGroup>
        {examples.map(({ item, price, unitProfit }) => (
          <Row
            key={item.id}
            title={item.name}
            subtitle={t('matrix.atPrice', { price: format.money(price) })}
            trailing={<MoneyText amount={unitProfit} isSigned />}
          />
        ))}
      </RowGroup>
    </>
  );
}
