import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormAmountField } from '@/components/forms/FormFields';
import { Card, Divider, SectionLabel } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { getPriceStep } from '@/domain/money';
import type { Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useCosting } from '@/stores/useCosting';

import { MARK_DIRTY, type ChannelForm } from './channelForm';
import { OfferedItemsSheet } from './OfferedItemsSheet';

const BASE_PRICES = '';

/** Chooses a new channel's items and where its prices start from. */
export function ChannelPriceSetup({ form, items }: { form: ChannelForm; items: readonly Item[] }) {
  const t = useText('channels');
  const format = useFormat();
  const { channels } = useCosting();
  const { control, setValue } = form;
  const [excludedItemIds, sourceChannelId] = useWatch({
    control,
    name: ['excludedItemIds', 'sourceChannelId'],
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectionText = t('setup.selectedCount', {
    selected: items.length - excludedItemIds.length,
    total: items.length,
  });

  return (
    <>
      <SectionLabel title={t('setup.title')} />
      <Card>
        <Row
          className="p-0"
          icon="format-list-checks"
          title={t('setup.items')}
          subtitle={selectionText}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
        <Divider />
        <Field label={t('setup.source')}>
          <Chips
            accessibilityLabel={t('setup.source')}
            options={[
              { value: BASE_PRICES, label: t('setup.basePrices') },
              ...channels.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={sourceChannelId ?? BASE_PRICES}
            onChange={(value) =>
              setValue('sourceChannelId', value === BASE_PRICES ? null : value, MARK_DIRTY)
            }
          />
        </Field>
        <FormAmountField
          control={control}
          name="increasePct"
          label={t('setup.increase')}
          hint={t('setup.increaseHint', { step: format.money(getPriceStep(format.currency)) })}
          placeholder={format.number(0)}
          suffix="%"
        />
      </Card>
      {isSheetOpen && (
        <OfferedItemsSheet
          items={items}
          subtitle={selectionText}
          excludedItemIds={excludedItemIds}
          onChange={(itemIds) => setValue('excludedItemIds', itemIds, MARK_DIRTY)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
