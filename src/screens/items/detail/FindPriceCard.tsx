import { useState } from 'react';
import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import {
  calculateMaximumMarginPct,
  calculatePriceBreakdown,
  findPriceForMargin,
  type Cell,
  type ProfitFormula,
} from '@/domain/costing';
import type { Channel, Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { usePriceSave } from './usePriceSave';

const MAX_MARGIN_PCT = 95;
const UNPRICED_MARGIN_PCT = 50;
const MIN_INITIAL_MARGIN_PCT = 20;
const INITIAL_MARGIN_STEP = 5;

/** The next round margin above the current one, within what the commissions leave. */
function getInitialMarginPct(formula: ProfitFormula, cell: Cell | null): number {
  const currentPct = cell?.marginPct?.toNumber();
  const nextPct =
    currentPct === undefined
      ? UNPRICED_MARGIN_PCT
      : (Math.floor(currentPct / INITIAL_MARGIN_STEP) + 1) * INITIAL_MARGIN_STEP;
  const reachablePct = Math.max(
    Math.ceil(calculateMaximumMarginPct(formula).toNumber()) - INITIAL_MARGIN_STEP,
    0,
  );
  return Math.min(Math.max(nextPct, MIN_INITIAL_MARGIN_PCT), reachablePct);
}

interface FindPriceCardProps {
  item: Item;
  channel: Channel;
  formula: ProfitFormula;
  cell: Cell | null;
}

export function FindPriceCard({ item, channel, formula, cell }: FindPriceCardProps) {
  const t = useText('items');
  const format = useFormat();
  const savePrice = usePriceSave(item, channel);
  const [marginPct, setMarginPct] = useState(() => getInitialMarginPct(formula, cell));
  // The slider is told only of the changes that do not come from it.
  const [thumbValue, setThumbValue] = useState(marginPct);
  const price = findPriceForMargin(formula, String(marginPct));
  const isCurrentPrice = price !== null && cell?.price.eq(price) === true;

  function stepMargin(change: number) {
    setMarginPct(marginPct + change);
    setThumbValue(marginPct + change);
  }

  return (
    <Card className="gap-0">
      <Text role="heading" variant="heading">
        {t('findPrice.title')}
      </Text>
      <View className="flex-row items-center">
        <Text variant="caption" color="secondary" className="flex-1">
          {t('findPrice.targetMargin')}
        </Text>
        <IconButton
          icon="minus-circle-outline"
          color="primary"
          accessibilityLabel={t('findPrice.decrease')}
          isDisabled={marginPct <= 0}
          onPress={() => stepMargin(-1)}
        />
        <Text variant="heading" align="center" className="min-w-11">
          {format.percent(marginPct)}
        </Text>
        <IconButton
          icon="plus-circle-outline"
          color="primary"
          className="-me-2"
          accessibilityLabel={t('findPrice.increase')}
          isDisabled={marginPct >= MAX_MARGIN_PCT}
          onPress={() => stepMargin(1)}
        />
      </View>
      <Slider
        accessibilityLabel={t('findPrice.targetMargin')}
        initialValue={thumbValue}
        maximumValue={MAX_MARGIN_PCT}
        onChange={setMarginPct}
      />
      {price ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <View className="shrink">
            <Text variant="caption" color="secondary">
              {t('findPrice.charge')}
            </Text>
            <MoneyText testID="target-price" amount={price} variant="title" weight="bold" />
            <Text variant="caption" color="secondary">
              {t('price.profit', {
                amount: format.signedMoney(calculatePriceBreakdown(formula, price).unitProfit),
              })}
            </Text>
          </View>
          <Button
            label={t(isCurrentPrice ? 'findPrice.current' : 'findPrice.use')}
            icon={isCurrentPrice ? 'check' : undefined}
            isDisabled={isCurrentPrice}
            onPress={() => void savePrice(price)}
          />
        </View>
      ) : (
        <Banner
          tone="warning"
          message={t('findPrice.unreachable', {
            percent: format.percent(calculateMaximumMarginPct(formula)),
          })}
        />
      )}
    </Card>
  );
}
