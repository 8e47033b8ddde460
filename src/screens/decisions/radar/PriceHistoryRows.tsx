import { View } from 'react-native';

import { getItemIcon } from '@/components/business/itemIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { useSave } from '@/components/business/useSave';
import { IconButton } from '@/components/ui/Button';
import { useDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isZero } from '@/domain/decimal';
import type { AffectedItem } from '@/domain/planning';
import type { PriceChange } from '@/domain/priceHistory';
import { createTypoChanges, type TypoSide } from '@/domain/priceTypos';
import { useFormat } from '@/i18n/FormatProvider';
import { useLocale, useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PriceChangeBadge } from './PriceChangeBadge';

const TYPO_SIDES: TypoSide[] = ['newPrice', 'oldPrice'];

export function PriceChangeRow({ change, changes }: { change: PriceChange; changes: PriceChange[] }) {
  const t = useText('decisions');
  const format = useFormat();
  const save = useSave();
  const { choose } = useDialog();
  const title = t('radar.change', {
    oldPrice: format.money(change.oldPrice.amount),
    newPrice: format.money(change.newPrice.amount),
    perUnit: t(`perUnit.${change.newPrice.unit}`),
  });

  async function deleteTypo() {
    const side = await choose({
      title: t('history.typoTitle'),
      message: t('history.typoMessage'),
      icon: 'trash-can-outline',
      tone: 'loss',
      actions: TYPO_SIDES.map((value) => ({
        value,
        label: t('history.deletePrice', { price: format.money(change[value].amount) }),
        variant: 'danger',
      })),
    });
    if (side)
      await save(createTypoChanges(changes, change, side), { message: t('history.deleted'), hasUndo: true });
  }

  return (
    <Row
      title={title}
      className="pe-1"
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" color="secondary">
            {format.date(change.entry.changedAt)}
          </Text>
          <PriceChangeBadge changePct={change.changePct} />
        </View>
      }
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          accessibilityLabel={t('history.deleteEntry', { change: title })}
          onPress={() => void deleteTypo()}
        />
      }
    />
  );
}

export function AffectedItemRow({ summary, costChange, monthlyImpact }: AffectedItem) {
  const t = useText('decisions');
  const format = useFormat();
  const { businessType } = useLocale();
  const { navigate } = useAppNavigation();
  const costValues = {
    amount: format.signedMoney(costChange.amount),
    perUnit: t(`perUnit.${costChange.unit}`),
  };
  return (
    <Row
      icon={getItemIcon(summary.item, businessType)}
      title={summary.item.name}
      subtitle={isZero(costChange.amount) ? undefined : t('history.costChange', costValues)}
      trailing={isZero(monthlyImpact) ? undefined : <MoneyText amount={monthlyImpact} isSigned />}
      onPress={() => navigate('ItemDetail', { itemId: summary.item.id })}
    />
  );
}
