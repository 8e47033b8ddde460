import type Big from 'big.js';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { MoneyLine } from '@/components/business/MoneyLine';
import { MoneyText } from '@/components/business/MoneyText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { buildCostTree, type CostNode, type ItemCost } from '@/domain/costing';
import { isZero, ONE, ZERO } from '@/domain/decimal';
import { toBaseQuantity, toDisplayCost, toDisplayQuantity } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const INDENT_WIDTH = 14;

interface CostTreeCardProps {
  cost: ItemCost;
  /** That of the selected channel, if the item is for sale. */
  usageFactor: Big | undefined;
}

export function CostTreeCard({ cost, usageFactor }: CostTreeCardProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const [expandedKeys, setExpandedKeys] = useState<ReadonlySet<string>>(new Set());
  if (cost.rows.length === 0) return null;

  const { item } = cost;
  const unit = usageFactor ? item.yieldUnit : toDisplayCost(cost.materialCost, item.yieldUnit).unit;
  const units = usageFactor ?? toBaseQuantity(ONE, unit);
  const tree = buildCostTree(cost, { currency: format.currency, expandedKeys, units });
  const notes = [
    item.kind === 'service' ? t('tree.perJob') : t('tree.per', { quantity: format.quantity(ONE, unit) }),
    !ZERO.eq(item.wastePct) && t('tree.withWaste', { percent: format.percent(item.wastePct) }),
    usageFactor && !usageFactor.eq(ONE) && t('tree.withUsage', { factor: format.number(usageFactor) }),
  ];

  function toggleNode(key: string) {
    const keys = new Set(expandedKeys);
    if (!keys.delete(key)) keys.add(key);
    setExpandedKeys(keys);
  }

  return (
    <Card className="gap-2">
      <View>
        <Text role="heading" variant="heading">
          {t('tree.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {format.details(notes)}
        </Text>
      </View>
      <View>
        {tree.nodes.map((node) => (
          <CostNodeRow key={node.key} node={node} onToggle={() => toggleNode(node.key)} />
        ))}
      </View>
      <Divider />
      {!isZero(tree.roundingDifference) && (
        <MoneyLine label={tCommon('rounding')} amount={tree.roundingDifference} color="secondary" />
      )}
      <View testID="cost-tree-total">
        <MoneyLine
          isTotal
          label={t(cost.isIncomplete ? 'tree.totalSoFar' : 'tree.total')}
          amount={tree.total}
          color={cost.isIncomplete ? 'loss' : 'text'}
        />
      </View>
    </Card>
  );
}

function CostNodeRow({ node, onToggle }: { node: CostNode; onToggle: () => void }) {
  const t = useText('items');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { row, depth, isExpandable, isExpanded, isIncomplete } = node;
  const { material, subItem, issueCode } = row;
  const { value, unit } = toDisplayQuantity(node.quantity, row.component.unit);
  const color = isIncomplete ? 'loss' : 'text';
  const expansionIcon = isExpanded ? 'chevron-down' : 'chevron-right';
  const leafIcon = isIncomplete ? 'alert-outline' : 'circle-medium';

  function handlePress() {
    if (isExpandable) onToggle();
    else if (material) navigation.push('MaterialEditor', { materialId: material.id });
    else if (subItem) navigation.push('ItemDetail', { itemId: subItem.id });
  }

  return (
    <Pressable
      role="button"
      aria-expanded={isExpandable ? isExpanded : undefined}
      disabled={!material && !subItem}
      onPress={handlePress}
      className="min-h-12 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <View style={{ paddingStart: depth * INDENT_WIDTH }}>
        <Icon
          name={isExpandable ? expansionIcon : leafIcon}
          color={isIncomplete ? 'loss' : 'primary'}
          size={20}
        />
      </View>
      <View className="flex-1">
        <Text weight={depth === 0 ? 'semibold' : 'regular'} color={color} numberOfLines={3}>
          {(material ?? subItem)?.name ?? t('tree.deleted')}
        </Text>
        <Text variant="caption" color="secondary">
          {issueCode
            ? format.quantity(value, unit)
            : t('tree.share', {
                quantity: format.quantity(value, unit),
                percent: format.percent(node.sharePct, 0),
              })}
        </Text>
      </View>
      {issueCode ? (
        <Text color="loss">—</Text>
      ) : (
        <MoneyText
          amount={node.cost}
          weight={depth === 0 ? 'semibold' : 'regular'}
          color={depth === 0 ? color : 'secondary'}
          className="max-w-[45%]"
        />
      )}
    </Pressable>
  );
}
