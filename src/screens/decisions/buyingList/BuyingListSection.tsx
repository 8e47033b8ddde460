import { useCallback, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GroupedList } from '@/components/business/GroupedList';
import { MoneyLine } from '@/components/business/MoneyLine';
import { useWriteGuard } from '@/components/business/useSave';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isZero } from '@/domain/decimal';
import { calculateBuyingList } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { findMissingInput, MissingInputState } from '@/screens/planning/MissingInputState';
import { listCheckedMaterialIds, toggleLine } from '@/stores/buyingListStore';
import { useStores } from '@/stores/StoresProvider';
import { useCurrentMonthId } from '@/stores/useRecords';

import type { SectionProps } from '../sectionProps';
import { BuyingLineRow } from './BuyingLineRow';
import { BuyingSummary } from './BuyingSummary';
import { UncountedInputs } from './UncountedInputs';

export function BuyingListSection({ costing }: SectionProps) {
  const t = useText('decisions');
  const tCommon = useText('common');
  const format = useFormat();
  const monthId = useCurrentMonthId();
  const guardWrite = useWriteGuard();
  const { status, value: checkedLines, load, update } = useStore(useStores().buyingListStore);
  const list = useMemo(() => calculateBuyingList(costing), [costing]);
  const checkedIds = new Set(listCheckedMaterialIds(checkedLines, monthId));

  useEffect(() => void load(), [load]);

  const toggleMaterial = useCallback(
    (materialId: string) => void guardWrite(update((value) => toggleLine(value, monthId, materialId))),
    [guardWrite, update, monthId],
  );

  if (list.lines.length === 0) {
    return (
      <ScrollBody>
        <MissingInputState
          input={findMissingInput(costing) ?? 'components'}
          icon="cart-outline"
          message={t('buying.purpose')}
        />
      </ScrollBody>
    );
  }

  const detail = t('buying.costColumn', { currency: format.currencyLabel });
  return (
    <GroupedList
      groups={[{ title: tCommon('terms.materials'), detail, values: list.lines }]}
      getKey={(line) => line.material.id}
      renderRow={(line) => (
        <BuyingLineRow line={line} isChecked={checkedIds.has(line.material.id)} onToggle={toggleMaterial} />
      )}
      header={
        <View className="gap-3 pb-4">
          <BuyingSummary
            list={list}
            uncheckedLines={list.lines.filter((line) => !checkedIds.has(line.material.id))}
            monthId={monthId}
          />
          {status === 'failed' && (
            <Banner
              tone="loss"
              message={t('buying.loadFailed')}
              action={{ label: tCommon('retry'), onPress: () => void load() }}
            />
          )}
        </View>
      }
      footer={
        <View className="gap-3 pt-3">
          {!isZero(list.roundingDifference) && (
            <Card>
              <MoneyLine
                label={tCommon('rounding')}
                amount={list.roundingDifference}
                isSigned
                color="secondary"
              />
            </Card>
          )}
          <UncountedInputs list={list} />
        </View>
      }
    />
  );
}
