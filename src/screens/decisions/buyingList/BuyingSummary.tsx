import { View } from 'react-native';

import { MoneyFigure } from '@/components/business/MoneyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sumBuyingCosts, type BuyingLine, type BuyingList } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

import { useShareText } from '../useShareText';
import { createShareText, describeUnitsSource } from './buyingListText';

interface BuyingSummaryProps {
  list: BuyingList;
  uncheckedLines: BuyingLine[];
  monthId: string;
}

export function BuyingSummary({ list, uncheckedLines, monthId }: BuyingSummaryProps) {
  const t = useText('decisions');
  const format = useFormat();
  const business = useBusiness();
  const shareText = useShareText();
  const { lines, unpricedMaterials, incompleteItems } = list;
  const checkedCount = lines.length - uncheckedLines.length;
  const isPartlyChecked = checkedCount > 0 && uncheckedLines.length > 0;

  function shareList() {
    const title = t('buying.shareTitle', { business: business.name, month: format.month(monthId) });
    shareText(createShareText(isPartlyChecked ? uncheckedLines : lines, title, t, format));
  }

  return (
    <Card>
      <View>
        <Text variant="caption" color="secondary">
          {t('buying.total', { month: format.monthName(monthId) })}
        </Text>
        <MoneyFigure amount={list.totalCost} testID="buying-total" />
        <Text variant="caption" color="secondary">
          {describeUnitsSource(list, t, format)}
        </Text>
        {unpricedMaterials.length + incompleteItems.length > 0 && (
          <Text variant="caption" color="warning">
            {t('buying.mayBeHigher')}
          </Text>
        )}
      </View>
      <View className="gap-1">
        <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-track">
          <View
            className="h-full rounded-full bg-primary"
            style={{ width: `${(100 * checkedCount) / lines.length}%` }}
          />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" weight="semibold">
            {t('buying.progress', { checked: checkedCount, total: lines.length })}
          </Text>
          {isPartlyChecked && (
            <Text variant="caption" color="secondary">
              {t('buying.remaining', { amount: format.moneyWithCurrency(sumBuyingCosts(uncheckedLines)) })}
            </Text>
          )}
        </View>
      </View>
      <Button
        variant="tinted"
        icon="share-variant-outline"
        label={t(isPartlyChecked ? 'buying.shareRemaining' : 'buying.share')}
        onPress={shareList}
      />
    </Card>
  );
}
