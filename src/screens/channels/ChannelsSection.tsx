import { useMemo } from 'react';

import { useTierGate } from '@/components/business/useTierGate';
import { Button } from '@/components/ui/Button';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { summarizeChannels } from '@/domain/costing';
import { isZero } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

import { ChannelRow } from './ChannelRow';

export function ChannelsSection() {
  const t = useText('channels');
  const tSales = useText('sales');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { requireAccess } = useTierGate();
  const costing = useCosting();
  const summaries = useMemo(() => summarizeChannels(costing), [costing]);
  const incompleteSoldCells = costing
    .listCells()
    .filter((cell) => cell.isIncomplete && !isZero(cell.expectedUnits));
  const { hasExpectedSales, expectedUnits } = costing.getProjection();

  function addChannel() {
    if (requireAccess({ kind: 'addChannels', count: 1 })) navigation.navigate('ChannelEditor');
  }

  return (
    <ScrollBody>
      <SectionLabel
        title={t('list.title')}
        detail={hasExpectedSales ? t('list.monthlyProfit', { currency: format.currencyLabel }) : undefined}
      />
      <RowGroup>
        {summaries.map((summary) => (
          <ChannelRow
            key={summary.channel.id}
            summary={summary}
            isProfitUpperBound={incompleteSoldCells.some((cell) => cell.channel.id === summary.channel.id)}
          />
        ))}
      </RowGroup>
      <Button variant="dashed" icon="plus" label={t('list.add')} onPress={addChannel} />
      <RowGroup>
        <Row
          icon="table"
          title={t('matrix.title')}
          subtitle={t('list.matrixHint')}
          hasChevron
          onPress={() => navigation.navigate('PriceMatrix')}
        />
        <Row
          icon="counter"
          title={tSales('title')}
          subtitle={
            hasExpectedSales
              ? tSales('unitsPerMonth', { units: format.number(expectedUnits) })
              : t('list.salesHint')
          }
          hasChevron
          onPress={() => navigation.navigate('ExpectedSales')}
        />
      </RowGroup>
    </ScrollBody>
  );
}
