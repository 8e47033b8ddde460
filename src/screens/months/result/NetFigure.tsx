import { useMemo } from 'react';

import { HeadlineFigure } from '@/components/business/HeadlineFigure';
import { useTierGate } from '@/components/business/useTierGate';
import { Badge } from '@/components/ui/Badge';
import { getMoneySign } from '@/domain/money';
import { calculateNetChange, type MonthResult, type NetChange } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

const CHANGE_APPEARANCES = {
  [-1]: { direction: 'down', tone: 'loss', icon: 'arrow-down' },
  0: { direction: 'same', tone: 'secondary', icon: 'equal' },
  1: { direction: 'up', tone: 'profit', icon: 'arrow-up' },
} as const;

function ChangeBadge({ previousMonthId, change }: NetChange) {
  const t = useText('months');
  const format = useFormat();
  const { direction, tone, icon } = CHANGE_APPEARANCES[getMoneySign(change, format.currency)];
  const label = t(`result.change.${direction}`, {
    amount: format.money(change.abs()),
    month: format.monthName(previousMonthId),
  });
  return <Badge className="self-center" tone={tone} icon={icon} label={label} />;
}

/** The month's actual net, with its change from the month before. */
export function NetFigure({ result }: { result: MonthResult }) {
  const t = useText('months');
  const records = useRecords();
  const { hasAccess } = useTierGate();
  const netChange = useMemo(() => calculateNetChange(records, result), [records, result]);
  const isLoss = getMoneySign(result.actualNetProfit, records.business.currency) < 0;
  return (
    <HeadlineFigure
      label={t(isLoss ? 'result.netLoss' : 'result.netProfit')}
      amount={result.actualNetProfit}
      color={isLoss ? 'loss' : 'text'}
      testID={result.isClosed ? 'actual-net' : 'reviewed-net'}
    >
      {netChange && hasAccess({ kind: 'month', monthId: netChange.previousMonthId }) && (
        <ChangeBadge {...netChange} />
      )}
    </HeadlineFigure>
  );
}
