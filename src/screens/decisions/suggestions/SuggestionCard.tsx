import type Big from 'big.js';
import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { useSave } from '@/components/business/useSave';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { playOutcomeHaptic } from '@/components/ui/haptics';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Cell } from '@/domain/costing';
import { isZero } from '@/domain/decimal';
import {
  calculatePriceRiseOutcome,
  createApplyPriceChanges,
  createDismissChanges,
  isPriceRise,
  type PriceRiseSuggestion,
  type Suggestion,
} from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useShareText } from '../useShareText';
import { describeSuggestion, SUGGESTION_ICONS } from './describeSuggestion';
import type { ActionGuard } from './useActionGuard';

function useApplyPrice(): (cell: Cell, price: Big) => Promise<void> {
  const t = useText('decisions');
  const format = useFormat();
  const save = useSave();
  return async (cell, price) => {
    const values = { item: cell.item.name, channel: cell.channel.name, price: format.money(price) };
    const isSaved = await save((records) => createApplyPriceChanges(records, cell, price), {
      message: t('suggestions.applied', values),
      hasUndo: true,
    });
    if (isSaved) playOutcomeHaptic('success');
  };
}

interface SuggestionProps<Kind extends Suggestion> {
  suggestion: Kind;
  /** One for the whole list, whose cards are recycled. */
  guardAction: ActionGuard;
}

function TargetPriceButton({
  suggestion: { cell, targetPrice },
  guardAction,
}: SuggestionProps<PriceRiseSuggestion>) {
  const t = useText('decisions');
  const format = useFormat();
  const applyPrice = useApplyPrice();
  const { addedProfit } = calculatePriceRiseOutcome(cell, targetPrice);
  const label = t(isZero(addedProfit) ? 'suggestions.applyTarget' : 'suggestions.applyTargetWithProfit', {
    price: format.money(targetPrice),
    amount: format.signedMoney(addedProfit),
  });
  return (
    <Button
      variant="plain"
      label={label}
      onPress={() => guardAction(() => applyPrice(cell, targetPrice))}
      className="-my-2"
    />
  );
}

export function SuggestionCard({ suggestion, guardAction }: SuggestionProps<Suggestion>) {
  const t = useText('decisions');
  const format = useFormat();
  const save = useSave();
  const applyPrice = useApplyPrice();
  const shareText = useShareText();
  const { navigate } = useAppNavigation();
  const text = describeSuggestion(suggestion, t, format);
  const isLoss = isPriceRise(suggestion) && suggestion.cell.isLoss;

  function getMainAction(): { label: string; onPress: () => void } {
    if (isPriceRise(suggestion)) {
      const { cell, suggestedPrice } = suggestion;
      return {
        label: t('suggestions.apply'),
        onPress: () => guardAction(() => applyPrice(cell, suggestedPrice)),
      };
    }
    if (suggestion.kind === 'supplierRise') {
      const materialId = suggestion.radarEntry.material.id;
      return { label: t('suggestions.seeHistory'), onPress: () => navigate('PriceHistory', { materialId }) };
    }
    return { label: t('suggestions.shareOffer'), onPress: () => shareText(text.announcement ?? text.title) };
  }

  function dismissSuggestion() {
    guardAction(() =>
      save(createDismissChanges(suggestion), { message: t('suggestions.dismissed'), hasUndo: true }),
    );
  }

  const mainAction = getMainAction();
  return (
    <Card testID="suggestion">
      <View className="flex-row gap-3">
        <IconCircle name={SUGGESTION_ICONS[suggestion.kind]} tone={isLoss ? 'loss' : 'primary'} />
        <View className="flex-1">
          <Text role="heading" weight="semibold">
            {text.title}
          </Text>
          <Text variant="caption" color="secondary">
            {text.reason}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View
            accessible
            accessibilityLabel={t('suggestions.priceChange', {
              oldPrice: format.spokenMoney(text.oldPrice),
              newPrice: format.spokenMoney(text.newPrice),
            })}
            className="max-w-full flex-row flex-wrap items-center gap-x-1.5"
          >
            <MoneyText amount={text.oldPrice} variant="title" weight="regular" color="secondary" />
            <Icon name="arrow-right" size={20} color="secondary" />
            <MoneyText amount={text.newPrice} variant="title" weight="bold" />
          </View>
          <Badge
            tone="profit"
            className="self-center"
            label={
              isZero(suggestion.addedProfit)
                ? t('suggestions.endsLoss')
                : t('suggestions.perMonth', { amount: format.signedMoney(suggestion.addedProfit) })
            }
          />
        </View>
        <Text variant="caption" color="secondary">
          {text.assumption}
        </Text>
        {isPriceRise(suggestion) && suggestion.cell.channel.kind === 'deliveryApp' && (
          <Text variant="caption" color="warning">
            {t('deliveryPrice.reminder')}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="neutral"
          label={t('suggestions.dismiss')}
          accessibilityLabel={t('suggestions.actionLabel', {
            action: t('suggestions.dismiss'),
            title: text.title,
          })}
          onPress={dismissSuggestion}
          className="grow"
        />
        <Button
          {...mainAction}
          accessibilityLabel={t('suggestions.actionLabel', { action: mainAction.label, title: text.title })}
          className="grow"
        />
      </View>
      {isPriceRise(suggestion) && !suggestion.targetPrice.eq(suggestion.suggestedPrice) && (
        <TargetPriceButton suggestion={suggestion} guardAction={guardAction} />
      )}
    </Card>
  );
}
