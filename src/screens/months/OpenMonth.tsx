import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { sumBy, ZERO } from '@/domain/decimal';
import { getMonthData, listChannelSales, sumPurchaseAmounts } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFocusedValue } from '@/screens/planning/useFocusedValue';
import { useRecords } from '@/stores/useRecords';

import { STEP_ICONS } from './entry/steps';
import { getMonthStatus } from './monthStatus';

function EntryProgress({ monthId }: { monthId: string }) {
  const t = useText('months');
  const format = useFormat();
  const navigation = useAppNavigation();
  const records = useFocusedValue(useRecords());
  const { saleLines, channelIncomes, purchaseLines } = getMonthData(records, monthId);
  const channels = useMemo(() => listChannelSales(records, monthId), [records, monthId]);
  const steps = [
    {
      step: 'units',
      isDone: saleLines.size > 0,
      total: format.number(sumBy(channels, (channel) => channel.unitCount)),
    },
    {
      step: 'income',
      isDone: channelIncomes.size > 0,
      total: format.moneyWithCurrency(sumBy(channels, (channel) => channel.income ?? ZERO)),
    },
    {
      step: 'purchases',
      isDone: purchaseLines.size > 0,
      total: format.moneyWithCurrency(sumPurchaseAmounts(purchaseLines.values())),
    },
  ] as const;
  const nextStep = steps.find(({ isDone }) => !isDone)?.step ?? 'review';

  return (
    <>
      <SectionLabel title={t('open.progress')} />
      <RowGroup>
        {steps.map(({ step, isDone, total }) => (
          <Row
            key={step}
            icon={isDone ? 'check' : STEP_ICONS[step]}
            tone={isDone ? 'profit' : 'primary'}
            title={t(`${step}.title`)}
            subtitle={isDone ? total : t('open.notEntered')}
            hasChevron
            onPress={() => navigation.navigate('MonthEntry', { monthId, step })}
          />
        ))}
      </RowGroup>
      <Button
        label={t(nextStep === 'review' ? 'open.review' : 'open.continue')}
        onPress={() => navigation.navigate('MonthEntry', { monthId, step: nextStep })}
      />
    </>
  );
}

interface OpenMonthProps {
  monthId: string;
  trend: ReactNode;
  onPickMonth: () => void;
}

/** A month that is not closed shows what has been entered, and no net: a partial one would mislead. */
export function OpenMonth({ monthId, trend, onPickMonth }: OpenMonthProps) {
  const t = useText('months');
  const format = useFormat();
  const navigation = useAppNavigation();
  const month = format.monthName(monthId);
  return (
    <>
      {getMonthStatus(useRecords(), monthId) === 'started' ? (
        <EntryProgress monthId={monthId} />
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          title={t('open.emptyTitle', { month })}
          message={t('open.emptyMessage')}
          action={{
            label: t('enterFigures', { month }),
            onPress: () => navigation.navigate('MonthEntry', { monthId }),
          }}
        >
          <Button variant="plain" label={t('open.otherMonth')} onPress={onPickMonth} />
        </EmptyState>
      )}
      {trend}
    </>
  );
}
