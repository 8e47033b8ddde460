import { View } from 'react-native';

import { useWriteGuard } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';
import type { ConflictedRecord, RejectedRecord } from '@/sync/syncIssues';

import { type FieldDifference, useRecordDescriber } from './useRecordDescriber';

const REJECTION_REASONS: Partial<Record<string, 'limit' | 'tooLarge' | 'unknownType' | 'clock'>> = {
  record_limit: 'limit',
  payload_too_large: 'tooLarge',
  unknown_type: 'unknownType',
  clock_skew: 'clock',
};

/** The function that opens the editor in which `record` can be corrected, if it has one. */
function useEditorLink({ type, id, payload, isDeleted }: RejectedRecord): (() => void) | undefined {
  const navigation = useAppNavigation();
  const links: Partial<Record<string, () => void>> = {
    business: () => navigation.navigate('BusinessEditor'),
    material: () => navigation.navigate('MaterialEditor', { materialId: id }),
    item: () => navigation.navigate('ItemEditor', { itemId: id }),
    component: () => navigation.navigate('ItemEditor', { itemId: String(payload.itemId) }),
    channel: () => navigation.navigate('ChannelEditor', { channelId: id }),
    channelPrice: () => navigation.navigate('PriceMatrix'),
    salesEstimate: () => navigation.navigate('ExpectedSales'),
    fixedCost: () => navigation.navigate('FixedCostEditor', { fixedCostId: id }),
  };
  return isDeleted ? undefined : links[type];
}

export function RejectedRecordCard({ record }: { record: RejectedRecord }) {
  const t = useText('account');
  const { icon, title, typeName } = useRecordDescriber().describeRecord(record);
  const openEditor = useEditorLink(record);
  return (
    <Card className="gap-2">
      <Row
        icon={icon}
        tone="loss"
        title={title}
        subtitle={typeName}
        hasChevron
        onPress={openEditor}
        className="min-h-11 p-0"
      />
      <Text variant="caption" color="loss">
        {t(`rejected.${REJECTION_REASONS[record.rejectionCode] ?? 'invalid'}`)}
      </Text>
    </Card>
  );
}

function DifferenceRow({ label, lostValue, currentValue }: FieldDifference) {
  const t = useText('account');
  return (
    <View accessible className="gap-1">
      <Text variant="caption" weight="semibold">
        {label}
      </Text>
      <View className="flex-row gap-2">
        <View className="flex-1 rounded-control bg-warning-tint px-3 py-2">
          <Text variant="footnote" color="warning">
            {t('conflicts.replaced')}
          </Text>
          <Text weight="semibold">{lostValue}</Text>
        </View>
        <View className="flex-1 rounded-control bg-background px-3 py-2">
          <Text variant="footnote" color="secondary">
            {t('conflicts.current')}
          </Text>
          <Text weight="semibold">{currentValue}</Text>
        </View>
      </View>
    </View>
  );
}

export function ConflictCard({ record }: { record: ConflictedRecord }) {
  const t = useText('account');
  const format = useFormat();
  const { syncStore } = useStores();
  const guardWrite = useWriteGuard();
  const { describeRecord, listDifferences } = useRecordDescriber();
  const { icon, title, typeName } = describeRecord(record);
  const { payload, isDeleted, updatedAt } = record.lostVersion;

  const describeExistence = (isGone: boolean) => t(isGone ? 'conflicts.deleted' : 'conflicts.kept');
  const differences = listDifferences(payload, record.payload);
  if (isDeleted !== record.isDeleted) {
    differences.unshift({
      label: t('fields.status'),
      lostValue: describeExistence(isDeleted),
      currentValue: describeExistence(record.isDeleted),
    });
  }

  async function restoreEdit() {
    if (await guardWrite(syncStore.getState().restoreLostVersion(record))) {
      showToast({ message: t('conflicts.restored') });
    }
  }

  return (
    <Card>
      <Row
        icon={icon}
        tone="warning"
        title={title}
        subtitle={t('conflicts.editedAt', {
          typeName,
          date: format.date(updatedAt),
          time: format.time(updatedAt),
        })}
        className="min-h-0 p-0"
      />
      {differences.map((difference) => (
        <DifferenceRow key={difference.label} {...difference} />
      ))}
      {differences.length === 0 && <Text color="secondary">{t('conflicts.otherDetails')}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          icon="undo"
          label={t('conflicts.restore')}
          onPress={() => void restoreEdit()}
          className="grow basis-28"
        />
        <Button
          variant="neutral"
          label={t('conflicts.keepCurrent')}
          onPress={() => void guardWrite(syncStore.getState().discardLostVersions([record]))}
          className="grow basis-28"
        />
      </View>
    </Card>
  );
}
