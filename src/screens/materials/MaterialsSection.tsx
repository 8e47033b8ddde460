import { memo, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/business/GroupedList';
import { MATERIAL_ICON } from '@/components/business/itemIcons';
import { MoneyText } from '@/components/business/MoneyText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { calculateDisplayPrice } from '@/domain/materials';
import type { BaseUnit, Material } from '@/domain/records';
import { filterByQuery, sortByName } from '@/domain/search';
import { getBaseUnit } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation, useOpenTab } from '@/navigation/useAppNavigation';
import { useRecords } from '@/stores/useRecords';

import { useMaterialDeletion } from './useMaterialDeletion';

const UNIT_ICONS: Record<BaseUnit, IconName> = { g: 'weight', ml: 'water-outline', piece: MATERIAL_ICON };

const getMaterialId = (material: Material) => material.id;
const renderRow = (material: Material) => <MaterialRow material={material} />;

export function MaterialsSection({ query }: { query: string }) {
  const t = useText('materials');
  const tCommon = useText('common');
  const tShell = useText('shell');
  const { currencyLabel: currency } = useFormat();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { materials } = useRecords();
  const deferredQuery = useDeferredValue(query);
  const addMaterial = () => navigation.push('MaterialEditor');

  const sortedMaterials = useMemo(() => sortByName(materials.values(), ({ name }) => name), [materials]);
  const groups = useMemo(() => {
    const matches = filterByQuery(sortedMaterials, deferredQuery, ({ name }) => name);
    return [
      { title: t('list.unpricedGroup'), values: matches.filter(({ packPrice }) => packPrice === null) },
      {
        title: tCommon('terms.materials'),
        detail: t('list.priceColumn', { currency }),
        values: matches.filter(({ packPrice }) => packPrice !== null),
      },
    ];
  }, [sortedMaterials, deferredQuery, t, tCommon, currency]);

  if (materials.size === 0) {
    return (
      <EmptyState
        icon={MATERIAL_ICON}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.add'), onPress: addMaterial }}
      />
    );
  }

  return (
    <GroupedList
      groups={groups}
      getKey={getMaterialId}
      renderRow={renderRow}
      header={
        <View className="-mx-2 -mt-2 flex-row justify-between">
          <Button
            variant="plain"
            icon="radar"
            className="shrink"
            label={tShell('home.links.radar')}
            onPress={() => openTab('Decisions', { section: 'radar' })}
          />
          <Button variant="plain" icon="plus" label={tCommon('add')} onPress={addMaterial} />
        </View>
      }
      emptyState={<EmptyState icon="magnify" title={tCommon('noMatches', { query: deferredQuery })} />}
      footer={
        <Button variant="dashed" icon="plus" label={t('list.add')} onPress={addMaterial} className="mt-3" />
      }
    />
  );
}

const MaterialRow = memo(function MaterialRow({ material }: { material: Material }) {
  const t = useText('materials');
  const tCommon = useText('common');
  const tItems = useText('items');
  const format = useFormat();
  const navigation = useAppNavigation();
  const deleteMaterial = useMaterialDeletion();
  const { id: materialId, name, packSize, packUnit, packPrice } = material;
  const pack = format.quantity(packSize, packUnit);
  const price = calculateDisplayPrice(material);

  return (
    <SwipeRow
      key={materialId}
      actions={[
        {
          label: t('list.updatePrice'),
          icon: 'tag-edit-outline',
          tone: 'primary',
          onPress: () => navigation.push('MaterialEditor', { materialId, focus: 'price' }),
        },
        {
          label: tCommon('delete'),
          icon: 'trash-can-outline',
          tone: 'loss',
          onPress: () => void deleteMaterial(material),
        },
      ]}
    >
      {price && packPrice ? (
        <Row
          icon={UNIT_ICONS[getBaseUnit(packUnit)]}
          title={name}
          subtitle={t('editor.summary', { price: format.money(packPrice), pack })}
          trailing={
            <>
              <MoneyText amount={price.amount} />
              <Text variant="compact" color="secondary" align="end">
                {tItems(`perUnit.${price.unit}`)}
              </Text>
            </>
          }
          onPress={() => navigation.push('MaterialEditor', { materialId })}
        />
      ) : (
        <Row
          icon="alert-outline"
          tone="loss"
          title={name}
          subtitle={pack}
          trailing={<Badge tone="loss" label={t('list.noPrice')} />}
          onPress={() => navigation.push('MaterialEditor', { materialId, focus: 'price' })}
        />
      )}
    </SwipeRow>
  );
});
