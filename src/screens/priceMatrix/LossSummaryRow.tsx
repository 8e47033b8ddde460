import { useMemo } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { summarizeLosses } from '@/domain/costing';
import { isZero } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

export function LossSummaryRow() {
  const t = useText('channels');
  const format = useFormat();
  const navigation = useAppNavigation();
  const costing = useCosting();
  const { cells, monthlyLoss, channels } = useMemo(() => summarizeLosses(costing), [costing]);
  if (cells.length === 0) return null;
  const count = cells.length;
  return (
    <View className="pt-3">
      <RowGroup>
        <Row
          icon="trending-down"
          tone="loss"
          title={
            isZero(monthlyLoss)
              ? t('list.lossCount', { count })
              : t('matrix.monthlyLoss', { count, amount: format.money(monthlyLoss) })
          }
          subtitle={t('matrix.lossChannels', {
            names: format.names(channels.map((channel) => channel.name)),
          })}
          hasChevron
          onPress={() => navigation.navigate('FlaggedItems', { flag: 'loss' })}
        />
      </RowGroup>
    </View>
  );
}
