import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LockedFeature } from '@/components/business/LockedFeature';
import { useTierGate } from '@/components/business/useTierGate';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { listTrendPoints } from '@/domain/months';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';
import { PAGE_MARGIN } from '@/theme/tokens';

import { TrendChart } from './TrendChart';
import { TrendListSheet } from './TrendListSheet';
import { getPageStartIndex, TREND_METRICS, type TrendMetric } from './trendScale';

const TREND_REQUEST = { kind: 'feature', feature: 'trend' } as const;
const MIN_COLUMN_WIDTH = 48;

interface TrendCardProps {
  selectedMonthId: string;
  onSelect: (monthId: string) => void;
}

export function TrendCard({ selectedMonthId, onSelect }: TrendCardProps) {
  const t = useText('months');
  const { hasAccess } = useTierGate();
  const records = useRecords();
  const points = useMemo(() => listTrendPoints(records), [records]);
  const [metric, setMetric] = useState<TrendMetric>('actualNetProfit');
  const [isListOpen, setIsListOpen] = useState(false);
  const pageSize = Math.floor((useWindowDimensions().width - 4 * PAGE_MARGIN) / MIN_COLUMN_WIDTH);
  if (points.length === 0) return null;
  if (!hasAccess(TREND_REQUEST)) return <LockedFeature request={TREND_REQUEST} isCompact />;

  const selectedIndex = points.findIndex((point) => point.monthId === selectedMonthId);
  const startIndex = getPageStartIndex(points.length, pageSize, selectedIndex);
  return (
    <Card className="gap-2 pt-2">
      <View className="flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {t('trend.title')}
        </Text>
        <IconButton
          className="-me-2"
          icon="table"
          color="primary"
          accessibilityLabel={t('trend.showList')}
          onPress={() => setIsListOpen(true)}
        />
      </View>
      <SegmentedControl
        accessibilityLabel={t('trend.title')}
        options={TREND_METRICS.map((value) => ({ value, label: t(`trend.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      {/* The key turns to the selected month's page. */}
      <TrendChart
        key={startIndex}
        points={points}
        metric={metric}
        pageSize={pageSize}
        initialStartIndex={startIndex}
        selectedMonthId={selectedMonthId}
        onSelect={onSelect}
      />
      {points.length === 1 && (
        <Text variant="caption" color="secondary" align="center">
          {t('trend.firstMonth')}
        </Text>
      )}
      {isListOpen && (
        <TrendListSheet points={points} onSelect={onSelect} onClose={() => setIsListOpen(false)} />
      )}
    </Card>
  );
}
