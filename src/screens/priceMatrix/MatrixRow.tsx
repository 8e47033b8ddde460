import { Pressable, View } from 'react-native';

import { useIsLargeText } from '@/components/ui/accessibility';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Costing } from '@/domain/costing';
import { getCellId, type Channel, type Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { MatrixCell, type MatrixMetric } from './MatrixCell';

// The margins of the page and the card.
const RESERVED_WIDTH = 48;
const MIN_COLUMN_WIDTH = 72;
const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 12;
const MAX_FONT_SCALE = 1.3;
const NAME_COLUMN_STYLE = { flex: 1.2 };

/** `priceLength` is the character count of the highest price. A profit has a sign besides. */
export function countVisibleColumns(windowWidth: number, fontScale: number, priceLength: number): number {
  const amountWidth = (priceLength + 1) * CHARACTER_WIDTH + CELL_PADDING;
  const columnWidth =
    Math.max(MIN_COLUMN_WIDTH, amountWidth) * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return Math.max(Math.floor((windowWidth - RESERVED_WIDTH) / columnWidth - NAME_COLUMN_STYLE.flex), 1);
}

export function MatrixHeader({ channels }: { channels: readonly Channel[] }) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-1.5 px-3 py-2">
      <View style={NAME_COLUMN_STYLE}>
        <Text variant="compact" color="secondary">
          {format.currencyLabel}
        </Text>
      </View>
      {channels.map((channel) => (
        <View key={channel.id} accessible className="flex-1">
          <Text variant="compact" weight="semibold" align="center" numberOfLines={2}>
            {channel.name}
          </Text>
          <Text variant="compact" color="secondary" align="center" numberOfLines={1}>
            {channel.kind === 'category'
              ? `×${format.number(channel.usageFactor)}`
              : format.percent(channel.commissionPct, 2)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MatrixRowProps {
  item: Item;
  costing: Costing;
  channels: readonly Channel[];
  metric: MatrixMetric;
  isLast: boolean;
  onCellPress: (itemId: string, channelId: string) => void;
}

export function MatrixRow({ item, costing, channels, metric, isLast, onCellPress }: MatrixRowProps) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View className={`bg-card px-3 ${isLast ? 'rounded-b-card' : ''}`}>
      <View className="flex-row gap-1.5 py-2">
        <Pressable
          role="link"
          onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          className="min-h-11 justify-center active:opacity-60"
          style={NAME_COLUMN_STYLE}
        >
          <Text variant={isLargeText ? 'compact' : 'control'} weight="semibold" numberOfLines={3}>
            {item.name}
          </Text>
        </Pressable>
        {channels.map((channel) => (
          <MatrixCell
            key={channel.id}
            itemName={item.name}
            channelName={channel.name}
            cell={costing.getCell(item.id, channel.id)}
            isOffered={costing.records.channelPrices.get(getCellId(item.id, channel.id))?.isOffered ?? true}
            projection={costing.getProjection()}
            metric={metric}
            onPress={() => onCellPress(item.id, channel.id)}
          />
        ))}
      </View>
      {!isLast && <Divider />}
    </View>
  );
}
