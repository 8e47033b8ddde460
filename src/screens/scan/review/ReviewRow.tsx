import { View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { needsAttention, type DocType, type RowReview } from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { useChangeText } from './useChangeText';

interface ReviewRowProps {
  review: RowReview;
  docType: DocType;
  onPress: () => void;
}

function getAppearance(review: RowReview) {
  if (review.error) return { icon: 'alert-outline', tone: 'loss' } as const;
  if (needsAttention(review)) return { icon: 'help', tone: 'warning' } as const;
  return { icon: review.row.action === 'create' ? 'plus' : 'check', tone: 'primary' } as const;
}

export function ReviewRow({ review, docType, onPress }: ReviewRowProps) {
  const t = useText('scan');
  const format = useFormat();
  const changeText = useChangeText(review, docType);
  const { row, error, newValue, monthlyImpact, packs, purchase } = review;
  const scannedName = row.name || t('row.unnamed');

  if (row.action === 'skip') {
    return (
      <Row
        icon="minus"
        tone="secondary"
        title={scannedName}
        titleColor="secondary"
        subtitle={t('row.skipped')}
        onPress={onPress}
      />
    );
  }

  const warnings = row.isConfirmed ? [] : review.warnings;
  const boughtPack = packs?.differentBought;
  const subtitle = (
    <View className="gap-1">
      {changeText !== null && (
        <Text variant="caption" color="secondary">
          {changeText}
        </Text>
      )}
      {purchase && (
        <Text variant="caption" color="secondary" className="-mt-1">
          {t('row.purchase', {
            quantity: format.number(purchase.packCount),
            amount: format.money(purchase.amount),
          })}
        </Text>
      )}
      {error && <Badge tone="loss" label={t(`issues.${error}.label`)} />}
      {warnings.map((warning) => (
        <Badge key={warning} tone="warning" label={t(`issues.${warning}.label`, { name: scannedName })} />
      ))}
      {row.action === 'create' && <Badge tone="primary" label={t('row.new')} />}
      {boughtPack && (
        <Badge label={t('row.boughtAs', { pack: format.quantity(boughtPack.value, boughtPack.unit) })} />
      )}
    </View>
  );
  const units = newValue && <Text weight="semibold">{format.number(newValue)}</Text>;
  const impact = monthlyImpact && <MoneyText amount={monthlyImpact} isSigned />;
  return (
    <Row
      {...getAppearance(review)}
      title={review.recordName ?? scannedName}
      subtitle={subtitle}
      trailing={(docType === 'salesReport' ? units : impact) ?? undefined}
      onPress={onPress}
    />
  );
}
