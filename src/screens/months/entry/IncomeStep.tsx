import { useMemo } from 'react';

import { MoneyLine } from '@/components/business/MoneyLine';
import { useSave } from '@/components/business/useSave';
import { AmountField } from '@/components/forms/AmountField';
import { useAutoSaveAmount } from '@/components/forms/useAutoSaveAmount';
import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isZero, sumBy, toBig, type Decimal } from '@/domain/decimal';
import { formatMoneyInput, roundMoney } from '@/domain/money';
import {
  createIncomeChanges,
  findIncomeMismatch,
  getMonthData,
  listChannelSales,
  type ChannelSales,
} from '@/domain/months';
import { FIELD_RULES } from '@/domain/validation';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

import { StepIntro } from './StepParts';

function IncomeField({ monthId, channel }: { monthId: string; channel: ChannelSales }) {
  const t = useText('months');
  const format = useFormat();
  const save = useSave();
  const { channelId, name, income, expectedIncome } = channel;
  const prefill = isZero(expectedIncome) ? null : roundMoney(expectedIncome, format.currency);
  const displayedAmount = income ?? prefill;
  const saveIncome = (amount: Decimal | null) =>
    save((records) => createIncomeChanges(records, { monthId, channelId, amount }));
  const { inputProps, errorText } = useAutoSaveAmount({
    savedText: displayedAmount ? formatMoneyInput(displayedAmount, format.currency) : '',
    rule: FIELD_RULES.income,
    onSave: saveIncome,
  });

  return (
    <>
      <AmountField
        {...inputProps}
        label={name}
        suffix={format.currencyLabel}
        error={errorText}
        hint={prefill ? t('income.expected', { amount: format.money(prefill) }) : undefined}
      />
      {income && prefill && findIncomeMismatch(channel) && (
        <Banner
          tone="warning"
          message={t('income.mismatch')}
          action={{
            label: t('income.useExpected', { amount: format.money(prefill) }),
            onPress: () => void saveIncome(prefill),
          }}
        />
      )}
    </>
  );
}

export function IncomeStep({ monthId }: { monthId: string }) {
  const t = useText('months');
  const records = useRecords();
  const channels = useMemo(() => listChannelSales(records, monthId), [records, monthId]);
  // A reopened month can keep the VAT terms that it was closed with.
  const { vatRate, vatIncludedInPrice } =
    getMonthData(records, monthId).record?.snapshot?.terms ?? records.business;
  const vatWording = vatIncludedInPrice ? 'messageWithVat' : 'messageWithoutVat';
  const total = sumBy(
    channels,
    ({ income, expectedIncome }) => income ?? roundMoney(expectedIncome, records.business.currency),
  );

  return (
    <ScrollBody>
      <StepIntro
        title={t('income.title')}
        message={t(`income.${isZero(toBig(vatRate)) ? 'message' : vatWording}`)}
      />
      <Card>
        {channels.map((channel) => (
          <IncomeField key={channel.channelId} monthId={monthId} channel={channel} />
        ))}
        {channels.length > 1 && (
          <>
            <Divider />
            <MoneyLine label={t('total')} amount={total} isTotal />
          </>
        )}
      </Card>
    </ScrollBody>
  );
}
