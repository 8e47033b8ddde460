import { MoneyText } from '@/components/business/MoneyText';
import { Divider } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { TrendPoint } from '@/domain/months';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

interface TrendListSheetProps {
  points: readonly TrendPoint[];
  onSelect: (monthId: string) => void;
  onClose: () => void;
}

/** The chart's text alternative: all three exact figures of every month, latest first. */
export function TrendListSheet({ points, onSelect, onClose }: TrendListSheetProps) {
  const t = useText('months');
  const format = useFormat();
  return (
    <Sheet
      hasList
      title={t('trend.title')}
      subtitle={t('trend.listSubtitle', { currency: format.currencyLabel })}
      onClose={onClose}
    >
      <List
        data={[...points].reverse()}
        keyExtractor={(point) => point.monthId}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: point }) => (
          <Row
            className="px-0"
            title={format.month(point.monthId)}
            subtitle={t('trend.listDetail', {
              income: format.money(point.incomeTotal),
              purchases: format.money(point.purchasesTotal),
            })}
            trailing={<MoneyText amount={point.actualNetProfit} isSigned />}
            onPress={() => {
              onSelect(point.monthId);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
