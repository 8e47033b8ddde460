import { View } from 'react-native';

import { CHANNEL_ICONS } from '@/components/business/channelIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { useIsLargeText } from '@/components/ui/accessibility';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import type { ChannelSummary } from '@/domain/costing';
import { isZero, toBig } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useDeleteChannel } from './useDeleteChannel';

interface ChannelRowProps {
  summary: ChannelSummary;
  /** An item with an incomplete cost is expected to sell here. */
  isProfitUpperBound: boolean;
}

export function ChannelRow({ summary, isProfitUpperBound }: ChannelRowProps) {
  const t = useText('channels');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const deleteChannel = useDeleteChannel();
  const isLargeText = useIsLargeText();
  const { channel, lossCellCount, expectedUnits, monthlyProfit } = summary;

  const terms = [
    (channel.kind === 'category' || !toBig(channel.usageFactor).eq(1)) &&
      t('list.usageFactor', { factor: format.number(channel.usageFactor) }),
    !isZero(toBig(channel.commissionPct)) &&
      t('list.commission', { rate: format.percent(channel.commissionPct, 2) }),
    !isZero(toBig(channel.fixedFee)) && t('list.fixedFee', { amount: format.money(channel.fixedFee) }),
    !isZero(toBig(channel.packagingCost)) &&
      t('list.packaging', { amount: format.money(channel.packagingCost) }),
  ].filter(Boolean);

  const hasSales = !isZero(expectedUnits);
  const hasTrailingProfit = hasSales && !isLargeText;
  const profit = (
    <>
      <MoneyText amount={monthlyProfit} isSigned color={isProfitUpperBound ? 'warning' : undefined} />
      <Text variant="caption" color="secondary" align={isLargeText ? 'start' : 'end'}>
        {isProfitUpperBound ? t('list.mayBeLower') : t('list.units', { units: format.number(expectedUnits) })}
      </Text>
    </>
  );
  const subtitle = (
    <View className="gap-1">
      <Text variant="caption" color="secondary">
        {terms.length > 0 ? format.details(terms) : t('list.noFees')}
      </Text>
      {hasSales && isLargeText && profit}
      {lossCellCount > 0 && <Badge tone="loss" label={t('list.lossCount', { count: lossCellCount })} />}
    </View>
  );

  return (
    <SwipeRow
      actions={[
        {
          label: tCommon('delete'),
          icon: 'trash-can-outline',
          tone: 'loss',
          onPress: () => void deleteChannel(channel),
        },
      ]}
    >
      <Row
        icon={CHANNEL_ICONS[channel.kind]}
        title={channel.name}
        subtitle={subtitle}
        trailing={hasTrailingProfit ? profit : undefined}
        hasChevron={!hasTrailingProfit}
        onPress={() => navigation.navigate('ChannelEditor', { channelId: channel.id })}
      />
    </SwipeRow>
  );
}
