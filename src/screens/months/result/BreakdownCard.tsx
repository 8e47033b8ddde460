import { MoneyLine } from '@/components/business/MoneyLine';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isZero } from '@/domain/decimal';
import type { MonthResult } from '@/domain/months';
import { useText } from '@/i18n/LocaleProvider';

// These are left out at 0. Purchases and fixed costs always show, since a 0 there usually means an omission.
const OPTIONAL_DEDUCTIONS = ['vat', 'commission', 'fixedFees', 'packagingCost', 'jobCommission'] as const;

/** Each line from income to the actual net. */
export function BreakdownCard({ result }: { result: MonthResult }) {
  const t = useText('months');
  const tCommon = useText('common');
  const deductions = [
    ...OPTIONAL_DEDUCTIONS.filter((name) => !isZero(result[name])),
    'purchasesTotal',
    'monthlyFixedCost',
  ] as const;
  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t('result.breakdown')}
      </Text>
      <MoneyLine label={t('result.lines.incomeTotal')} amount={result.incomeTotal} isTotal />
      {deductions.map((name) => (
        <MoneyLine key={name} label={t(`result.lines.${name}`)} amount={result[name].neg()} />
      ))}
      {!isZero(result.roundingDifference) && (
        <MoneyLine
          label={tCommon('rounding')}
          amount={result.roundingDifference}
          isSigned
          color="secondary"
        />
      )}
      <Divider />
      <MoneyLine label={t('result.lines.net')} amount={result.actualNetProfit} isTotal isSigned />
    </Card>
  );
}
