import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { MoneyText } from '@/components/business/MoneyText';
import { UnitControl } from '@/components/business/UnitControl';
import { useCostIssues } from '@/components/business/useCostIssues';
import { AmountInput } from '@/components/forms/AmountField';
import { useFormField } from '@/components/forms/FormFields';
import { IconButton } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import type { RowCost } from '@/domain/costing';
import { listFamilyUnits, toDisplayCost } from '@/domain/units';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

import { ComponentSheet } from './ComponentSheet';
import { calculateDraftRow } from './itemDraft';
import type { ItemForm, RowValues } from './itemForm';

interface ComponentRowProps {
  form: ItemForm;
  itemId: string;
  index: number;
  /** The parts of the row that never change. */
  row: Omit<RowValues, 'amount'>;
  nestingMessage: string | undefined;
  onRemove: () => void;
}

/** What the row costs per pack or unit, or what is wrong with it. */
function useRowNote({ material, subItem, subCost, issueCode }: RowCost): string {
  const t = useText('items');
  const format = useFormat();
  const { describeIssue } = useCostIssues();
  const inheritedIssue = subCost?.issues[0];
  if (issueCode && issueCode !== 'noComponents') return t(`rowIssues.${issueCode}`);
  if (inheritedIssue) return describeIssue(inheritedIssue);
  if (subItem && subCost) {
    const { amount, unit } = toDisplayCost(subCost.materialCost, subItem.yieldUnit);
    return `${format.money(amount)} ${t(`perUnit.${unit}`)}`;
  }
  if (!material?.packPrice) return '';
  const pack = format.quantity(material.packSize, material.packUnit);
  return t('editor.packPrice', { price: format.money(material.packPrice), pack });
}

export function ComponentRow({ form, itemId, index, row, nestingMessage, onRemove }: ComponentRowProps) {
  const t = useText('items');
  const tCommon = useText('common');
  const navigation = useAppNavigation();
  const costing = useCosting();
  const { openIssueFix } = useCostIssues();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control } = form;
  const { error, ...quantityField } = useFormField({ control, name: `rows.${index}.amount.text` });
  const { field: unitField } = useController({ control, name: `rows.${index}.amount.unit` });
  const unit = unitField.value;

  const rowCost = calculateDraftRow(costing, itemId, { ...row, amount: { text: quantityField.value, unit } });
  const note = useRowNote(rowCost);
  const { records } = costing;
  const { refId, refType } = row;
  const referenced =
    refType === 'material'
      ? (records.materials.get(refId) ?? records.deletedMaterials.get(refId))
      : (records.items.get(refId) ?? records.deletedItems.get(refId));
  const name = referenced?.name ?? t('tree.deleted');
  const inheritedIssue = rowCost.subCost?.issues[0];
  const isFaulty = rowCost.issueCode !== null || inheritedIssue !== undefined || nestingMessage !== undefined;
  const errorText = nestingMessage ?? error;

  function handleRowPress() {
    if (inheritedIssue) openIssueFix(inheritedIssue);
    else if (rowCost.issueCode !== 'missingPrice') setIsSheetOpen(true);
    else navigation.push('MaterialEditor', { materialId: refId, focus: 'price' });
  }

  const familyUnits = listFamilyUnits(unit);
  const unitAccessory = (
    <View className="flex-row items-center">
      {familyUnits.length > 1 ? (
        <UnitControl
          accessibilityLabel={t('editor.unit')}
          units={familyUnits}
          className="w-24"
          value={unit}
          onChange={unitField.onChange}
        />
      ) : (
        <Text variant="control" color="secondary">
          {tCommon(`units.${unit}`)}
        </Text>
      )}
      <IconButton
        icon="dots-vertical"
        color="secondary"
        className="-me-2"
        accessibilityLabel={t('editor.otherUnits')}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );

  return (
    <>
      <SwipeRow
        actions={[{ label: t('editor.remove'), icon: 'trash-can-outline', tone: 'loss', onPress: onRemove }]}
      >
        <View className="gap-1 px-4 py-2">
          <View className="flex-row flex-wrap items-center justify-end gap-x-2">
            <Pressable
              role="button"
              onPress={handleRowPress}
              className="min-h-11 grow basis-20 justify-center active:opacity-60"
            >
              <Text weight="semibold" color={isFaulty ? 'loss' : 'text'} numberOfLines={3}>
                {name}
              </Text>
              <Text variant="caption" color={isFaulty ? 'loss' : 'secondary'}>
                {note}
              </Text>
            </Pressable>
            <AmountInput
              {...quantityField}
              label={t('editor.quantityOf', { name })}
              suffix={tCommon(`units.${unit}`)}
              hasError={error !== undefined}
              padAccessory={unitAccessory}
              align="end"
              className="w-28 gap-1 px-2"
            />
            <View className="min-w-12 items-end">
              {isFaulty ? (
                <IconButton
                  icon="trash-can-outline"
                  color="loss"
                  className="-me-2"
                  accessibilityLabel={t('editor.removeNamed', { name })}
                  onPress={onRemove}
                />
              ) : (
                <MoneyText amount={rowCost.cost} />
              )}
            </View>
          </View>
          {errorText !== undefined && <FieldError message={errorText} />}
        </View>
      </SwipeRow>
      {isSheetOpen && (
        <ComponentSheet
          name={name}
          rowCost={rowCost}
          unit={unit}
          onUnitChange={unitField.onChange}
          onRemove={onRemove}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
